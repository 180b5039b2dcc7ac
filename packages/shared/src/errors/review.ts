import { defineErrors } from './definition';

export const reviewErrors = defineErrors({
  task_not_found: {
    status: 404,
    en: 'This task was withdrawn or has gone to another operator.',
    ja: 'このタスクは取り消されたか、ほかのオペレーターに割り当てられました。',
  },
  answer_empty: { status: 400, en: 'Type the text in the image.', ja: '画像の文字を入力してください。' },
  answer_not_number: {
    status: 400,
    en: 'Type the number with digits, spaces and + - ( ) only.',
    ja: '番号は算用数字、スペース、+ - ( ) のみで入力してください。',
  },
  answer_not_email: {
    status: 400,
    en: "That can't be part of an e-mail address. Check for commas, colons and brackets.",
    ja: 'メールアドレスに使えない文字があります。カンマ、コロン、かっこなどを確認してください。',
  },
  answer_not_website: {
    status: 400,
    en: 'A web address has no quotation marks or angle brackets.',
    ja: 'URLに引用符や山かっこは使えません。',
  },
  answer_incomplete: {
    status: 400,
    en: "That isn't a complete value for this field. Check the text and the field.",
    ja: 'この項目の値として正しくありません。入力内容と項目を確認してください。',
  },
});
