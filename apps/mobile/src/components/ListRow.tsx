import { Switch } from '@gluestack-ui/themed';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { createStyles, useTheme } from '../theme';
import { Badge, type BadgeProps } from './Badge';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Shown under the text. */
  badge?: BadgeProps;
  icon?: IconName;
  /** An avatar or thumbnail, instead of `icon`. */
  leading?: ReactNode;
  /** May hold a control only if the row has no `onPress`. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

function RowContent({ title, subtitle, badge, icon, leading, trailing, isDestructive }: RowContentProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      {icon ? <Icon name={icon} color={isDestructive ? 'danger' : 'primary'} /> : leading}
      <View style={styles.text}>
        <Text color={isDestructive ? 'danger' : 'text'} variant={leading ? 'bodyStrong' : 'body'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
        {badge && (
          <Row>
            <Badge {...badge} />
          </Row>
        )}
      </View>
      {trailing}
    </>
  );
}

export interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({ onPress, isDisabled, ...content }: ListRowProps): ReactElement {
  const styles = useStyles();
  if (!onPress)
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  return (
    <Touchable onPress={() => onPress()} disabled={isDisabled} style={styles.row}>
      <RowContent {...content} />
    </Touchable>
  );
}

/** A row that opens another screen or a sheet. `subtitle` holds the current value. */
export function SettingsRow(props: ListRowProps): ReactElement {
  return (
    <ListRow
      {...props}
      trailing={
        <>
          {props.trailing}
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </>
      }
    />
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ value, onValueChange, isDisabled, ...content }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const control = (
    <Switch
      aria-label={content.title}
      value={value}
      onValueChange={onValueChange}
      isDisabled={isDisabled}
      trackColor={{ false: colors.inputBorder, true: colors.primary }}
      thumbColor={colors.onAppBar}
      {...(Platform.OS === 'web' && { activeThumbColor: colors.onAppBar, style: { height: 24, width: 44 } })}
    />
  );
  return <ListRow {...content} trailing={control} />;
}

const CHOICE_ICONS = {
  radio: ['radio-button-off', 'radio-button-on'],
  checkbox: ['square-outline', 'checkbox'],
} as const;

interface ChoiceRowProps extends Omit<ListRowProps, 'trailing'> {
  role: keyof typeof CHOICE_ICONS;
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, isChecked, onPress, isDisabled, ...content }: ChoiceRowProps): ReactElement {
  const styles = useStyles();
  const mark = (
    <Icon name={CHOICE_ICONS[role][isChecked ? 1 : 0]} size={24} color={isChecked ? 'primary' : 'inputBorder'} />
  );
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={() => onPress()} disabled={isDisabled} style={styles.row}>
      <RowContent {...content} trailing={mark} />
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
}));
