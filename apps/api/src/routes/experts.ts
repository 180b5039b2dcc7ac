import { expertEndpoints } from '@deckle/shared';
import {
  answerExchangeRequest,
  getExpertDetail,
  listExchangeRequests,
  requestExchange,
  withdrawExchangeRequest,
} from '../services/experts/exchangeRequests';
import { listExpertTags, searchExperts } from '../services/experts/expertDirectory';
import { getExpertProfile, updateExpertProfile } from '../services/experts/expertProfiles';
import { defineMemberRoute } from './route';

export const expertRoutes = [
  defineMemberRoute(expertEndpoints.getExpertProfile, ({ context, userId }) => getExpertProfile(context, userId)),
  defineMemberRoute(expertEndpoints.updateExpertProfile, ({ context, userId, body }) =>
    updateExpertProfile(context, userId, body),
  ),
  defineMemberRoute(expertEndpoints.listExperts, ({ context, query }) => searchExperts(context, query)),
  defineMemberRoute(expertEndpoints.listExpertTags, ({ context }) => listExpertTags(context)),
  defineMemberRoute(expertEndpoints.getExpert, ({ context, userId, params }) =>
    getExpertDetail(context, userId, params.id),
  ),
  defineMemberRoute(expertEndpoints.requestExchange, ({ context, userId, body }) =>
    requestExchange(context, { requesterId: userId, expertId: body.expertId }, body.message),
  ),
  defineMemberRoute(expertEndpoints.listExchangeRequests, ({ context, userId, query }) =>
    listExchangeRequests(context, userId, query),
  ),
  defineMemberRoute(expertEndpoints.answerExchangeRequest, ({ context, userId, params, body }) =>
    answerExchangeRequest(context, userId, params.id, body.state),
  ),
  defineMemberRoute(expertEndpoints.withdrawExchangeRequest, ({ context, userId, params }) =>
    withdrawExchangeRequest(context, userId, params.id),
  ),
];
