import { FIELD_KEYS, type CardSnapshot, type FieldKey } from '@deckle/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, Section, SettingsRow, type SheetAction } from '../..';
import { useFieldActions } from '../../../hooks/useFieldActions';
import { FieldDialog } from './FieldDialog';

/** The lines that belong to no field. Each can be copied or made the value of a field. */
export function UnassignedTextSection({ card }: { card: CardSnapshot }): ReactNode {
  const { t } = useTranslation(['cardDetail', 'common']);
  const { copyText } = useFieldActions();
  const [chosenLine, setChosenLine] = useState<string>();
  const [assignment, setAssignment] = useState<{ fieldKey: FieldKey; initialValue: string }>();
  const values = Object.values(card.fields);
  const lines = [...new Set(card.unassignedText)].filter((line) => !values.includes(line));

  function getActions(line: string): SheetAction[] {
    const assignActions = FIELD_KEYS.map((fieldKey): SheetAction => ({
      icon: 'return-down-forward-outline',
      label: t('otherText.useAs', { field: t(`common:fields.${fieldKey}`) }),
      description: card.fields[fieldKey] && t('otherText.replaces', { value: card.fields[fieldKey] }),
      onPress: () => setAssignment({ fieldKey, initialValue: line }),
    }));
    return [{ icon: 'copy-outline', label: t('common:actions.copy'), onPress: () => copyText(line) }, ...assignActions];
  }

  return (
    <>
      {lines.length > 0 && (
        <Section title={t('sections.otherText')}>
          {lines.map((line) => (
            <SettingsRow key={line} title={line} onPress={() => setChosenLine(line)} />
          ))}
        </Section>
      )}
      {chosenLine !== undefined && (
        <ActionSheet
          isOpen
          title={chosenLine}
          actions={getActions(chosenLine)}
          onClose={() => setChosenLine(undefined)}
        />
      )}
      {assignment && <FieldDialog card={card} {...assignment} onClose={() => setAssignment(undefined)} />}
    </>
  );
}
