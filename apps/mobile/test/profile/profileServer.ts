import { applyFieldChanges, profileEndpoints, type ProfileCard } from '@deckle/shared';
import { setUpMember } from '../screens/steps';

export const CARD_URL = 'https://deckle.test/c/Ab3dEf7hJk';

export const ISSUED_PROFILE = {
  fields: { fullName: 'Sarah Miller', title: 'Buyer', email: 'sarah@kite.example' },
  slug: 'Ab3dEf7hJk',
  url: CARD_URL,
  isEmailVerified: true,
};

/** Signs a member in, and adds the routes of their profile card to the in-memory server. */
export async function setUpProfile(overrides: Partial<ProfileCard> = {}) {
  const member = await setUpMember({ displayName: 'Sarah Miller', email: 'sarah@kite.example' });
  const profile: ProfileCard = {
    fields: {},
    slug: null,
    url: null,
    photo: null,
    isPublic: true,
    allowLinking: false,
    isEmailVerified: false,
    hasSeenSetup: true,
    ...overrides,
  };
  member.server.route(profileEndpoints.getProfileCard, () => profile);
  member.server.route(profileEndpoints.updateProfileCard, ({ body: { fields, ...settings } }) =>
    Object.assign(
      profile,
      settings,
      fields && { ...ISSUED_PROFILE, fields: applyFieldChanges(profile.fields, fields) },
    ),
  );
  const listBodies = (endpoint) => member.server.getRequests(endpoint).map(({ body }) => body);
  return { ...member, profile, listBodies };
}
