import { CONTACT_FIELD_KEYS, type CardFields } from '@deckle/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Section } from '..';

export function ContactSection({ fields }: { fields: CardFields }): ReactNode {
  const { t } = useTranslation();
  const rows = CONTACT_FIELD_KEYS.flatMap((fieldKey) => {
    const value = fields[fieldKey];
    return value ? <ListRow key={fieldKey} title={value} subtitle={t(`fields.${fieldKey}`)} /> : [];
  });
  return rows.length > 0 && <Section>{rows}</Section>;
}
