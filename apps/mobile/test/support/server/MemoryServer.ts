import { randomUUID } from 'node:crypto';
import {
  commonErrors,
  createFileTooLargeError,
  translateIssueMessage,
  type Endpoint,
  type EndpointResponse,
  type ErrorDefinition,
  type Language,
  type ParsedEndpointInput,
  type User,
} from '@deckle/shared';
import { ZodError } from 'zod';
import { Database } from './Database';
import { HttpError } from './HttpError';

export type Handler<Definition extends Endpoint> = (
  request: ParsedEndpointInput<Definition> & { user: User; file: Uint8Array },
) => EndpointResponse<Definition> | Uint8Array | Promise<EndpointResponse<Definition>>;

export interface RecordedRequest {
  endpoint: Endpoint;
  params: Record<string, string>;
  query: Record<string, string>;
  body: unknown;
  headers: Headers;
}

/** `lostResponse` applies the request and then fails as a dropped connection does. */
type Fault = ErrorDefinition | HttpError | Response | 'lostResponse';

function matchPath({ path }: Endpoint, pathname: string) {
  const match = new RegExp(`^${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(pathname);
  return match && { ...match.groups };
}

function createErrorResponse(error: unknown, language: Language) {
  if (error instanceof ZodError) {
    const fieldErrors = Object.fromEntries(
      error.issues.map(({ path, message }) => [path.at(-1), translateIssueMessage(message, language)]),
    );
    const { code, status, [language]: message } = commonErrors.invalid_request;
    return Response.json({ code, message, fieldErrors }, { status });
  }
  if (!(error instanceof HttpError)) throw error;
  const { code, status, [language]: message } = error.definition;
  return Response.json({ code, message }, { status, headers: error.headers });
}

/** Serves endpoint definitions through a `fetch` function, with no socket. Features add routes with `route`. */
export class MemoryServer {
  readonly database = new Database();
  readonly requests: RecordedRequest[] = [];
  /** User IDs by token. */
  readonly accessTokens = new Map<string, string>();
  readonly refreshTokens = new Map<string, string>();
  isReachable = true;
  private readonly handlers = new Map<Endpoint, Handler<Endpoint>>();
  private readonly faults = new Map<Endpoint, Fault[]>();

  /** Adds or replaces the handler of `endpoint`. A handler refuses a request by throwing `HttpError`. */
  route<Definition extends Endpoint>(endpoint: Definition, handler: Handler<Definition>) {
    this.handlers.set(endpoint, handler as Handler<Endpoint>);
  }

  /** Makes the next requests to `endpoint` fail, one per item of `faults`. */
  failNext(endpoint: Endpoint, ...faults: Fault[]) {
    this.faults.set(endpoint, [...(this.faults.get(endpoint) ?? []), ...faults]);
  }

  getRequests(endpoint: Endpoint) {
    return this.requests.filter((request) => request.endpoint === endpoint);
  }

  createSession(user: User) {
    const session = { accessToken: randomUUID(), refreshToken: randomUUID(), user };
    this.accessTokens.set(session.accessToken, user.id);
    this.refreshTokens.set(session.refreshToken, user.id);
    return session;
  }

  endSessions(user: User) {
    for (const tokens of [this.accessTokens, this.refreshTokens]) {
      for (const [token, userId] of tokens) if (userId === user.id) tokens.delete(token);
    }
  }

  readonly fetch = async (url: string | URL, init: RequestInit = {}): Promise<Response> => {
    if (!this.isReachable || init.signal?.aborted) throw new TypeError('Network request failed');
    const request = this.parseRequest(new URL(url), init);
    const language = new Headers(init.headers).get('Accept-Language')?.startsWith('ja') ? 'ja' : 'en';
    if (!request) return createErrorResponse(new HttpError(commonErrors.not_found), language);
    this.requests.push(request);

    const fault = this.faults.get(request.endpoint)?.shift();
    if (fault instanceof Response) return fault;
    if (fault && fault !== 'lostResponse')
      return createErrorResponse(fault instanceof HttpError ? fault : new HttpError(fault), language);
    const response = await this.handleRequest(request).catch((error) => createErrorResponse(error, language));
    if (fault || init.signal?.aborted) throw new TypeError('Network request failed');
    return response;
  };

  private parseRequest(
    { pathname, searchParams }: URL,
    { method = 'GET', headers, body }: RequestInit,
  ): RecordedRequest | undefined {
    for (const endpoint of this.handlers.keys()) {
      const params = endpoint.method === method.toLowerCase() && matchPath(endpoint, pathname);
      if (!params) continue;
      const parsedBody = typeof body === 'string' ? JSON.parse(body) : Object.fromEntries((body as FormData) ?? []);
      return {
        endpoint,
        params,
        query: Object.fromEntries(searchParams),
        body: parsedBody,
        headers: new Headers(headers),
      };
    }
  }

  private async handleRequest({ endpoint, params, query, body, headers }: RecordedRequest) {
    const userId = this.accessTokens.get(headers.get('Authorization')?.replace('Bearer ', '') ?? '');
    const user = this.database.users.get(userId ?? '');
    if (!user && endpoint.access !== 'public') throw new HttpError(commonErrors.unauthenticated);

    const blob = endpoint.upload && (body as Record<string, Blob>)[endpoint.upload.fieldName];
    const file = blob && new Uint8Array(await blob.arrayBuffer());
    if (endpoint.upload && !file) throw new HttpError(commonErrors.malformed_request);
    if (file && file.length > endpoint.upload!.maxBytes)
      throw new HttpError(createFileTooLargeError(endpoint.upload!.maxBytes));

    const input = {
      params: endpoint.params?.parse(params),
      query: endpoint.query?.parse(query),
      body: endpoint.body?.parse(body),
    };
    const result: unknown = await this.handlers.get(endpoint)!({ ...input, user: user!, file: file! });
    if (endpoint.contentType) return new Response(result as BodyInit);
    return endpoint.response
      ? Response.json(endpoint.response.parse(result), { status: endpoint.status ?? 200 })
      : new Response(null, { status: 204 });
  }
}
