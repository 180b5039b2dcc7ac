import { defineErrors } from './definition';

export const accountErrors = defineErrors({
  invalid_credentials: {
    status: 401,
    en: 'The e-mail address or password is wrong.',
    ja: 'メールアドレスまたはパスワードが正しくありません。',
  },
  invalid_staff_credentials: {
    status: 401,
    en: 'The e-mail address, password or code is wrong.',
    ja: 'メールアドレス、パスワード、またはコードが正しくありません。',
  },
  wrong_password: { status: 403, en: 'The password is wrong.', ja: 'パスワードが正しくありません。' },
  email_taken: {
    status: 409,
    en: 'This address already belongs to an account. Sign in to it, or use another address.',
    ja: 'このメールアドレスはすでに使われています。サインインするか、別のアドレスをお使いください。',
  },
  email_already_verified: {
    status: 409,
    en: 'You have already verified this address.',
    ja: 'このメールアドレスはすでに確認済みです。',
  },
  invalid_code: {
    status: 400,
    en: 'The code is wrong or has expired. Check it, or ask for a new one.',
    ja: 'コードが正しくないか、有効期限が切れています。確認するか、再送してください。',
  },
});
