import { z } from 'zod';

const errorCodeSchema = z.enum([
  'invalidRequest',
  'invalidCode',
  'unauthorized',
  'notFound',
  'bodyTooLarge',
  'tooManyChanges',
  'rateLimited',
  'internalError',
  'databaseUnavailable',
  'mailUnavailable',
  'classroomTokenInvalid',
  'classroomScopeMissing',
  'classroomBlocked',
  'classroomCourseNotFound',
  'classroomRateLimited',
  'classroomUnavailable',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorResponseSchema = z
  .object({ error: z.object({ code: errorCodeSchema, message: z.string() }) })
  .meta({ id: 'ErrorResponse' });

export const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  invalidRequest: 400,
  invalidCode: 401,
  unauthorized: 401,
  notFound: 404,
  bodyTooLarge: 413,
  tooManyChanges: 413,
  rateLimited: 429,
  internalError: 500,
  databaseUnavailable: 503,
  mailUnavailable: 503,
  // Not 401, which makes the app discard its own session.
  classroomTokenInvalid: 403,
  classroomScopeMissing: 403,
  classroomBlocked: 403,
  classroomCourseNotFound: 404,
  classroomRateLimited: 429,
  classroomUnavailable: 502,
};

/** An error whose `code` and `message` are sent to the client. `cause` is only logged. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message: string, options: ErrorOptions & { retryAfterSeconds?: number } = {}) {
    super(message, options);
    this.code = code;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
