import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../api/errors';
import { radius, spacing, useTheme } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  actions?: ButtonProps[];
}

export function Banner({ message, title, tone = 'neutral', icon, actions = [] }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground, icon: toneIcon } = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon ?? toneIcon} size={20} color={foreground} />
      <Column gap="xs" isFlexible>
        {title ? (
          <Text variant="label" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant="small">{message}</Text>
        {actions.length > 0 && (
          <Row gap="sm" isWrapping style={styles.actions}>
            {actions.map((action) => (
              <Button
                key={action.label}
                variant="text"
                isCompact
                style={{ backgroundColor: colors.surface }}
                {...action}
              />
            ))}
          </Row>
        )}
      </Column>
    </View>
  );
}

/** Shows a thrown value or a ready message. Renders nothing while there is no error. */
export function ErrorBanner({ error }: { error: unknown }): ReactNode {
  return error ? <Banner tone="danger" message={getErrorMessage(error)} /> : null;
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radius.md },
  actions: { marginTop: spacing.xs },
});
