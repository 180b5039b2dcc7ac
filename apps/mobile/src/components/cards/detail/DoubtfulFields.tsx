import { isValidFieldValue, type FieldKey } from '@deckle/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Button, Column, Row, Section, Text, useToast } from '../..';
import { useCardActions } from '../../../hooks/useCardActions';
import { getDoubtfulFieldKeys } from '../../../lib/cardPresentation';
import type { LocalCard } from '../../../store/types';
import { spacing } from '../../../theme';
import { FieldDialog } from './FieldDialog';
import { FieldRegionImage } from './FieldRegionImage';

/** The provisional values, each under the part of the image that it came from, to confirm or fix. */
export function DoubtfulFields({ card }: { card: LocalCard }): ReactElement {
  const { t } = useTranslation('cardDetail');
  // Held here so that the dialog stays open if an operator's answer verifies the field while the user types.
  const [editedFieldKey, setEditedFieldKey] = useState<FieldKey>();
  const fieldKeys = getDoubtfulFieldKeys(card);
  return (
    <>
      {fieldKeys.length > 0 && (
        <Section title={t('sections.check')} footer={card.status === 'review' ? t('status.review') : undefined}>
          {fieldKeys.map((fieldKey) => (
            <DoubtfulField key={fieldKey} card={card} fieldKey={fieldKey} onFix={() => setEditedFieldKey(fieldKey)} />
          ))}
        </Section>
      )}
      {editedFieldKey && (
        <FieldDialog card={card} fieldKey={editedFieldKey} onClose={() => setEditedFieldKey(undefined)} />
      )}
    </>
  );
}

interface DoubtfulFieldProps {
  card: LocalCard;
  fieldKey: FieldKey;
  onFix: () => void;
}

function DoubtfulField({ card, fieldKey, onFix }: DoubtfulFieldProps): ReactElement {
  const { t } = useTranslation(['cardDetail', 'common']);
  const { showError } = useToast();
  const { editCard } = useCardActions();
  const field = t(`common:fields.${fieldKey}`);
  const value = card.fields[fieldKey];
  const state = card.fieldStates[fieldKey];

  /** Sends the value on screen, so that a queued confirmation cannot verify a later answer that the user never saw. */
  function confirmValue(): void {
    if (value && !isValidFieldValue(fieldKey, value)) onFix();
    else editCard(card.id, { fields: { [fieldKey]: value ?? null } }).catch(showError);
  }

  return (
    <Column gap="sm" style={styles.field}>
      <Row gap="sm" isWrapping style={styles.heading}>
        <Text variant="caption" color="textMuted">
          {field}
        </Text>
        {state?.verification === 'pending' ? (
          <Badge icon="time-outline" label={t('check.pending')} />
        ) : (
          <Badge tone="warning" label={t('check.unverified')} />
        )}
      </Row>
      <FieldRegionImage card={card} fieldKey={fieldKey} />
      {value ? (
        <Text variant="heading" selectable>
          {value}
        </Text>
      ) : (
        <Text color="textMuted">{t('check.missingValue')}</Text>
      )}
      {state?.ocrText ? (
        <Text variant="small" color="textMuted">
          {t('check.ocrText', { text: state.ocrText })}
        </Text>
      ) : null}
      <Row gap="sm" isWrapping>
        <Button
          variant="secondary"
          isCompact
          icon="checkmark"
          label={t(value ? 'check.confirm' : 'check.confirmAbsence')}
          accessibilityLabel={value && t('check.confirmField', { field })}
          onPress={confirmValue}
        />
        <Button
          variant="text"
          isCompact
          icon="pencil"
          label={t('check.fix')}
          accessibilityLabel={t('check.fixField', { field })}
          onPress={onFix}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  heading: { justifyContent: 'space-between' },
});
