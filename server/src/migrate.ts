import { databaseSettingsSchema, readSettingsOrExit } from './config.js';
import { runMigrations } from './database/runMigrations.js';

const migrationNames = await runMigrations(readSettingsOrExit(databaseSettingsSchema).DATABASE_URL);
console.log(migrationNames.length > 0 ? `Applied ${migrationNames.join(', ')}` : 'No pending migrations');
