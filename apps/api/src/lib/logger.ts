import { pino, type DestinationStream, type Logger } from 'pino';

interface SerializedError {
  type: string;
  code?: unknown;
  frames?: string[];
  cause?: SerializedError;
}

/** Omits the message, because drivers and parsers quote their input in it: addresses, SQL values, card text. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm) ?? [],
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log an error under the key `error`, and pass only IDs, counts and durations besides. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
