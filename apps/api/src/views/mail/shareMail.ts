import { FIELD_KEYS, FIELD_LABELS, type CardFields, type Language } from '@deckle/shared';
import type { MailContent } from '../../adapters/mailer';

export function renderShareMail(
  language: Language,
  sender: { displayName: string; email: string },
  fields: CardFields,
): MailContent {
  const { displayName, email } = sender;
  const details = FIELD_KEYS.filter((fieldKey) => fields[fieldKey])
    .map((fieldKey) => `${FIELD_LABELS[language][fieldKey]}: ${fields[fieldKey]}`)
    .join('\n');
  return {
    en: {
      subject: 'A business card was shared with you',
      text: `${displayName} (${email}) sent you this card through Deckle.\n\n${details}\n\nOpen the attachment to save it to your contacts.\n`,
    },
    ja: {
      subject: '名刺が共有されました',
      text: `${displayName}さん（${email}）がDeckleから名刺を共有しました。\n\n${details}\n\n添付ファイルを開くと、連絡先に保存できます。\n`,
    },
  }[language];
}
