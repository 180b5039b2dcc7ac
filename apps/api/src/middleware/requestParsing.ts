import {
  commonErrors,
  createFileTooLargeError,
  encodeIssueMessage,
  type Endpoint,
  type Language,
} from '@deckle/shared';
import express, { type Request, type RequestHandler, type Response } from 'express';
import multer from 'multer';
import { z } from 'zod';
import { hasErrorCode } from '../db/store';
import { ApiError, createFieldError } from '../lib/apiError';
import { getLanguage } from './requestInfo';

export interface UploadedFile {
  bytes: Buffer;
  name: string;
}

const parseJson = express.json({ limit: '256kb' });
const ZOD_ERROR_MAPS = { en: z.locales.en().localeError, ja: z.locales.ja().localeError };

function runMiddleware(middleware: RequestHandler, request: Request, response: Response): Promise<void> {
  return new Promise((resolve, reject) =>
    middleware(request, response, (error) => (error ? reject(error) : resolve())),
  );
}

async function readUpload(
  { fieldName, maxBytes }: NonNullable<Endpoint['upload']>,
  request: Request,
  response: Response,
): Promise<UploadedFile> {
  const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 };
  try {
    await runMiddleware(multer({ limits, defParamCharset: 'utf8' }).single(fieldName), request, response);
  } catch (error) {
    if (hasErrorCode(error, 'LIMIT_FILE_SIZE')) throw new ApiError(createFileTooLargeError(maxBytes));
    if (hasErrorCode(error, 'LIMIT_UNEXPECTED_FILE', 'LIMIT_FILE_COUNT'))
      throw createFieldError(fieldName, 'singleFile');
    throw new ApiError(commonErrors.malformed_request);
  }
  if (!request.file) throw createFieldError(fieldName, 'singleFile');
  return { bytes: request.file.buffer, name: request.file.originalname };
}

/** `parseJson` skips a body of another type, which would turn an update into a successful no-op. */
async function readJsonBody(request: Request, response: Response): Promise<void> {
  if (request.is('json') === false && request.get('Content-Length') !== '0') {
    throw new ApiError(commonErrors.json_required);
  }
  await runMiddleware(parseJson, request, response);
}

/** Returns the parsed `input`, or throws a 400 whose `fieldErrors` are keyed by the innermost property name. */
function validateInput(schema: z.ZodType, input: unknown, language: Language): unknown {
  const result = schema.safeParse(input, {
    error: (issue) => (issue.input === undefined ? encodeIssueMessage('required') : ZOD_ERROR_MAPS[language](issue)),
  });
  if (result.success) return result.data;
  const entries = result.error.issues.map(({ path, message }) => [
    path.findLast((segment) => typeof segment === 'string') ?? 'body',
    message,
  ]);
  // A property's first issue is the most specific one.
  throw new ApiError(commonErrors.invalid_request, { fieldErrors: Object.fromEntries(entries.reverse()) });
}

/** Reads and validates the parts of a request that `endpoint` declares. */
export async function parseRequest(endpoint: Endpoint, request: Request, response: Response): Promise<object> {
  const params = endpoint.params?.safeParse(request.params);
  if (params?.error) throw new ApiError(commonErrors.not_found);
  const file = endpoint.upload && (await readUpload(endpoint.upload, request, response));
  if (endpoint.body && !file) await readJsonBody(request, response);
  const language = getLanguage(request);
  return {
    file,
    params: params?.data,
    query: endpoint.query && validateInput(endpoint.query, request.query, language),
    body: endpoint.body && validateInput(endpoint.body, request.body ?? {}, language),
  };
}
