import { DatabaseError } from 'pg';

/**
 * SQLSTATE classes and codes: connection exception, read-only standby, invalid authorization, missing database,
 * insufficient resources, database not accepting connections, and operator intervention (shutdown or timeout).
 */
const UNAVAILABLE_SQLSTATE = /^(08|25006|28|3D|53|55000|57)/;

/** pg gives its own connection errors no code. */
const CONNECTION_ERROR_MESSAGE =
  /Connection terminated|timeout exceeded when trying to connect|Query read timeout|is not queryable/;

/** Whether `error`, thrown by pg, is an outage that a retry can outlast, and not a fault in a statement. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof DatabaseError) return UNAVAILABLE_SQLSTATE.test(error.code ?? '');
  if (error instanceof AggregateError) return error.errors.some(isDatabaseUnavailable);
  return error instanceof Error && ('syscall' in error || CONNECTION_ERROR_MESSAGE.test(error.message));
}
