import type { MemberIntroduction } from '@deckle/shared';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Column, Row, Text } from '..';
import { sizes, spacing } from '../../theme';

export function formatPosition({ title, company }: MemberIntroduction): string {
  return [title, company].filter(Boolean).join(' · ');
}

/** An avatar beside a name and a position, with `children` under the text. */
export function MemberSummary({ member, children }: PropsWithChildren<{ member: MemberIntroduction }>): ReactElement {
  const position = formatPosition(member);
  return (
    <Row style={styles.row}>
      <Avatar name={member.name} size={sizes.touchTarget} />
      <Column gap="sm" isFlexible>
        <View style={styles.heading}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {member.name}
          </Text>
          {position ? (
            <Text variant="small" color="textMuted" numberOfLines={2}>
              {position}
            </Text>
          ) : null}
        </View>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', padding: spacing.lg },
  heading: { justifyContent: 'center', minHeight: sizes.touchTarget },
});
