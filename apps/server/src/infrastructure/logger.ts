import { Logger as WorkerLogger } from 'graphile-worker';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Omits the other properties of an error, because those of database and validation errors hold user data. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

/** graphile-worker reports each completed job at `info`, which is too frequent for that level here. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  const levels = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;
  return new WorkerLogger(() => (level, message) => logger[levels[level]](message));
}
