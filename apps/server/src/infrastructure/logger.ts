import { Logger as WorkerLogger } from 'graphile-worker';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

const MAX_MESSAGE_LENGTH = 1000;

/** The messages of SMTP servers, PostgreSQL and parsers repeat their input. */
const SENSITIVE_PATTERNS = {
  quotedValue: /".*"|".*/gs,
  emailAddress: /\S+@\S+/g,
  queryString: /\?\S+/g,
  token: /[\w.:-]{40,}/g,
  coordinate: /\d+\.\d{4,}/g,
  signInCode: /\b\d{6}\b/g,
};

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError, msg: redactMessage } }, destination);
}

/** graphile-worker reports each completed job at `info`, which is too frequent for that level here. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  const levels = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;
  return new WorkerLogger(() => (level, message, metadata) => {
    // The other lines repeat the stack of `metadata.error`.
    const [firstLine] = message.split('\n');
    logger[levels[level]]({ err: metadata?.error }, firstLine);
  });
}

/** Omits the other properties of an error, because those of database and validation errors hold user data. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: redactMessage(error.message),
    stackFrames: error.stack?.match(/(?<=^ {4}at ).+/gm),
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

function redactMessage(message: string): string {
  let redactedMessage = message.slice(0, MAX_MESSAGE_LENGTH);
  for (const pattern of Object.values(SENSITIVE_PATTERNS)) {
    redactedMessage = redactedMessage.replaceAll(pattern, '[redacted]');
  }
  return redactedMessage;
}
