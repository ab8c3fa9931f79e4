import { createApp } from './app.js';
import { createSmtpMailer } from './auth/mailer.js';
import { createClassroomClient } from './classroom/client.js';
import { readSettingsOrExit, serverSettingsSchema } from './config.js';
import { createPool } from './database/pool.js';
import { startHttpServer } from './http/startHttpServer.js';
import { createLogger } from './logger.js';
import { scheduleMaintenance } from './maintenance.js';
import { waitForShutdownSignal } from './waitForShutdownSignal.js';

/** Far above the limit for an e-mail address, because a whole school shares one IP address. */
const IP_REQUESTS_PER_MINUTE = 100;

const settings = readSettingsOrExit(serverSettingsSchema);
const shutdownSignal = waitForShutdownSignal();
const logger = createLogger('info');
const pool = createPool(settings.DATABASE_URL, logger);
const app = createApp({
  pool,
  logger,
  mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  classroomClient: createClassroomClient('https://classroom.googleapis.com'),
  config: {
    authSecret: settings.AUTH_SECRET,
    trustedProxyCount: settings.TRUST_PROXY,
    ipRequestsPerMinute: IP_REQUESTS_PER_MINUTE,
  },
});

const server = await startHttpServer(app, settings.PORT);
const stopMaintenance = scheduleMaintenance(pool, logger);
logger.info({ port: server.port }, 'Listening');

logger.info({ signal: await shutdownSignal }, 'Shutting down');
await Promise.all([server.close(), stopMaintenance()]);
await pool.end();
