import type { Endpoint, EndpointInput, EndpointResponse, ErrorResponse } from '@deckle/shared';
import i18next from 'i18next';
import { endSession } from './queryClient';
import { RequestError } from './requestError';

const REQUEST_TIMEOUT_MS = 20_000;

interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
}

function throwConnectionError(): never {
  throw new RequestError(0, i18next.t('offline'));
}

export async function callEndpoint<Definition extends Endpoint>(
  endpoint: Definition,
  input: EndpointInput<Definition>,
): Promise<EndpointResponse<Definition>> {
  const { params = {}, query, body } = input as RequestParts;
  const url = new URL(
    endpoint.path.replace(/:(\w+)/g, (_segment, name: string) => params[name] ?? ''),
    location.origin,
  );
  url.search = new URLSearchParams(query).toString();
  const response = await fetch(url, {
    method: endpoint.method.toUpperCase(),
    headers: { 'Accept-Language': i18next.language, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
    // An answer that is sent as the page closes must still arrive.
    keepalive: endpoint.method !== 'get',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch(throwConnectionError);
  const result = response.status === 204 ? undefined : await response.json().catch(throwConnectionError);
  if (response.ok) return result;
  if (response.status === 401) endSession('expired');
  const { message, fieldErrors = {} }: ErrorResponse = result;
  throw new RequestError(response.status, Object.values(fieldErrors)[0] ?? message);
}
