import { Router } from 'express';
import type { Pool } from 'pg';

export function createHealthRouter(pool: Pool): Router {
  return Router().get('/', async (_request, response) => {
    await pool.query('SELECT 1');
    response.json({ status: 'ok' });
  });
}
