import { FIELD_KEYS, type CardSnapshot, type FieldKey } from '@deckle/shared';
import { i18n } from '../i18n';

/** Returns the name, else the company, else a label for a card that has no text yet. */
export function getCardTitle({ fields, status }: CardSnapshot): string {
  return fields.fullName ?? fields.company ?? i18n.t(status === 'failed' ? 'cards:unreadable' : 'cards:untitled');
}

/** Returns the fields that operators are checking or that the owner should check. */
export function getDoubtfulFieldKeys({ fieldStates }: CardSnapshot): FieldKey[] {
  return FIELD_KEYS.filter((fieldKey) => (fieldStates[fieldKey]?.verification ?? 'verified') !== 'verified');
}

export interface CardImageEntry {
  path: string;
  label: string;
  /** A smaller version, which is cached for offline use. */
  previewPath?: string | null;
  /** The photo as taken, where a rectified version exists. */
  isOriginal?: boolean;
}

export function listCardImages(card: CardSnapshot): CardImageEntry[] {
  const t = i18n.getFixedT(null, 'cardDetail', 'images');
  return [
    { path: card.frontRectifiedPath ?? card.frontImagePath, label: t('front'), previewPath: card.thumbnailPath },
    { path: card.backRectifiedPath ?? card.backImagePath, label: t('back') },
    ...card.mergedImagePaths.map((path, index) => ({ path, label: t('merged', { number: index + 1 }) })),
    { path: card.frontRectifiedPath && card.frontImagePath, label: t('original'), isOriginal: true },
    { path: card.backRectifiedPath && card.backImagePath, label: t('originalBack'), isOriginal: true },
  ].flatMap(({ path, ...entry }) => (path ? [{ path, ...entry }] : []));
}
