import type { LocalizedText } from '@deckle/shared';

export const MESSAGES = {
  saveContact: { en: 'Save contact', ja: '連絡先に保存' },
  saveToBook: { en: 'Save to my card book', ja: '自分の名刺帳に保存' },
  openInApp: { en: 'Have an account? Open in Deckle', ja: 'アカウントをお持ちの方はDeckleで開く' },
  portrait: { en: 'Portrait', ja: 'プロフィール写真' },
  scan: { en: 'The paper card', ja: '名刺の画像' },
  description: { en: 'Online business card', ja: 'オンライン名刺' },
  footer: { en: 'Online card by Deckle', ja: 'Deckleのオンライン名刺' },
  unavailableHint: {
    en: 'Check the link, or ask the person who sent it for a new one.',
    ja: 'リンクをご確認いただくか、送り主に新しいリンクをお問い合わせください。',
  },
} satisfies Record<string, LocalizedText>;
