import { MAX_IMAGE_PIXELS } from '../limits';
import { defineErrors } from './definition';

const MAX_MEGAPIXELS = MAX_IMAGE_PIXELS / 1e6;

export const cardErrors = defineErrors({
  card_not_found: {
    status: 404,
    en: 'This card was deleted or is no longer shared with you.',
    ja: 'この名刺は削除されたか、共有が解除されています。',
  },
  card_contributor_only: {
    status: 403,
    en: "Only the person who added this card, or the book's admin, can do that.",
    ja: 'この操作は、名刺を追加した人か名刺帳の管理者だけが行えます。',
  },
  memo_not_found: { status: 404, en: 'This memo was deleted.', ja: 'このメモは削除されています。' },
  memo_author_only: {
    status: 403,
    en: "Only the memo's author can change it.",
    ja: 'メモを変更できるのは作成者だけです。',
  },
  id_conflict: { status: 409, en: 'This ID is already in use.', ja: 'このIDはすでに使われています。' },
  unsupported_image: {
    status: 415,
    en: 'This file is not a JPEG, PNG, WebP or HEIC image.',
    ja: 'このファイルはJPEG、PNG、WebP、HEICのいずれの画像でもありません。',
  },
  corrupt_image: {
    status: 422,
    en: 'This image is truncated or damaged. Take the photo again.',
    ja: '画像が途中で切れているか、壊れています。もう一度撮影してください。',
  },
  too_many_pixels: {
    status: 413,
    en: `This image is too large: it has more than ${MAX_MEGAPIXELS} megapixels.`,
    ja: `画像が大きすぎます。上限は${MAX_MEGAPIXELS}メガピクセルです。`,
  },
  unexpected_image: {
    status: 409,
    en: 'This card is not waiting for that photo. Scan it as a new card.',
    ja: 'この名刺にはその写真を追加できません。新しい名刺としてスキャンしてください。',
  },
  photo_missing: {
    status: 409,
    en: 'The photo never arrived. Scan the card again.',
    ja: '写真が届いていません。もう一度スキャンしてください。',
  },
  card_not_final: {
    status: 409,
    en: 'Wait until the card has been digitised.',
    ja: 'データ化が終わるまでお待ちください。',
  },
  merge_target_invalid: {
    status: 400,
    en: 'Choose another card of the same book.',
    ja: '同じ名刺帳にある別の名刺を選んでください。',
  },
});
