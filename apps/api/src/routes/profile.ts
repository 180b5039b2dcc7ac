import { profileEndpoints } from '@deckle/shared';
import { createMeetingBackground } from '../services/profiles/meetingBackgrounds';
import {
  createProfileView,
  deleteProfilePhoto,
  getProfileCard,
  replaceSlug,
  updateProfile,
  uploadPortrait,
} from '../services/profiles/profileCards';
import { createProfileScan, getProfileScan } from '../services/profiles/profileScans';
import { expertRoutes } from './experts';
import { onlineCardRoutes } from './onlineCards';
import { defineMemberRoute } from './route';

export const profileRoutes = [
  defineMemberRoute(profileEndpoints.getProfileCard, ({ context, userId }) => getProfileCard(context, userId)),
  defineMemberRoute(profileEndpoints.updateProfileCard, async ({ context, userId, body }) =>
    createProfileView(context, await updateProfile(context, userId, body)),
  ),
  defineMemberRoute(profileEndpoints.replaceSlug, async ({ context, userId }) =>
    createProfileView(context, await replaceSlug(context, userId)),
  ),
  defineMemberRoute(profileEndpoints.uploadPhoto, async ({ context, userId, file }) =>
    createProfileView(context, await uploadPortrait(context, userId, file.bytes)),
  ),
  defineMemberRoute(profileEndpoints.deletePhoto, async ({ context, userId }) =>
    createProfileView(context, await deleteProfilePhoto(context, userId)),
  ),
  defineMemberRoute(profileEndpoints.createScan, ({ context, userId, file }) =>
    createProfileScan(context, userId, file.bytes),
  ),
  defineMemberRoute(profileEndpoints.getScan, ({ context, userId, params }) =>
    getProfileScan(context, userId, params.id),
  ),
  defineMemberRoute(profileEndpoints.createBackground, async ({ context, userId }) => ({
    url: await createMeetingBackground(context, userId),
  })),
  ...onlineCardRoutes,
  ...expertRoutes,
];
