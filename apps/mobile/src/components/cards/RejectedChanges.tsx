import { FIELD_KEYS } from '@deckle/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner, Column } from '..';
import { useFieldActions } from '../../hooks/useFieldActions';
import { useRejectedChanges } from '../../hooks/useRejectedChanges';
import { i18n } from '../../i18n';
import type { Change } from '../../store/types';

function getTypedText(change: Change): string {
  if ('text' in change) return change.text;
  const fields = 'fields' in change ? change.fields : undefined;
  return FIELD_KEYS.flatMap((fieldKey) =>
    fields?.[fieldKey] ? `${i18n.t(`fields.${fieldKey}`)}: ${fields[fieldKey]}` : [],
  ).join('\n');
}

/** Shows each change that the server refused, with what was typed, until the user retries or discards it. */
export function RejectedChanges({ cardId, style }: { cardId?: string; style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation(['cards', 'common']);
  const { copyText } = useFieldActions();
  const { rejectedChanges, retryChange, discardChange } = useRejectedChanges(cardId);
  if (rejectedChanges.length === 0) return null;
  return (
    <Column gap="sm" style={style}>
      {rejectedChanges.map(({ id, cardLabel, errorMessage, change }) => {
        const typedText = getTypedText(change);
        return (
          <Banner
            key={id}
            tone="danger"
            title={t('rejected.title', { card: cardLabel || t('untitled') })}
            message={[errorMessage, typedText].filter(Boolean).join('\n')}
            actions={[
              { label: t('common:actions.retry'), onPress: () => retryChange(id) },
              ...(typedText ? [{ label: t('common:actions.copy'), onPress: () => copyText(typedText) }] : []),
              { label: t('rejected.discard'), variant: 'dangerText', onPress: () => discardChange(id) },
            ]}
          />
        );
      })}
    </Column>
  );
}
