import type { Language, LocalizedText } from './language';

const VALIDATION_MESSAGES = {
  required: () => ({ en: 'Fill in this field.', ja: '入力してください。' }),
  tooLong: (limit) => ({ en: `Use at most ${limit} characters.`, ja: `${limit}文字以内で入力してください。` }),
  tooShort: (limit) => ({ en: `Use at least ${limit} characters.`, ja: `${limit}文字以上で入力してください。` }),
  email: () => ({
    en: 'Enter an e-mail address such as name@example.com.',
    ja: 'name@example.com の形式でメールアドレスを入力してください。',
  }),
  phone: () => ({
    en: 'Use only digits, spaces and + - ( ).',
    ja: '数字、スペース、+ - ( ) のみで入力してください。',
  }),
  website: () => ({
    en: 'Enter a web address that starts with http:// or https://.',
    ja: 'http:// または https:// で始まるURLを入力してください。',
  }),
  nameOrCompany: () => ({ en: 'Enter a name or a company.', ja: '氏名または会社名を入力してください。' }),
  verificationCode: () => ({ en: 'Enter the six-digit code.', ja: '6桁のコードを入力してください。' }),
  bookId: () => ({ en: 'Expected a book ID or "personal".', ja: '名刺帳のIDまたは "personal" を指定してください。' }),
  imageSides: () => ({
    en: 'Expected ["front"] or ["front", "back"].',
    ja: '["front"] または ["front", "back"] を指定してください。',
  }),
  outline: () => ({
    en: 'Expected eight comma-separated numbers: the corners of a convex outline, clockwise.',
    ja: '凸四角形の頂点の座標8個を、時計回りにカンマ区切りで指定してください。',
  }),
  singleFile: () => ({
    en: 'Send exactly one file, in the multipart field of this name.',
    ja: 'この名前のマルチパート項目で、ファイルを1つだけ送信してください。',
  }),
} satisfies Record<string, (limit: string) => LocalizedText>;

export type ValidationMessageKey = keyof typeof VALIDATION_MESSAGES;

/** Returns the language-neutral zod issue message that `translateIssueMessage` resolves. */
export function encodeIssueMessage(key: ValidationMessageKey, limit?: number): string {
  return limit === undefined ? key : `${key}:${limit}`;
}

/** Translates the output of `encodeIssueMessage`. Any other message is returned unchanged. */
export function translateIssueMessage(message: string, language: Language): string {
  const [key = '', limit = ''] = message.split(':');
  if (!Object.hasOwn(VALIDATION_MESSAGES, key)) return message;
  return VALIDATION_MESSAGES[key as ValidationMessageKey](limit)[language];
}
