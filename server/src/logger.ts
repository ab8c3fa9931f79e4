import { pino, type DestinationStream, type Logger, type LevelWithSilent } from 'pino';

/** Keeps known-safe properties only: PostgreSQL's `detail` and `where` quote whole rows, with players' names. */
function serializeError(error: unknown): object | undefined {
  if (!(error instanceof Error)) return undefined;
  return { code: 'code' in error ? error.code : undefined, stack: error.stack, cause: serializeError(error.cause) };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
