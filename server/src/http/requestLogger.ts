import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

const POLLED_PATH = /^\/(sync|health)\b/;

/** Logs each request's method, URL and status, and no header or body. Polls are left out, except by the error handler. */
export function createRequestLogger(logger: Logger): RequestHandler {
  const logRequest = pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({ id: request.id, method: request.method, url: request.originalUrl }),
      res: (response: Response) => ({ statusCode: response.statusCode }),
      // pino-http invents an error for every 5xx. The error handler logs the real one.
      err: () => undefined,
    },
  });

  return (request, response, next) => {
    if (request.method === 'GET' && POLLED_PATH.test(request.originalUrl)) next();
    else logRequest(request, response, next);
  };
}
