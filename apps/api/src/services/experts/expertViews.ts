import type { ExchangeRequest, Expert, ExpertProfile, MemberIntroduction } from '@deckle/shared';
import type { StoredExchangeRequest } from '../../models/exchangeRequests';
import type { StoredProfile } from '../../models/profileCards';

export function createIntroduction({ userId, fields }: StoredProfile): MemberIntroduction {
  const { fullName, company = null, title = null } = fields;
  return { userId, name: fullName ?? company ?? '', title, company: fullName ? company : null };
}

export function createExpertView(profile: StoredProfile, { fields, skills, bio }: ExpertProfile): Expert {
  return { ...createIntroduction(profile), fields, skills, bio };
}

/** Returns `request` as the party other than `counterpart` sees it. */
export function createRequestView(request: StoredExchangeRequest, counterpart: StoredProfile): ExchangeRequest {
  const { id, state, message, requesterId, createdAt } = request;
  const direction = counterpart.userId === requesterId ? 'received' : 'sent';
  return { id, direction, state, member: createIntroduction(counterpart), message, createdAt: createdAt.toISOString() };
}
