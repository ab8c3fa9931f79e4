import cors from 'cors';
import express from 'express';
import { createApp } from '../src/app.js';
import type { Mailer } from '../src/auth/mailer.js';
import { createClassroomClient } from '../src/classroom/client.js';
import type { AppConfig } from '../src/config.js';
import { createPool } from '../src/database/pool.js';
import { runMigrations } from '../src/database/runMigrations.js';
import { startHttpServer } from '../src/http/startHttpServer.js';
import { createLogger } from '../src/logger.js';
import { scheduleMaintenance } from '../src/maintenance.js';
import { createFakeClassroom } from './fakeClassroom.js';
import { seedDemoAccount } from './seedDemoAccount.js';

const DEFAULT_PORT = 4000;
const PREFLIGHT_MAX_AGE_SECONDS = 24 * 60 * 60;

const config: AppConfig = {
  authSecret: 'team-maker-development-only',
  trustedProxyCount: 0,
  // The app's tests sign in thousands of accounts from the loopback address.
  ipRequestsPerMinute: 1_000_000,
};

const mailer: Mailer = {
  sendCode(email, code) {
    console.log(`Sign-in code for ${email}: ${code}`);
    return Promise.resolve();
  },
};

/** Migrates and seeds the database, then serves the API with its stand-ins until `shutdownSignal` resolves. */
export async function runDevServer(databaseUrl: string, shutdownSignal: Promise<unknown>): Promise<void> {
  const logger = createLogger('error');
  const pool = createPool(databaseUrl, logger);
  await runMigrations(databaseUrl);
  await seedDemoAccount(pool);

  const classroomServer = await startHttpServer(createFakeClassroom(), 0, '127.0.0.1');
  const classroomClient = createClassroomClient(`http://127.0.0.1:${classroomServer.port}`);
  const app = express()
    .use(cors({ exposedHeaders: ['Retry-After'], maxAge: PREFLIGHT_MAX_AGE_SECONDS }))
    .use(createApp({ pool, mailer, classroomClient, config, logger }));
  const server = await startHttpServer(app, Number(process.env.PORT || DEFAULT_PORT));
  const stopMaintenance = scheduleMaintenance(pool, logger);
  console.log(`Team Maker server listening on http://localhost:${server.port}`);

  await shutdownSignal;
  await Promise.all([server.close(), stopMaintenance()]);
  await Promise.all([classroomServer.close(), pool.end()]);
}
