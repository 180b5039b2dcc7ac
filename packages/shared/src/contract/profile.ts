import { z } from 'zod';
import { cardSchema } from '../cards/card';
import { cardFieldsSchema, fieldChangesSchema, fieldKeySchema } from '../cards/fields';
import { MAX_IMAGE_BYTES } from '../limits';
import { VCARD_MEDIA_TYPE } from '../vcard';
import { idParamsSchema, idSchema, type Endpoint } from './endpoint';

const IMAGE_UPLOAD = { fieldName: 'image', maxBytes: MAX_IMAGE_BYTES };

const profilePhotoSchema = z.object({
  path: z.string().describe('A media path.'),
  kind: z.enum(['portrait', 'card']).describe('A square picture, or the scanned paper card.'),
});
export type ProfilePhoto = z.output<typeof profilePhotoSchema>;

const profileSettingsSchema = z.object({
  isPublic: z.boolean(),
  allowLinking: z.boolean(),
  hasSeenSetup: z.boolean().describe('The app has offered to set up My Card.'),
});
export type ProfileSettings = z.output<typeof profileSettingsSchema>;

const profileCardSchema = profileSettingsSchema.extend({
  fields: cardFieldsSchema,
  slug: z.string().nullable().describe('Null until `fields` are saved for the first time.'),
  url: z.string().nullable(),
  photo: profilePhotoSchema.nullable(),
  isEmailVerified: z.boolean().describe('The member has verified `fields.email`, which linking requires.'),
});
export type ProfileCard = z.output<typeof profileCardSchema>;

const profileUpdateSchema = profileSettingsSchema.partial().extend({
  fields: fieldChangesSchema.optional().describe('Changed fields only; null or an empty string clears one.'),
  photoScanId: idSchema.optional().describe('A finished scan whose card image becomes the photo.'),
});
export type ProfileUpdate = z.output<typeof profileUpdateSchema>;

const profileScanSchema = z.object({
  id: idSchema,
  status: z.enum(['processing', 'ready', 'failed']),
  fields: cardFieldsSchema,
  reviewFields: z.array(fieldKeySchema).describe('The fields that the member should check.'),
  imagePath: z.string().describe('The media path of the photo or, once it is read, of the rectified card.'),
});
export type ProfileScan = z.output<typeof profileScanSchema>;

const onlineCardSchema = z.object({
  fields: cardFieldsSchema,
  photo: profilePhotoSchema.pick({ kind: true }).extend({ url: z.string() }).nullable(),
});
export type OnlineCard = z.output<typeof onlineCardSchema>;

/** Any text is accepted, so that a malformed slug gets the same answer as an unknown one. */
const slugParamsSchema = z.object({ slug: z.string() });

export const profileEndpoints = {
  getProfileCard: {
    method: 'get',
    path: '/profile-card',
    summary: "Get the caller's own card",
    access: 'member',
    response: profileCardSchema,
  },
  updateProfileCard: {
    method: 'put',
    path: '/profile-card',
    summary: "Change the given properties of the caller's own card; the first `fields` issue the online card",
    access: 'member',
    body: profileUpdateSchema,
    response: profileCardSchema,
  },
  replaceSlug: {
    method: 'post',
    path: '/profile-card/slug',
    summary: "Replace the online card's link; the old one stops working",
    access: 'member',
    response: profileCardSchema,
  },
  uploadPhoto: {
    method: 'put',
    path: '/profile-card/photo',
    summary: 'Set the portrait of the online card',
    access: 'member',
    upload: IMAGE_UPLOAD,
    response: profileCardSchema,
  },
  deletePhoto: {
    method: 'delete',
    path: '/profile-card/photo',
    summary: 'Remove the photo of the online card',
    access: 'member',
    response: profileCardSchema,
  },
  createScan: {
    method: 'post',
    path: '/profile-card/scans',
    summary: "Read the caller's own paper card; no card is created and no operator sees it",
    access: 'member',
    upload: IMAGE_UPLOAD,
    response: profileScanSchema,
    status: 202,
  },
  getScan: {
    method: 'get',
    path: '/profile-card/scans/:id',
    summary: 'Get the state and result of a scan, for a day after the upload',
    access: 'member',
    params: idParamsSchema,
    response: profileScanSchema,
  },
  createBackground: {
    method: 'post',
    path: '/profile-card/background',
    summary: 'Render the 1920x1080 PNG for video meetings, and get its short-lived URL',
    access: 'member',
    response: z.object({ url: z.string() }),
    status: 201,
  },
} as const satisfies Record<string, Endpoint>;

export const onlineCardEndpoints = {
  getOnlineCardPage: {
    method: 'get',
    path: '/c/:slug',
    summary: 'Open an online card',
    access: 'public',
    params: slugParamsSchema,
    contentType: 'text/html',
  },
  getOnlineCardVCard: {
    method: 'get',
    path: '/c/:slug/contact.vcf',
    summary: 'Download an online card as vCard 3.0',
    access: 'public',
    params: slugParamsSchema,
    contentType: VCARD_MEDIA_TYPE,
  },
  getOnlineCardPhoto: {
    method: 'get',
    path: '/c/:slug/photo.jpg',
    summary: 'Download the photo of an online card',
    access: 'public',
    params: slugParamsSchema,
    contentType: 'image/jpeg',
  },
  getOnlineCard: {
    method: 'get',
    path: '/online-cards/:slug',
    summary: 'Get an online card as JSON',
    access: 'member',
    params: slugParamsSchema,
    response: onlineCardSchema,
  },
  saveOnlineCard: {
    method: 'post',
    path: '/online-cards/:slug/save',
    summary: "Save an online card to the caller's personal book; repeating it returns the same card",
    access: 'member',
    params: slugParamsSchema,
    response: cardSchema,
    status: 201,
  },
} as const satisfies Record<string, Endpoint>;
