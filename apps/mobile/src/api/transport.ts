import {
  accountEndpoints,
  bookEndpoints,
  commonErrors,
  errorResponseSchema,
  SESSION_TRANSPORT_HEADER,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@deckle/shared';
import { getLanguage } from '../i18n';
import { recordRequest } from '../lib/crashReporting';
import { USES_SESSION_COOKIE } from '../lib/tokenStore';
import { API_URL } from './apiUrl';
import { ApiError, clientErrors, createApiError } from './errors';

const REQUEST_TIMEOUT_MS = 30_000;
const LONG_TIMEOUT_MS = 300_000;
/** These take time in proportion to the number of cards. */
const SLOW_ENDPOINTS = new Set<Endpoint>([accountEndpoints.deleteAccount, bookEndpoints.deleteBook]);

interface RequestParts {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  /** The file part of an endpoint that has `upload`. */
  file?: Blob;
  signal?: AbortSignal;
}

export type RequestInput<Definition extends Endpoint> = EndpointInput<Definition> &
  Pick<RequestParts, 'file' | 'signal'>;

function listTextEntries(values: unknown): [string, string][] {
  return Object.entries(values ?? {})
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([name, value]) => [name, String(value)]);
}

function buildUrl(endpoint: Endpoint, { params, query }: RequestParts): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params?.[name])));
  const queryString = new URLSearchParams(listTextEntries(query)).toString();
  return API_URL + path + (queryString && `?${queryString}`);
}

function buildBody(endpoint: Endpoint, { body, file }: RequestParts): FormData | string | undefined {
  if (!endpoint.upload) return endpoint.body && JSON.stringify(body);
  const form = new FormData();
  for (const [name, value] of listTextEntries(body)) form.append(name, value);
  if (file) form.append(endpoint.upload.fieldName, file);
  return form;
}

async function parseError(response: Response): Promise<ApiError> {
  const retryAfterMs = Number(response.headers.get('Retry-After')) * 1000 || undefined;
  const body = errorResponseSchema.safeParse(await response.json().catch(() => null));
  if (body.success) return new ApiError(response.status, body.data, retryAfterMs);
  // A proxy or a captive portal answered. Its 401 or 403 must neither end the session nor reject a queued change.
  return createApiError(
    response.status === 413 ? commonErrors.request_too_large : commonErrors.unavailable,
    retryAfterMs,
  );
}

/** Fetches `url` and reads its body within `timeoutMs`. An aborted request fails as a network error. */
async function fetchBody<Body>(
  url: string,
  { timeoutMs, signal, ...init }: RequestInit & { timeoutMs: number },
  readBody: (response: Response) => Promise<Body>,
): Promise<Body> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) abortRequest();
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    if (!response.ok) throw await parseError(response);
    return await readBody(response);
  } catch (error) {
    throw error instanceof ApiError ? error : createApiError(clientErrors.network);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

/** Sends one request, with no session handling. */
export function sendRequest<Definition extends Endpoint>(
  endpoint: Definition,
  input: RequestInput<Definition>,
  accessToken?: string,
): Promise<EndpointResponse<Definition>> {
  recordRequest(endpoint);
  const parts = input as RequestParts;
  const body = buildBody(endpoint, parts);
  const usesCookie = USES_SESSION_COOKIE && endpoint.path.startsWith('/auth/');
  const headers = {
    'Accept-Language': getLanguage(),
    ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    ...(typeof body === 'string' && { 'Content-Type': 'application/json' }),
    ...(usesCookie && { [SESSION_TRANSPORT_HEADER]: 'cookie' }),
  };
  return fetchBody(
    buildUrl(endpoint, parts),
    {
      method: endpoint.method.toUpperCase(),
      headers,
      body,
      credentials: usesCookie ? 'include' : 'omit',
      signal: input.signal,
      timeoutMs: endpoint.upload || SLOW_ENDPOINTS.has(endpoint) ? LONG_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
    },
    async (response) => (response.status === 204 ? undefined : response.json()),
  );
}

/** Downloads a signed URL. The response bypasses the HTTP cache, which sign-out could not clear. */
export function downloadBytes(url: string, signal?: AbortSignal): Promise<Uint8Array<ArrayBuffer>> {
  return fetchBody(
    new URL(url, API_URL).href,
    { headers: { 'Accept-Language': getLanguage() }, cache: 'no-store', signal, timeoutMs: LONG_TIMEOUT_MS },
    async (response) => new Uint8Array(await response.arrayBuffer()),
  );
}
