import { getFieldUrl, type FieldKey } from '@deckle/shared';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, IconButton, Row, Section, Text, Touchable } from '../..';
import { useFieldActions } from '../../../hooks/useFieldActions';
import { getDoubtfulFieldKeys } from '../../../lib/cardPresentation';
import type { LocalCard } from '../../../store/types';
import { spacing } from '../../../theme';

interface FieldSectionProps {
  card: LocalCard;
  title: string;
  fieldKeys: readonly FieldKey[];
}

/** Lists those of `fieldKeys` that have a value which is not in doubt. */
export function FieldSection({ card, title, fieldKeys }: FieldSectionProps): ReactNode {
  const doubtfulFieldKeys = getDoubtfulFieldKeys(card);
  const rows = fieldKeys.flatMap((fieldKey) => {
    const value = card.fields[fieldKey];
    if (!value || doubtfulFieldKeys.includes(fieldKey)) return [];
    return (
      <FieldRow
        key={fieldKey}
        fieldKey={fieldKey}
        value={value}
        isPending={card.pendingFieldKeys?.includes(fieldKey)}
      />
    );
  });
  return rows.length > 0 && <Section title={title}>{rows}</Section>;
}

interface FieldRowProps {
  fieldKey: FieldKey;
  value: string;
  isPending?: boolean;
}

function FieldRow({ fieldKey, value, isPending }: FieldRowProps): ReactElement {
  const { t } = useTranslation(['cardDetail', 'cards', 'common']);
  const { openField, copyText } = useFieldActions();
  const label = t(`common:fields.${fieldKey}`);
  const isLink = getFieldUrl(fieldKey, value) !== undefined;
  return (
    <Row gap="none">
      <Touchable onPress={() => openField(fieldKey, value)} onLongPress={() => copyText(value)} style={styles.value}>
        <Row gap="sm" isWrapping>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          {isPending && <Badge icon="cloud-upload-outline" label={t('cards:badges.pending')} />}
        </Row>
        <Text color={isLink ? 'primary' : 'text'}>{value}</Text>
      </Touchable>
      {isLink && (
        <IconButton
          icon="copy-outline"
          label={t('actions.copyField', { field: label })}
          onPress={() => copyText(value)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
