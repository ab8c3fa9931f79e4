import { json, Router, type Request } from 'express';
import type { Pool } from 'pg';
import { findOrCreateUser } from '../account/queries.js';
import type { AppConfig } from '../config.js';
import { runTransaction } from '../database/pool.js';
import { ApiError } from '../http/errors.js';
import { parseRequest } from '../http/parseRequest.js';
import { consumeCode, createCode } from './codes.js';
import type { Mailer } from './mailer.js';
import { createRateLimit } from './rateLimits.js';
import { codeRequestSchema, verifyRequestSchema, type Session } from './schemas.js';
import { authenticateRequest, createSession, deleteSession } from './sessions.js';

export function createAuthRouter(pool: Pool, mailer: Mailer, { authSecret, ipRequestsPerMinute }: AppConfig): Router {
  const ipLimit = createRateLimit(pool, authSecret, {
    name: 'requestsPerIp',
    maxCount: ipRequestsPerMinute,
    windowSeconds: 60,
  });
  const emailLimit = createRateLimit(pool, authSecret, { name: 'requestsPerEmail', maxCount: 5, windowSeconds: 60 });
  const failureLimit = createRateLimit(pool, authSecret, {
    name: 'failuresPerEmail',
    maxCount: 15,
    windowSeconds: 3600,
  });

  async function enforceRequestLimits(endpoint: string, request: Request, email: string): Promise<void> {
    await ipLimit.consumePoint(`${endpoint}:${request.ip}`);
    await emailLimit.consumePoint(`${endpoint}:${email}`);
  }

  const router = Router().use(json({ limit: '4kb' }));

  router.post('/request-code', async (request, response) => {
    const { email, locale = 'en' } = parseRequest(codeRequestSchema, request.body);
    await enforceRequestLimits('request-code', request, email);
    await mailer.sendCode(email, await createCode(pool, authSecret, email), locale);
    response.sendStatus(204);
  });

  router.post('/verify', async (request, response) => {
    const { email, code } = parseRequest(verifyRequestSchema, request.body);
    await enforceRequestLimits('verify', request, email);

    // Counted first and refunded on success, so that concurrent attempts cannot exceed the limit.
    await failureLimit.consumePoint(email);
    const session = await runTransaction(pool, async (client): Promise<Session | null> => {
      // Throwing here would roll back the attempt count.
      if (!(await consumeCode(client, authSecret, email, code))) return null;
      const user = await findOrCreateUser(client, email);
      return { token: await createSession(client, user.id), user };
    });
    if (!session) throw new ApiError('invalidCode', 'code is wrong or expired');

    await failureLimit.refundPoint(email);
    response.json(session);
  });

  router.post('/sign-out', async (request, response) => {
    const { tokenHash } = await authenticateRequest(pool, request);
    await deleteSession(pool, tokenHash);
    response.sendStatus(204);
  });

  return router;
}
