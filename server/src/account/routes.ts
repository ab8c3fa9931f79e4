import { Router } from 'express';
import type { Pool } from 'pg';
import { authenticateRequest } from '../auth/sessions.js';
import { deleteUser } from './queries.js';

export function createAccountRouter(pool: Pool): Router {
  return Router().delete('/', async (request, response) => {
    const { userId } = await authenticateRequest(pool, request);
    await deleteUser(pool, userId);
    response.sendStatus(204);
  });
}
