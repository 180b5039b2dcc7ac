import { EXCHANGE_COOLDOWN_DAYS } from '../contract/experts';
import { defineErrors } from './definition';

export const profileErrors = defineErrors({
  online_card_unavailable: { status: 404, en: 'This card is not available', ja: 'この名刺は表示できません' },
  profile_card_required: { status: 409, en: 'Set up My Card first.', ja: '先にマイ名刺を登録してください。' },
  own_card: { status: 409, en: 'This is your own card.', ja: 'これはあなた自身の名刺です。' },
  scan_not_found: {
    status: 404,
    en: 'The photo of your card has expired. Scan it again, or save without it.',
    ja: '名刺の写真の保存期限が切れました。もう一度スキャンするか、写真なしで保存してください。',
  },
});

export const expertErrors = defineErrors({
  expert_not_found: {
    status: 404,
    en: 'This expert is no longer in the directory.',
    ja: 'この専門家は現在掲載されていません。',
  },
  linking_required: {
    status: 409,
    en: 'To exchange cards, turn on linking and put a verified e-mail address on My Card.',
    ja: '名刺を交換するには、連携をオンにし、確認済みのメールアドレスをマイ名刺に登録してください。',
  },
  exchange_request_not_found: {
    status: 404,
    en: 'This request was withdrawn.',
    ja: 'このリクエストは取り消されています。',
  },
  exchange_request_answered: {
    status: 409,
    en: 'This request has already been answered.',
    ja: 'このリクエストはすでに回答されています。',
  },
  exchange_request_received: {
    status: 409,
    en: 'This member has already asked you. Answer their request instead.',
    ja: 'この方からのリクエストが届いています。そちらに回答してください。',
  },
  exchange_cooldown: {
    status: 409,
    en: `You can ask this expert again ${EXCHANGE_COOLDOWN_DAYS} days after the last answer.`,
    ja: `同じ専門家には、前回の回答から${EXCHANGE_COOLDOWN_DAYS}日後に再びリクエストできます。`,
  },
});
