import { FIELD_KEYS, type FieldKey } from '@deckle/shared';
import { useId, type KeyboardEventHandler, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

interface FieldPickerProps {
  value?: FieldKey;
  excludedKey: FieldKey;
  onChange: (fieldKey?: FieldKey) => void;
  onKeyDown: KeyboardEventHandler;
}

export function FieldPicker({ value, excludedKey, onChange, onKeyDown }: FieldPickerProps): ReactElement {
  const { t } = useTranslation();
  const id = useId();
  return (
    <div className="field field-picker">
      <label htmlFor={id}>{t('task.targetField')}</label>
      <select
        id={id}
        autoFocus
        value={value ?? ''}
        onChange={(event) => onChange(FIELD_KEYS.find((fieldKey) => fieldKey === event.target.value))}
        onKeyDown={onKeyDown}
      >
        <option value="">{t('task.chooseField')}</option>
        {FIELD_KEYS.filter((fieldKey) => fieldKey !== excludedKey).map((fieldKey) => (
          <option key={fieldKey} value={fieldKey}>
            {t(`fields.${fieldKey}`)}
          </option>
        ))}
      </select>
    </div>
  );
}
