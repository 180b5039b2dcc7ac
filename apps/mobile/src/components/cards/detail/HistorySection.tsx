import type { HistoryEntry } from '@deckle/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Section } from '../..';
import { formatDate } from '../../../i18n';

export function HistorySection({ history }: { history: HistoryEntry[] }): ReactNode {
  const { t } = useTranslation(['cardDetail', 'common']);
  if (history.length === 0) return null;
  return (
    <Section title={t('sections.history')}>
      {history.map(({ fieldKey, value, reason, replacedAt }, index) => (
        <ListRow
          key={history.length - index}
          title={value}
          subtitle={`${t(`common:fields.${fieldKey}`)} · ${t(`history.${reason}`, { date: formatDate(replacedAt) })}`}
        />
      ))}
    </Section>
  );
}
