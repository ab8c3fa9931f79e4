import { promisify } from 'node:util';
import { json, Router } from 'express';
import type { Pool } from 'pg';
import { authenticateRequest } from '../auth/sessions.js';
import { ApiError } from '../http/errors.js';
import { parseRequest } from '../http/parseRequest.js';
import { pullChanges } from './pullChanges.js';
import { pushChanges } from './pushChanges.js';
import {
  MAX_CHANGES_PER_PUSH,
  MAX_PUSH_BYTES,
  pullQuerySchema,
  pushEnvelopeSchema,
  type PushResponse,
} from './schemas.js';

const readJsonBody = promisify(json({ limit: MAX_PUSH_BYTES }));

export function createSyncRouter(pool: Pool): Router {
  const router = Router();

  router.get('/', async (request, response) => {
    const session = await authenticateRequest(pool, request);
    const { since = '0' } = parseRequest(pullQuerySchema, request.query);
    response.json(await pullChanges(pool, session, Number(since)));
  });

  router.post('/', async (request, response) => {
    // Authenticated first, so that no large body is parsed for an unknown client.
    const { userId } = await authenticateRequest(pool, request);
    await readJsonBody(request, response);
    const { changes } = parseRequest(pushEnvelopeSchema, request.body);
    if (changes.length > MAX_CHANGES_PER_PUSH) {
      throw new ApiError(
        'tooManyChanges',
        `changes must have at most ${MAX_CHANGES_PER_PUSH} items, received ${changes.length}`,
      );
    }

    const rejectedChanges = await pushChanges(pool, userId, changes);
    response.json({ rejectedChanges, serverTime: Date.now() } satisfies PushResponse);
  });

  return router;
}
