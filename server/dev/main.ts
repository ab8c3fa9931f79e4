import { waitForShutdownSignal } from '../src/waitForShutdownSignal.js';
import { createDevDatabaseIfMissing, DEV_DATABASE_URL, exitWithConnectionError } from './databases.js';
import { runDevServer } from './runDevServer.js';

await createDevDatabaseIfMissing().catch(exitWithConnectionError);
await runDevServer(DEV_DATABASE_URL, waitForShutdownSignal());
