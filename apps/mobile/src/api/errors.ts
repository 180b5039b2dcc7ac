import { defineErrors, type ErrorDefinition, type ErrorResponse } from '@deckle/shared';
import { getLanguage, i18n } from '../i18n';

export const clientErrors = defineErrors({
  network: { status: 0, en: "Can't connect, retry", ja: '接続できません。もう一度お試しください。' },
});

/** A failed request. `message` is in the user's language. `status` is 0 if no response arrived. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: string;
  readonly fieldErrors: Record<string, string>;
  readonly retryAfterMs: number | undefined;

  constructor(status: number, { code, message, fieldErrors = {} }: ErrorResponse, retryAfterMs?: number) {
    super(message);
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
    this.retryAfterMs = retryAfterMs;
  }
}

export function createApiError(definition: ErrorDefinition, retryAfterMs?: number): ApiError {
  return new ApiError(definition.status, { code: definition.code, message: definition[getLanguage()] }, retryAfterMs);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function hasErrorStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

export function isNetworkError(error: unknown): boolean {
  return hasErrorCode(error, clientErrors.network.code);
}

/** Tells whether the server refused the request itself, so that repeating it unchanged cannot succeed. */
export function isRejection(error: unknown): boolean {
  return (
    error instanceof ApiError && error.status >= 400 && error.status < 500 && ![401, 408, 429].includes(error.status)
  );
}

export function getRetryAfterMs(error: unknown): number | undefined {
  return error instanceof ApiError ? error.retryAfterMs : undefined;
}

/** Returns the text that the user sees for a thrown value. A string is taken as already translated. */
export function getErrorMessage(error: unknown): string {
  if (typeof error === 'string') return error;
  return error instanceof ApiError ? error.message : i18n.t('unexpectedError');
}
