import type { z } from 'zod';
import { ApiError } from './errors.js';

/** Validates a request's body, query, parameters or headers, and throws `invalidRequest` naming each invalid key. */
export function parseRequest<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const messages = result.error.issues.map((issue) => `${issue.path.join('.') || 'JSON body'}: ${issue.message}`);
  throw new ApiError('invalidRequest', messages.join('; '));
}
