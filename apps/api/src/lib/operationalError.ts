/** A problem that the administrator can fix. Its message is printed, so it must hold no secret or personal data. */
export class OperationalError extends Error {
  override readonly name = 'OperationalError';
}

/** Prints the message of an `OperationalError`, or the stack of any other error, but never its properties. */
export function exitOnError(error: Error): never {
  console.error(error instanceof OperationalError ? error.message : error.stack);
  process.exit(1);
}
