import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles, useIsDesktop } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface TabsProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Horizontally scrolling tabs for the `header` of a screen. */
export function Tabs<Value extends string>({ options, value, onChange }: TabsProps<Value>): ReactElement {
  const styles = useStyles();
  const [selectedColor, defaultColor] = useIsDesktop()
    ? (['text', 'textMuted'] as const)
    : (['onAppBar', 'onAppBarMuted'] as const);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role="tablist" style={styles.list}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.tab}
            >
              <Text variant="label" color={isSelected ? selectedColor : defaultColor} numberOfLines={1}>
                {option.label}
              </Text>
              {isSelected && <View style={styles.indicator} />}
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, spacing, sizes }) => ({
  scroller: { flexGrow: 0 },
  list: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  tab: { justifyContent: 'center', maxWidth: 220, minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  indicator: {
    position: 'absolute',
    right: spacing.md,
    bottom: 0,
    left: spacing.md,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.accent,
  },
}));
