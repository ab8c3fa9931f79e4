import supertest from 'supertest';
import { afterAll } from 'vitest';
import { createTemporaryDatabase } from '../../dev/databases.js';
import { createFakeClassroom } from '../../dev/fakeClassroom.js';
import { createApp, type AppDependencies } from '../../src/app.js';
import { sessionSchema } from '../../src/auth/schemas.js';
import { createClassroomClient } from '../../src/classroom/client.js';
import { createPool } from '../../src/database/pool.js';
import { runMigrations } from '../../src/database/runMigrations.js';
import { startHttpServer } from '../../src/http/startHttpServer.js';
import { createLogger } from '../../src/logger.js';
import { pullResponseSchema, pushResponseSchema } from '../../src/sync/schemas.js';
import { buildEmail } from './builders.js';

/** A signed-in client, which checks each sync reply against its published schema. */
export function createAccountClient(origin: string, sessionBody: unknown) {
  const { token, user } = sessionSchema.parse(sessionBody);
  const request = supertest.agent(origin).auth(token, { type: 'bearer' });
  return {
    token,
    user,
    request,
    async pushChanges(changes: unknown[]) {
      const { body } = await request.post('/sync').send({ changes }).expect(200);
      return pushResponseSchema.parse(body).rejectedChanges;
    },
    async pullChanges(since?: string) {
      const { body } = await request.get('/sync').query({ since }).expect(200);
      return pullResponseSchema.parse(body);
    },
  };
}
export type AccountClient = ReturnType<typeof createAccountClient>;

/** Serves the app on a temporary database until the calling test file ends. */
export async function startTestServer() {
  const database = await createTemporaryDatabase();
  await runMigrations(database.url);

  const logLines: string[] = [];
  const codeByEmail = new Map<string, string>();
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const pool = createPool(database.url, logger);
  const classroomServer = await startHttpServer(createFakeClassroom(), 0, '127.0.0.1');
  const dependencies: AppDependencies = {
    pool,
    logger,
    mailer: { sendCode: async (email, code) => void codeByEmail.set(email, code) },
    classroomClient: createClassroomClient(`http://127.0.0.1:${classroomServer.port}`),
    config: { authSecret: 'test-secret', trustedProxyCount: 0, ipRequestsPerMinute: 100_000 },
  };
  const server = await startHttpServer(createApp(dependencies), 0, '127.0.0.1');
  const origin = `http://127.0.0.1:${server.port}`;
  const request = supertest(origin);

  afterAll(async () => {
    await Promise.all([server.close(), classroomServer.close()]);
    await pool.end();
    await database.drop();
  });

  async function requestCode(email: string) {
    await request.post('/auth/request-code').send({ email }).expect(204);
    return codeByEmail.get(email)!;
  }

  function verifyCode(email: string, code: string) {
    return request.post('/auth/verify').send({ email, code });
  }

  async function signIn(email = buildEmail()) {
    const { body } = await verifyCode(email, await requestCode(email)).expect(200);
    return createAccountClient(origin, body);
  }

  /** Returns the content of every table as text. */
  async function dumpDatabase(): Promise<string> {
    const { rows } = await pool.query(`SELECT schema_to_xml('public', false, false, '')::text AS dump`);
    return rows[0].dump;
  }

  return { database, dependencies, pool, logLines, request, requestCode, verifyCode, signIn, dumpDatabase };
}
