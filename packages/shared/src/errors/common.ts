import { defineErrors, type ErrorDefinition } from './definition';

export const commonErrors = defineErrors({
  invalid_request: { status: 400, en: 'Check what you entered.', ja: '入力内容を確認してください。' },
  malformed_request: {
    status: 400,
    en: 'The request is malformed or incomplete.',
    ja: 'リクエストの形式が正しくないか、途中で切れています。',
  },
  unauthenticated: { status: 401, en: 'Sign in to continue.', ja: '続けるにはサインインしてください。' },
  forbidden: { status: 403, en: "You don't have permission to do that.", ja: 'この操作を行う権限がありません。' },
  not_found: {
    status: 404,
    en: "That doesn't exist or is no longer available.",
    ja: '見つからないか、すでに利用できなくなっています。',
  },
  request_too_large: { status: 413, en: 'The request is too large.', ja: 'リクエストが大きすぎます。' },
  json_required: {
    status: 415,
    en: 'Send the request body as JSON, with Content-Type: application/json.',
    ja: 'リクエスト本文は Content-Type: application/json を指定し、JSONで送信してください。',
  },
  rate_limited: {
    status: 429,
    en: 'Too many attempts. Slow down and try again shortly.',
    ja: '操作が多すぎます。少し待ってからもう一度お試しください。',
  },
  internal_error: {
    status: 500,
    en: 'Something went wrong on our side. Try again.',
    ja: 'サーバーで問題が発生しました。もう一度お試しください。',
  },
  unavailable: {
    status: 503,
    en: 'Deckle is unavailable just now. Try again shortly.',
    ja: '現在Deckleを利用できません。しばらくしてからお試しください。',
  },
});

export function createFileTooLargeError(maxBytes: number): ErrorDefinition {
  const megabytes = Math.round(maxBytes / 2 ** 20);
  return {
    code: 'file_too_large',
    status: 413,
    en: `The file is too large. The limit is ${megabytes} MB.`,
    ja: `ファイルが大きすぎます。上限は${megabytes} MBです。`,
  };
}
