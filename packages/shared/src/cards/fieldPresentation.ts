import type { Language } from '../language';
import { isValidFieldValue, type FieldKey } from './fields';

export const FIELD_LABELS: Record<Language, Record<FieldKey, string>> = {
  en: {
    fullName: 'Name',
    company: 'Company',
    department: 'Department',
    title: 'Job title',
    phone: 'Phone',
    mobile: 'Mobile',
    email: 'E-mail',
    address: 'Address',
    website: 'Website',
    fax: 'Fax',
    nameReading: 'Name reading',
    companyReading: 'Company reading',
  },
  ja: {
    fullName: '氏名',
    company: '会社名',
    department: '部署',
    title: '役職',
    phone: '電話',
    mobile: '携帯電話',
    email: 'メールアドレス',
    address: '住所',
    website: 'ウェブサイト',
    fax: 'FAX',
    nameReading: '氏名のふりがな',
    companyReading: '会社名のふりがな',
  },
};

/** The fields by which a person can be reached, in display order. */
export const CONTACT_FIELD_KEYS = ['email', 'mobile', 'phone', 'fax', 'website', 'address'] as const;

/** Returns the URL that calls, mails or opens `value`, or undefined for a value that can only be copied. */
export function getFieldUrl(fieldKey: FieldKey, value: string): string | undefined {
  if (!isValidFieldValue(fieldKey, value)) return undefined;
  switch (fieldKey) {
    case 'phone':
    case 'mobile':
      // The "(0)" after a country code is a trunk prefix, which an international call omits.
      return `tel:${value.replace(/(\+[\d)]+[ -]*)\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
    case 'email':
      return `mailto:${value.split('@').map(encodeURIComponent).join('@')}`;
    case 'website':
      return value;
    default:
      return undefined;
  }
}
