import type { Language } from '@deckle/shared';
import type { MailContent } from '../../adapters/mailer';
import { truncateText } from '../../lib/truncateText';

const MAX_NAME_LENGTH = 60;

const OPT_OUT_NOTES = {
  en: 'You can turn these messages off in Settings.',
  ja: 'このお知らせは「設定」で停止できます。',
};

export function renderExchangeRequestMail(language: Language, memberName: string, publicUrl: string): MailContent {
  const name = truncateText(memberName, MAX_NAME_LENGTH);
  const ending = `\n\n${publicUrl}/app/experts/requests\n\n${OPT_OUT_NOTES[language]}\n`;
  return {
    en: {
      subject: 'You have a card exchange request',
      text: `${name} found you in Deckle's experts directory and would like to exchange cards. They get your contact details only if you accept.${ending}`,
    },
    ja: {
      subject: '名刺交換のリクエストが届いています',
      text: `Deckleの専門家一覧を見た${name}さんから、名刺交換のリクエストが届きました。承認するまで、あなたの連絡先が相手に伝わることはありません。${ending}`,
    },
  }[language];
}

export function renderExchangeAcceptedMail(language: Language, memberName: string, publicUrl: string): MailContent {
  const name = truncateText(memberName, MAX_NAME_LENGTH);
  const ending = `\n\n${publicUrl}/app/cards\n\n${OPT_OUT_NOTES[language]}\n`;
  return {
    en: {
      subject: 'Your card exchange request was accepted',
      text: `${name} accepted your request. Their card is now in your personal card book.${ending}`,
    },
    ja: {
      subject: '名刺交換のリクエストが承認されました',
      text: `${name}さんがリクエストを承認しました。名刺は個人の名刺帳に追加されています。${ending}`,
    },
  }[language];
}
