import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

const POLLED_PATH = /^\/(sync|health)\b/;

/** Logs each request's method, URL and status, and no header or body. Successful polls are not logged. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({ id: request.id, method: request.method, url: request.originalUrl }),
      res: (response: Response) => ({ statusCode: response.statusCode }),
      // pino-http invents an error for every 5xx. The error handler logs the real one.
      err: () => undefined,
    },
    customLogLevel: (request, response) => {
      const isPoll = request.method === 'GET' && POLLED_PATH.test(request.originalUrl);
      return isPoll && response.statusCode === 200 ? 'silent' : 'info';
    },
  });
}
