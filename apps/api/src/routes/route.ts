import {
  commonErrors,
  type AccessLevel,
  type Endpoint,
  type EndpointResponse,
  type ParsedEndpointInput,
  type StaffMember,
} from '@deckle/shared';
import type { CookieOptions, Request, Response } from 'express';
import { ApiError } from '../lib/apiError';
import { getClientAddress, getCookie, getLanguage } from '../middleware/requestInfo';
import { parseRequest, type UploadedFile } from '../middleware/requestParsing';
import { queueUpload } from '../middleware/uploadQueue';
import type { Caller, MemberPrincipal } from '../services/accounts/caller';
import { authenticateMember } from '../services/accounts/sessions';
import type { ServiceContext } from '../services/context';
import { authenticateStaff } from '../services/staff/staffSessions';

export const STAFF_COOKIE_NAME = 'deckle_staff';

export interface HttpExchange {
  context: ServiceContext;
  request: Request;
  response: Response;
}

export interface Route {
  endpoint: Endpoint;
  handleRequest: (exchange: HttpExchange) => Promise<void>;
}

type HandlerInput<Definition extends Endpoint> = HttpExchange &
  ParsedEndpointInput<Definition> & { caller: Caller } & (Definition extends { upload: object }
    ? { file: UploadedFile }
    : unknown);

/** A handler returns the JSON body, or nothing for a 204. For an endpoint with `contentType`, it writes the response. */
type RouteFactory<Access extends AccessLevel, Principal> = <Definition extends Endpoint & { access: Access }>(
  endpoint: Definition,
  handler: (input: HandlerInput<Definition> & Principal) => Promise<NoInfer<EndpointResponse<Definition>>>,
) => Route;

/** Authentication comes first, so that no body is read for an unknown caller. */
function createRouteFactory<Access extends AccessLevel, Principal extends object>(
  authenticate: (exchange: HttpExchange, access: Access) => Promise<Principal>,
): RouteFactory<Access, Principal> {
  return (endpoint, handler) => {
    async function runHandler(exchange: HttpExchange, principal: Principal): Promise<void> {
      const { request, response } = exchange;
      // The body of a request that was aborted while it waited would never end.
      if (request.socket.destroyed) return;
      const caller = { clientAddress: getClientAddress(request), language: getLanguage(request) };
      const input = { ...exchange, ...principal, ...(await parseRequest(endpoint, request, response)), caller };
      const body = await handler(input as Parameters<typeof handler>[0]);
      if (endpoint.contentType) return;
      if (body === undefined) response.status(204).end();
      else response.status(endpoint.status ?? 200).json(body);
    }

    async function handleRequest(exchange: HttpExchange): Promise<void> {
      const principal = await authenticate(exchange, endpoint.access);
      if (!endpoint.upload || !('userId' in principal)) return runHandler(exchange, principal);
      return queueUpload(String(principal.userId), () => runHandler(exchange, principal));
    }

    return { endpoint, handleRequest };
  };
}

export const definePublicRoute = createRouteFactory<'public', object>(async () => ({}));

export const defineMemberRoute = createRouteFactory<'member', MemberPrincipal>(({ context, request }) =>
  authenticateMember(context, /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? ''),
);

export const defineStaffRoute = createRouteFactory<'staff' | 'operator' | 'supervisor', { staff: StaffMember }>(
  async ({ context, request }, access) => {
    const staff = await authenticateStaff(context, getCookie(request, STAFF_COOKIE_NAME));
    if (access !== 'staff' && access !== staff.role) throw new ApiError(commonErrors.forbidden);
    return { staff };
  },
);

export function getCookieOptions({ publicUrl }: ServiceContext, path: string): CookieOptions {
  return { path, httpOnly: true, sameSite: 'strict', secure: publicUrl.startsWith('https:') };
}
