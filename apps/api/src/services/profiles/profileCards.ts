import {
  applyFieldChanges,
  hasNameOrCompany,
  profileErrors,
  type FieldChanges,
  type ProfileCard,
  type ProfilePhoto,
  type ProfileUpdate,
} from '@deckle/shared';
import type { Store } from '../../db/store';
import { ApiError, createFieldError } from '../../lib/apiError';
import { generateCode } from '../../lib/tokens';
import { getProfile, type StoredProfile } from '../../models/profileCards';
import type { ServiceContext } from '../context';
import { readMedia } from '../media';
import { decodeProfileUpload, stageProfilePhoto } from './profileImages';
import { getProfileScan } from './profileScans';
import { changeProfile, findVerifiedProfileAddress } from './profileWrites';

/** Letters and digits without 0, 1, I, O and l. Ten of them hold 58 bits. */
const SLUG_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZabcdefghijkmnopqrstuvwxyz';
const SLUG_LENGTH = 10;

function generateSlug(): string {
  return generateCode(SLUG_ALPHABET, SLUG_LENGTH);
}

export function getOnlineCardUrl({ publicUrl }: ServiceContext, slug: string): string {
  return `${publicUrl}/c/${slug}`;
}

export async function createProfileView(context: ServiceContext, profile: StoredProfile): Promise<ProfileCard> {
  const { fields, slug, photo, isPublic, allowLinking, hasSeenSetup } = profile;
  const isEmailVerified = (await findVerifiedProfileAddress(context, profile)) !== null;
  const url = slug && getOnlineCardUrl(context, slug);
  return { fields, slug, url, isPublic, allowLinking, photo, isEmailVerified, hasSeenSetup };
}

export async function getProfileCard(context: ServiceContext, userId: string): Promise<ProfileCard> {
  return createProfileView(context, await getProfile(context, userId));
}

/** Throws a 409 unless the member has saved My Card. */
export async function getIssuedProfile(store: Store, userId: string): Promise<StoredProfile & { slug: string }> {
  const profile = await getProfile(store, userId);
  if (!profile.slug) throw new ApiError(profileErrors.profile_card_required);
  return { ...profile, slug: profile.slug };
}

function editFields(profile: StoredProfile, changes: FieldChanges): Partial<StoredProfile> {
  const fields = applyFieldChanges(profile.fields, changes);
  if (!hasNameOrCompany(fields)) throw createFieldError('fullName', 'nameOrCompany');
  return { fields, slug: profile.slug ?? generateSlug(), hasSeenSetup: true };
}

async function stageScanPhoto(context: ServiceContext, userId: string, scanId: string): Promise<ProfilePhoto> {
  const { status, imagePath } = await getProfileScan(context, userId, scanId);
  if (status !== 'ready') throw new ApiError(profileErrors.scan_not_found);
  return stageProfilePhoto(context, userId, 'card', await readMedia(context, imagePath));
}

export async function updateProfile(
  context: ServiceContext,
  userId: string,
  { fields, photoScanId, ...settings }: ProfileUpdate,
): Promise<StoredProfile> {
  const photo = photoScanId ? await stageScanPhoto(context, userId, photoScanId) : undefined;
  return changeProfile(context, userId, (profile) => ({
    ...settings,
    ...(fields && editFields(profile, fields)),
    photo: photo ?? profile.photo,
  }));
}

export async function replaceSlug(context: ServiceContext, userId: string): Promise<StoredProfile> {
  await getIssuedProfile(context, userId);
  return changeProfile(context, userId, () => ({ slug: generateSlug() }));
}

export async function uploadPortrait(context: ServiceContext, userId: string, bytes: Buffer): Promise<StoredProfile> {
  const photo = await stageProfilePhoto(context, userId, 'portrait', await decodeProfileUpload(context, userId, bytes));
  return changeProfile(context, userId, () => ({ photo }));
}

export function deleteProfilePhoto(context: ServiceContext, userId: string): Promise<StoredProfile> {
  return changeProfile(context, userId, () => ({ photo: null }));
}
