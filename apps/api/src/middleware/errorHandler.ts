import {
  commonErrors,
  translateIssueMessage,
  type ErrorDefinition,
  type ErrorResponse,
  type Language,
} from '@deckle/shared';
import type { ErrorRequestHandler } from 'express';
import { NoResultError } from 'kysely';
import { hasErrorCode } from '../db/store';
import { ApiError } from '../lib/apiError';
import { isOutageError } from '../lib/outage';
import { reportError, type ServiceContext } from '../services/context';
import { getLanguage } from './requestInfo';

/** Maps the errors that Express raises for a bad request, and those of a row that was deleted concurrently. */
function findClientError(error: unknown): ErrorDefinition | undefined {
  const { status = 500 } = error as { status?: number };
  if (status === 404 || error instanceof NoResultError || hasErrorCode(error, 'ER_NO_REFERENCED_ROW_2'))
    return commonErrors.not_found;
  if (status === 413) return commonErrors.request_too_large;
  return status < 500 ? commonErrors.malformed_request : undefined;
}

function createErrorResponse({ definition, details }: ApiError, language: Language): ErrorResponse {
  const body = { code: definition.code, message: definition[language] };
  if (definition.status !== 400) return body;
  const fieldErrors = Object.entries(details.fieldErrors ?? {}).map(([name, message]) => [
    name,
    translateIssueMessage(message, language),
  ]);
  return { ...body, fieldErrors: Object.fromEntries(fieldErrors) };
}

export function createErrorHandler(context: ServiceContext): ErrorRequestHandler {
  function convertError(error: unknown): ApiError {
    if (error instanceof ApiError) return error;
    const clientError = findClientError(error);
    if (clientError) return new ApiError(clientError);
    reportError(context, error, 'Request failed');
    return new ApiError(isOutageError(error) ? commonErrors.unavailable : commonErrors.internal_error);
  }

  return (error, request, response, _next) => {
    const apiError = convertError(error);
    if (response.headersSent) return void response.destroy();
    const { retryAfterSeconds } = apiError.details;
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    response
      .status(apiError.definition.status)
      .type('json')
      .json(createErrorResponse(apiError, getLanguage(request)));
  };
}
