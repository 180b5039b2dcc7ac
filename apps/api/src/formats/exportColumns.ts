import { PRIMARY_FIELD_KEYS, type CardFields, type FieldKey, type Language, type LocalizedText } from '@deckle/shared';

/** What an export says about one card. */
export interface ExportRecord {
  id: string;
  fields: CardFields;
  unassignedText: string[];
  bookName: string;
  /** Oldest first. */
  memos: { text: string }[];
  createdAt: Date;
}

export type CellValue = string | number | Date;

export interface ExportColumn {
  header: string;
  getValue(record: ExportRecord): CellValue | undefined;
}

/** Import recognises these through headerVocabulary.json. */
const HEADERS = {
  fullName: { en: 'Full name', ja: '氏名' },
  company: { en: 'Company', ja: '会社名' },
  department: { en: 'Department', ja: '部署' },
  title: { en: 'Title', ja: '役職' },
  phone: { en: 'Phone', ja: '電話番号' },
  mobile: { en: 'Mobile', ja: '携帯電話' },
  email: { en: 'E-mail', ja: 'メールアドレス' },
  address: { en: 'Address', ja: '住所' },
  website: { en: 'Website', ja: 'Webサイト' },
  book: { en: 'Book', ja: '名刺帳' },
  memoCount: { en: 'Memo count', ja: 'メモ件数' },
  createdAt: { en: 'Created at (UTC)', ja: '登録日時 (UTC)' },
  fax: { en: 'Fax', ja: 'FAX' },
  nameReading: { en: 'Name reading', ja: '氏名フリガナ' },
  companyReading: { en: 'Company reading', ja: '会社名フリガナ' },
  unassignedText: { en: 'Unassigned text', ja: 'その他の記載' },
  memoText: { en: 'Memo text', ja: 'メモ' },
} satisfies Record<string, LocalizedText>;

export function getHeader(key: keyof typeof HEADERS, language: Language): string {
  return HEADERS[key][language];
}

export function joinMemos({ memos }: Pick<ExportRecord, 'memos'>): string {
  return memos.map(({ text }) => text).join('\n\n');
}

/** Returns the columns of the XLSX and CSV exports. */
export function listExportColumns(language: Language): ExportColumn[] {
  const createFieldColumn = (fieldKey: FieldKey): ExportColumn => ({
    header: getHeader(fieldKey, language),
    getValue: ({ fields }) => fields[fieldKey],
  });
  return [
    ...PRIMARY_FIELD_KEYS.map(createFieldColumn),
    { header: getHeader('book', language), getValue: ({ bookName }) => bookName },
    { header: getHeader('memoCount', language), getValue: ({ memos }) => memos.length },
    { header: getHeader('createdAt', language), getValue: ({ createdAt }) => createdAt },
    ...(['fax', 'nameReading', 'companyReading'] as const).map(createFieldColumn),
    { header: getHeader('unassignedText', language), getValue: ({ unassignedText }) => unassignedText.join('\n') },
    { header: getHeader('memoText', language), getValue: joinMemos },
  ];
}
