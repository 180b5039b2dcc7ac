import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Action } from './Button';
import type { ModalProps } from './Dialog';
import { ChoiceRow, ListRow } from './ListRow';
import { Sheet } from './Sheet';
import type { Option } from './Tabs';

export interface SheetAction extends Action {
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** A menu. It closes before it runs the chosen action. */
export function ActionSheet({
  actions,
  children,
  ...sheetProps
}: ModalProps & { actions: SheetAction[] }): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {actions.map(({ label, description, onPress, ...rowProps }) => (
        <ListRow
          key={label}
          title={label}
          subtitle={description}
          {...rowProps}
          onPress={() => {
            sheetProps.onClose();
            onPress();
          }}
        />
      ))}
      {children}
    </Sheet>
  );
}

interface RadioGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function RadioGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <ChoiceRow
          key={option.value}
          role="radio"
          title={option.label}
          subtitle={option.description}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

/** A single choice. It closes when an option is chosen. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: ModalProps & Omit<RadioGroupProps<Value>, 'label'>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <RadioGroup
        label={sheetProps.title}
        options={options}
        value={value}
        onChange={(nextValue) => {
          sheetProps.onClose();
          onChange(nextValue);
        }}
      />
    </Sheet>
  );
}
