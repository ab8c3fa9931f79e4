import { once } from 'node:events';
import { createServer, type IncomingMessage, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createApiClient, type ApiClient } from '@/lib/api/client';

let server: Server;

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

async function connectClient(handleRequest: RequestListener, timeoutMs?: number) {
  const requests: IncomingMessage[] = [];
  server = createServer(handleRequest).on('request', (request) => requests.push(request));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { api: createApiClient({ baseUrl, token: 'session-token', timeoutMs }), requests };
}

function respondWith(status: number, body: string | object, headers = {}): RequestListener {
  return (_request, response) =>
    response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
}

it('sends both tokens and an escaped course id when listing students', async () => {
  const students = [{ id: '1', name: 'Ada' }];
  const { api, requests } = await connectClient(respondWith(200, { students }));

  expect(await api.listStudents('google-token', 'a/b')).toEqual(students);
  expect(requests[0].url).toBe('/classroom/courses/a%2Fb/students');
  expect(requests[0].headers).toMatchObject({
    authorization: 'Bearer session-token',
    'x-google-access-token': 'google-token',
  });
});

it("reports the server's error code, status and Retry-After", async () => {
  const body = { error: { code: 'rateLimited', message: 'Too many requests' } };
  const { api } = await connectClient(respondWith(429, body, { 'Retry-After': '42' }));

  await expect(api.requestCode('ada@example.com', 'en')).rejects.toMatchObject({
    code: 'rateLimited',
    status: 429,
    retryAfterSeconds: 42,
  });
});

it.each<[string, (api: ApiClient) => Promise<unknown>]>([
  ['pushChanges', (api) => api.pushChanges([])],
  ['pullChanges', (api) => api.pullChanges(null)],
  ['verifyCode', (api) => api.verifyCode('ada@example.com', '123456')],
  ['deleteAccount', (api) => api.deleteAccount()],
])("does not accept a captive portal's page as the reply to %s", async (_methodName, sendRequest) => {
  const { api } = await connectClient(respondWith(200, '<html>Sign in to Wi-Fi</html>'));

  await expect(sendRequest(api)).rejects.toMatchObject({ code: 'invalidResponse', status: 200 });
});

it.each([
  [200, { ok: true }],
  [401, 'Proxy authentication required'],
  [502, 'Bad gateway'],
])('reports status %i with the body %j as an invalid response', async (status, body) => {
  const { api } = await connectClient(respondWith(status, body));

  await expect(api.pushChanges([])).rejects.toMatchObject({ code: 'invalidResponse', status });
});

it('reports a dropped connection as a network error', async () => {
  const { api } = await connectClient((request) => request.socket.destroy());

  await expect(api.pullChanges(null)).rejects.toMatchObject({ code: 'network', status: null });
});

it('reports a missing reply as a timeout', async () => {
  const { api } = await connectClient(() => {}, 50);

  await expect(api.pullChanges(null)).rejects.toMatchObject({ code: 'timeout' });
});
