import { defineErrors } from './definition';

export const bookErrors = defineErrors({
  book_forbidden: { status: 403, en: 'You are not a member of this book.', ja: 'この名刺帳のメンバーではありません。' },
  book_admin_only: {
    status: 403,
    en: "Only the book's admin can do that.",
    ja: 'この操作は名刺帳の管理者だけが行えます。',
  },
  organisation_required: { status: 403, en: 'Join your organisation first.', ja: '先に組織に参加してください。' },
  different_organisation: {
    status: 400,
    en: 'Only members of your organisation can be added.',
    ja: '追加できるのは同じ組織のメンバーだけです。',
  },
  email_not_verified: {
    status: 403,
    en: 'Verify your e-mail address first.',
    ja: '先にメールアドレスを確認してください。',
  },
  free_mail_domain: {
    status: 400,
    en: 'A free-mail or internet provider address cannot form an organisation. Verify a work address.',
    ja: 'フリーメールやプロバイダーのアドレスでは組織を作成できません。勤務先のアドレスを確認してください。',
  },
  organisation_requires_email: {
    status: 409,
    en: 'Your organisation membership depends on the current address. Leave the organisation first.',
    ja: '現在のアドレスで組織に参加しています。先に組織から退出してください。',
  },
});
