import { MAX_IMPORT_ROWS } from '../contract/exchange';
import { defineErrors, type ErrorDefinition } from './definition';

const ROW_LIMIT_TEXT = MAX_IMPORT_ROWS.toLocaleString('en');

export const exchangeErrors = defineErrors({
  unknown_encoding: {
    status: 400,
    en: 'That text encoding is not supported.',
    ja: 'この文字コードには対応していません。',
  },
  import_empty: { status: 400, en: 'This file is empty.', ja: 'ファイルが空です。' },
  import_unsupported_format: {
    status: 415,
    en: 'This is not a vCard, CSV or XLSX file. Save it in one of those formats, without a password.',
    ja: 'vCard、CSV、XLSXのいずれのファイルでもありません。パスワードを付けずに、いずれかの形式で保存し直してください。',
  },
  import_corrupt_workbook: {
    status: 400,
    en: 'This file is damaged or is not an Excel workbook. Save it again as XLSX or CSV.',
    ja: 'ファイルが壊れているか、Excelブックではありません。XLSXまたはCSVで保存し直してください。',
  },
  import_header_missing: {
    status: 400,
    en: 'No header row was found. The file needs a column headed "Name" or "Company".',
    ja: '見出し行が見つかりません。「氏名」または「会社名」の列が必要です。',
  },
  import_too_many_rows: {
    status: 413,
    en: `This file has more than ${ROW_LIMIT_TEXT} rows. Split it into smaller files.`,
    ja: `ファイルが${ROW_LIMIT_TEXT}行を超えています。複数のファイルに分けてください。`,
  },
  import_workbook_too_large: {
    status: 413,
    en: 'This workbook is too large once unpacked. Split it, or save it as CSV.',
    ja: '展開後のブックが大きすぎます。分割するか、CSVで保存してください。',
  },
  export_not_found: {
    status: 404,
    en: 'This export is no longer available. Export again.',
    ja: 'このエクスポートは利用できなくなりました。もう一度エクスポートしてください。',
  },
  card_incomplete: {
    status: 409,
    en: 'This card needs a name or a company first.',
    ja: '先に氏名または会社名を入力してください。',
  },
  carddav_not_connected: {
    status: 409,
    en: 'Connect an online contacts account first.',
    ja: '先にオンライン連絡先のアカウントを接続してください。',
  },
  carddav_address_refused: {
    status: 400,
    en: 'The server must have a public address that starts with https://.',
    ja: 'https:// で始まる、インターネットに公開されたサーバーを指定してください。',
  },
  carddav_credentials_rejected: {
    status: 400,
    en: 'The contacts server refused the user name or password. Most providers need an app password.',
    ja: '連絡先サーバーでユーザー名またはパスワードが拒否されました。多くのサービスではアプリ用パスワードが必要です。',
  },
  carddav_address_book_missing: {
    status: 400,
    en: 'No address book was found there. Check the server address, and that the account has an address book.',
    ja: 'アドレス帳が見つかりません。サーバーのアドレスと、アカウントにアドレス帳があることを確認してください。',
  },
  carddav_unreachable: {
    status: 424,
    en: "The contacts server didn't answer. Check its address, or try again later.",
    ja: '連絡先サーバーから応答がありません。アドレスを確認するか、しばらくしてからお試しください。',
  },
  carddav_save_rejected: {
    status: 424,
    en: "The contacts server didn't accept the contact. Check that the address book can be changed and isn't full.",
    ja: '連絡先サーバーに保存できませんでした。アドレス帳が変更可能で、空き容量があることを確認してください。',
  },
});

/** The code after which the app offers other encodings. */
export const DECODING_FAILED_CODE = 'import_decoding_failed';

export function createDecodingError(encoding: string): ErrorDefinition {
  const name = encoding.toUpperCase();
  return {
    code: DECODING_FAILED_CODE,
    status: 400,
    en: `This file's text encoding is not ${name}. Choose the encoding that it was saved in.`,
    ja: `ファイルの文字コードが${name}ではありません。保存したときの文字コードを選んでください。`,
  };
}
