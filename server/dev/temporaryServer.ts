import { waitForShutdownSignal } from '../src/waitForShutdownSignal.js';
import { createTemporaryDatabase, exitWithConnectionError } from './databases.js';
import { runDevServer } from './runDevServer.js';

// Registered first, so that a signal during start-up also drops the database.
const shutdownSignal = waitForShutdownSignal();
const database = await createTemporaryDatabase().catch(exitWithConnectionError);
try {
  await runDevServer(database.url, shutdownSignal);
} finally {
  await database.drop();
}
