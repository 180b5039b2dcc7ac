import type { Language } from '@deckle/shared';
import type { MailContent } from '../../adapters/mailer';

export function renderVerificationMail(language: Language, code: string): MailContent {
  return {
    en: {
      subject: 'Your Deckle verification code',
      text: `Enter this code in Deckle to verify your e-mail address:\n\n${code}\n\nIt works for one hour. Don't share it. If you didn't ask for it, ignore this message.\n`,
    },
    ja: {
      subject: 'Deckleの確認コード',
      text: `メールアドレスを確認するには、Deckleで次のコードを入力してください。\n\n${code}\n\n有効期限は1時間です。他の人には教えないでください。お心当たりがない場合は、このメールを破棄してください。\n`,
    },
  }[language];
}

export function renderPasswordResetMail(language: Language, code: string): MailContent {
  const groupedCode = code.replace(/.{4}(?=.)/g, '$&-');
  return {
    en: {
      subject: 'Reset your Deckle password',
      text: `Enter this code in Deckle to choose a new password:\n\n${groupedCode}\n\nIt works once, for one hour. If you didn't ask for it, ignore this message: your password stays the same.\n`,
    },
    ja: {
      subject: 'Deckleのパスワード再設定',
      text: `新しいパスワードを設定するには、Deckleで次のコードを入力してください。\n\n${groupedCode}\n\n有効期限は1時間で、1回だけ使えます。お心当たりがない場合は、このメールを破棄してください。パスワードは変更されません。\n`,
    },
  }[language];
}
