import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Node's default of 5 s equals the app's poll interval, so a poll would race the closing of its connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 100;

interface HttpServer {
  port: number;
  /** Stops accepting connections, and resolves when the requests in progress have finished. */
  close(): Promise<void>;
}

/** Listens on every interface unless `host` is given. Port 0 selects a free port. */
export async function startHttpServer(listener: RequestListener, port: number, host?: string): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, listener).listen(port, host);
  await once(server, 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      // close() ends only the connections that are idle now; the others become idle as their requests finish.
      const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearInterval(idleCheck);
      clearTimeout(timeout);
    },
  };
}
