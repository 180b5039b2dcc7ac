import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme';
import { Column } from './Stack';
import { Text } from './Text';

interface SectionProps {
  title?: string;
  footer?: string;
  /** True for free content. Otherwise each child is a row, and a divider separates the rows. */
  isPadded?: boolean;
  children: ReactNode;
}

export function Section({ title, footer, isPadded, children }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {title ? (
        <Text headingLevel={2} variant="label" color="textMuted" style={styles.caption}>
          {title}
        </Text>
      ) : null}
      <View style={[styles.surface, isPadded && styles.padded]}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={isValidElement(child) ? child.key : index}>
            {index > 0 && !isPadded && <Divider />}
            {child}
          </Fragment>
        ))}
      </View>
      {footer ? (
        <Text variant="small" color="textMuted" style={styles.caption}>
          {footer}
        </Text>
      ) : null}
    </Column>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  caption: { paddingHorizontal: spacing.xs },
  surface: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.lg,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
  divider: { height: 1, marginLeft: spacing.lg, backgroundColor: colors.border },
}));
