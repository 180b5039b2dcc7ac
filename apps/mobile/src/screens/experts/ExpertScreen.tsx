import { expertErrors, type Expert } from '@deckle/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage, hasErrorCode } from '../../api/errors';
import { useExpert } from '../../api/experts';
import { Avatar, Column, EmptyState, QueryView, Screen, Section, Text } from '../../components';
import { ExchangeAction } from '../../components/experts/ExchangeAction';
import { formatPosition } from '../../components/experts/MemberSummary';
import { TagList } from '../../components/experts/TagList';
import type { ScreenProps } from '../../navigation/types';
import { sizes, spacing } from '../../theme';

const AVATAR_SIZE = 88;

export function ExpertScreen({ route }: ScreenProps<'Expert'>): ReactElement {
  const { t } = useTranslation('experts');
  const query = useExpert(route.params.expertId);
  const isUnlisted = hasErrorCode(query.error, expertErrors.expert_not_found.code);
  return (
    <Screen
      title={t('detail.title')}
      maxWidth={sizes.formWidth}
      footer={!isUnlisted && query.data && <ExchangeAction expert={query.data} />}
    >
      {isUnlisted ? (
        <EmptyState icon="eye-off-outline" title={getErrorMessage(query.error)} />
      ) : (
        <QueryView query={query}>{(expert) => <ExpertDetails expert={expert} />}</QueryView>
      )}
    </Screen>
  );
}

function ExpertDetails({ expert }: { expert: Expert }): ReactElement {
  const { t } = useTranslation('experts');
  const tagKinds = (['fields', 'skills'] as const).filter((kind) => expert[kind].length > 0);
  return (
    <>
      <Column gap="xs">
        <View style={styles.avatar}>
          <Avatar name={expert.name} size={AVATAR_SIZE} />
        </View>
        <Text headingLevel={2} variant="title" isCentered>
          {expert.name}
        </Text>
        <Text color="textMuted" isCentered>
          {formatPosition(expert)}
        </Text>
      </Column>
      {expert.bio ? (
        <Section title={t('bio')} isPadded>
          <Text selectable>{expert.bio}</Text>
        </Section>
      ) : null}
      {tagKinds.map((kind) => (
        <Section key={kind} title={t(kind)} isPadded>
          <TagList {...{ [kind]: expert[kind] }} />
        </Section>
      ))}
      <Text variant="small" color="textMuted" isCentered>
        {t('detail.privacy')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', paddingVertical: spacing.sm } });
