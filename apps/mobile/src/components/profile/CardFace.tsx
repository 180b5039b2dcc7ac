import type { CardFields } from '@deckle/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, Column, Row, Text, type TextProps } from '..';
import { createStyles } from '../../theme';

const PORTRAIT_SIZE = 64;

/** A member's card as the online card page draws it. */
export function CardFace({ fields, portraitUri }: { fields: CardFields; portraitUri?: string }): ReactElement {
  const styles = useStyles();
  const { fullName, nameReading, company, department, title } = fields;
  return (
    <Column gap="lg" style={styles.face}>
      <Row style={styles.top}>
        <Column gap="none" isFlexible>
          <OptionalLine variant="bodyStrong" color="onAppBar">
            {fullName && company}
          </OptionalLine>
          <OptionalLine variant="small">{department}</OptionalLine>
        </Column>
        {portraitUri ? <Avatar imageUrl={portraitUri} size={PORTRAIT_SIZE} /> : null}
      </Row>
      <View>
        <View style={styles.rule} />
        <OptionalLine variant="small">{nameReading}</OptionalLine>
        <Text headingLevel={2} variant="display" color="onAppBar">
          {fullName ?? company}
        </Text>
        <OptionalLine>{title}</OptionalLine>
      </View>
    </Column>
  );
}

function OptionalLine(props: TextProps): ReactElement | null {
  return props.children ? <Text color="onAppBarMuted" {...props} /> : null;
}

const useStyles = createStyles(({ colors, spacing, radius, shadows, isDark }) => ({
  face: {
    ...shadows.card,
    justifyContent: 'space-between',
    minHeight: 200,
    padding: spacing.xl,
    borderRadius: radius.lg,
    backgroundColor: isDark ? colors.appBarRaised : colors.appBar,
  },
  top: { alignItems: 'flex-start' },
  rule: { width: spacing.xxl, height: 3, marginBottom: spacing.sm, backgroundColor: colors.accent },
}));
