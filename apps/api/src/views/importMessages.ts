import { FIELD_LABELS, type FieldKey, type Language, type LocalizedText } from '@deckle/shared';
import type { RowFault } from '../formats/contact';

const FAULT_REASONS: Record<RowFault, LocalizedText> = {
  nameMissing: { en: 'it has neither a name nor a company.', ja: '氏名も会社名もありません。' },
  total: { en: 'it is a total, not a contact.', ja: '連絡先ではなく合計の行です。' },
  unclosedQuote: { en: 'a quotation mark (") is not closed.', ja: '引用符（"）が閉じられていません。' },
  extraCells: {
    en: 'it has more cells than the header. Put a value that contains the separator in quotation marks.',
    ja: '見出しより列が多くなっています。区切り文字を含む値は引用符で囲んでください。',
  },
  tooLong: { en: 'it holds too much text.', ja: '文字数が多すぎます。' },
  headerMissing: {
    en: 'this sheet has no column headed "Name" or "Company".',
    ja: 'このシートには「氏名」または「会社名」の列がありません。',
  },
  truncated: { en: 'this contact is cut off before its end.', ja: '連絡先のデータが途中で切れています。' },
  undecodable: { en: "this contact's text encoding cannot be read.", ja: '連絡先の文字コードを読み取れません。' },
};

export function describeRowFault(fault: RowFault, language: Language): string {
  return { en: 'Not imported: ', ja: '取り込めませんでした。' }[language] + FAULT_REASONS[fault][language];
}

export function describeInvalidFields(fieldKeys: FieldKey[], language: Language): string {
  const labels = fieldKeys.map((fieldKey) => FIELD_LABELS[language][fieldKey]);
  return {
    en: `${labels.join(', ')}: not valid. The card was imported with that text kept on it.`,
    ja: `${labels.join('、')}の形式が正しくないため、その内容はテキストとして残して取り込みました。`,
  }[language];
}
