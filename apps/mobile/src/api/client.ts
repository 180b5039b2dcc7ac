import type { Endpoint, EndpointResponse } from '@deckle/shared';
import { readTokens } from '../lib/tokenStore';
import { hasErrorStatus } from './errors';
import { refreshAccessToken } from './session';
import { sendRequest, type RequestInput } from './transport';

export { downloadBytes } from './transport';

/** Calls `endpoint` and throws `ApiError` on failure. A 401 on a member endpoint causes one refresh and one retry. */
export async function callApi<Definition extends Endpoint>(
  endpoint: Definition,
  input: RequestInput<Definition> = {} as RequestInput<Definition>,
): Promise<EndpointResponse<Definition>> {
  if (endpoint.access === 'public') return sendRequest(endpoint, input);
  const accessToken = (await readTokens())?.accessToken;
  try {
    if (accessToken) return await sendRequest(endpoint, input, accessToken);
  } catch (error) {
    if (!hasErrorStatus(error, 401)) throw error;
  }
  return sendRequest(endpoint, input, await refreshAccessToken(accessToken));
}
