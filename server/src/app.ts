import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { createAccountRouter } from './account/routes.js';
import type { Mailer } from './auth/mailer.js';
import { createAuthRouter } from './auth/routes.js';
import type { ClassroomClient } from './classroom/client.js';
import { createClassroomRouter } from './classroom/routes.js';
import type { AppConfig } from './config.js';
import { createHealthRouter } from './health/routes.js';
import { createErrorHandler } from './http/errorHandler.js';
import { ApiError } from './http/errors.js';
import { createRequestLogger } from './http/requestLogger.js';
import { createSyncRouter } from './sync/routes.js';

export interface AppDependencies {
  pool: Pool;
  mailer: Mailer;
  classroomClient: ClassroomClient;
  config: AppConfig;
  logger: Logger;
}

export function createApp({ pool, mailer, classroomClient, config, logger }: AppDependencies): Express {
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.disable('etag');

  app.use(createRequestLogger(logger), helmet(), compression());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.use('/sync', createSyncRouter(pool));
  app.use('/auth', createAuthRouter(pool, mailer, config));
  app.use('/account', createAccountRouter(pool));
  app.use('/classroom', createClassroomRouter(pool, classroomClient));
  app.use('/health', createHealthRouter(pool));

  app.use((request) => {
    throw new ApiError('notFound', `no route for ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(logger));
  return app;
}
