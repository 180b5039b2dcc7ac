/** A failed request. `message` is for the user. `status` is 0 if the server did not answer. */
export class RequestError extends Error {
  override readonly name = 'RequestError';

  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

export function getErrorStatus(error: unknown): number {
  return error instanceof RequestError ? error.status : 0;
}
