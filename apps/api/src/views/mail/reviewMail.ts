import type { Language } from '@deckle/shared';
import type { MailContent } from '../../adapters/mailer';

/** Mail is not encrypted end to end, so the notice gives a count and nothing of the cards. */
export function renderCardsReadyMail(language: Language, cardCount: number, appUrl: string): MailContent {
  const isSingle = cardCount === 1;
  return {
    en: {
      subject: isSingle ? 'Your card is ready' : `Your ${cardCount} cards are ready`,
      text: `We've finished checking ${isSingle ? 'a card' : `${cardCount} cards`} that you scanned. Anything we couldn't confirm is marked for you to look at.\n\n${appUrl}\n\nYou can turn these messages off in Settings.\n`,
    },
    ja: {
      subject: `名刺${cardCount}枚のデータ化が完了しました`,
      text: `スキャンした名刺${cardCount}枚の確認が終わりました。確定できなかった項目には印が付いていますので、アプリでご確認ください。\n\n${appUrl}\n\nこのお知らせは「設定」で停止できます。\n`,
    },
  }[language];
}
