import { encodeIssueMessage, FIELD_SCHEMAS, hasNameOrCompany, type CardSnapshot, type FieldKey } from '@deckle/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptDialog } from '../..';
import { useCardActions } from '../../../hooks/useCardActions';
import { FIELD_INPUTS } from '../CardFormFields';
import { FieldRegionImage } from './FieldRegionImage';

interface FieldDialogProps {
  card: CardSnapshot;
  fieldKey: FieldKey;
  /** Defaults to the field's current value. */
  initialValue?: string;
  onClose: () => void;
}

/** Edits one field under the part of the image that it came from. */
export function FieldDialog({ card, fieldKey, initialValue, onClose }: FieldDialogProps): ReactElement {
  const { t } = useTranslation(['cardDetail', 'common']);
  const { editCard } = useCardActions();
  const label = t(`common:fields.${fieldKey}`);
  const ocrText = card.fieldStates[fieldKey]?.ocrText;
  const keepsNameOrCompany = (value: string): boolean =>
    !hasNameOrCompany(card.fields) || hasNameOrCompany({ ...card.fields, [fieldKey]: value });
  return (
    <PromptDialog
      title={t('check.fixField', { field: label })}
      input={{ label, ...FIELD_INPUTS[fieldKey] }}
      schema={FIELD_SCHEMAS[fieldKey].refine(keepsNameOrCompany, encodeIssueMessage('nameOrCompany'))}
      initialValue={initialValue ?? card.fields[fieldKey]}
      suggestion={ocrText ? { value: ocrText, label: t('check.useText', { text: ocrText }) } : undefined}
      onSubmit={(value) => editCard(card.id, { fields: { [fieldKey]: value || null } })}
      onClose={onClose}
    >
      {initialValue === undefined && <FieldRegionImage card={card} fieldKey={fieldKey} />}
    </PromptDialog>
  );
}
