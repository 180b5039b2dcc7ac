const OUTAGE_CODES = new Set([
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'EPIPE',
  'ETIMEDOUT',
  'ENOTFOUND',
  'EAI_AGAIN',
  'ER_SERVER_SHUTDOWN',
]);

interface ClientError extends Error {
  code?: string;
  /** Set by mysql2 when the connection is lost or cannot be made. */
  fatal?: boolean;
  /** Set by the AWS SDK. */
  $metadata?: { httpStatusCode?: number };
}

/** Whether `error` means that MySQL or the media store is unavailable, so that the same request can succeed later. */
export function isOutageError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { name, code = '', fatal = false, $metadata }: ClientError = error;
  return fatal || OUTAGE_CODES.has(code) || name === 'TimeoutError' || ($metadata?.httpStatusCode ?? 0) >= 500;
}
