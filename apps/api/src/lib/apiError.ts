import { commonErrors, encodeIssueMessage, type ErrorDefinition, type ValidationMessageKey } from '@deckle/shared';

interface ApiErrorDetails {
  /** Issue messages by property name. Encoded messages are translated when the response is written. */
  fieldErrors?: Record<string, string>;
  retryAfterSeconds?: number;
}

/** An expected failure, which the caller receives as `{code, message}`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly definition: ErrorDefinition,
    readonly details: ApiErrorDetails = {},
  ) {
    super(definition.code);
  }
}

export function createFieldError(propertyName: string, messageKey: ValidationMessageKey): ApiError {
  return new ApiError(commonErrors.invalid_request, {
    fieldErrors: { [propertyName]: encodeIssueMessage(messageKey) },
  });
}
