import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Row, type BadgeProps } from '..';
import { useMergeTarget } from '../../hooks/useCards';
import { getDoubtfulFieldKeys } from '../../lib/cardPresentation';
import type { LocalCard } from '../../store/types';
import { spacing } from '../../theme';

function getBadges(card: LocalCard, isDuplicate: boolean, t: TFunction<'cards', 'badges'>): BadgeProps[] {
  const { status, uploadState } = card;
  if (uploadState === 'tooLarge' || uploadState === 'rejected')
    return [{ label: t(uploadState), tone: 'danger', icon: 'warning-outline' }];
  const doubtfulCount = status === 'ready' ? getDoubtfulFieldKeys(card).length : 0;
  const badges: BadgeProps[] = [];
  if (status === 'processing') badges.push({ label: t('digitising'), tone: 'warning', icon: 'scan-outline' });
  if (status === 'review') badges.push({ label: t('review'), icon: 'time-outline' });
  if (status === 'failed') badges.push({ label: t('failed'), tone: 'danger', icon: 'warning-outline' });
  if (doubtfulCount > 0) badges.push({ label: t('unverified', { count: doubtfulCount }), tone: 'warning' });
  if (uploadState === 'rateLimited') badges.push({ label: t('rateLimited'), icon: 'hourglass-outline' });
  else if (card.isPending || uploadState) badges.push({ label: t('pending'), icon: 'cloud-upload-outline' });
  if (isDuplicate) badges.push({ label: t('duplicate'), icon: 'copy-outline' });
  if (card.linkedUserId) badges.push({ label: t('linked'), tone: 'success', icon: 'link' });
  return badges;
}

export const CardBadges = memo(function CardBadges({ card }: { card: LocalCard }): ReactNode {
  const { t } = useTranslation('cards', { keyPrefix: 'badges' });
  const badges = getBadges(card, useMergeTarget(card) !== undefined, t);
  if (badges.length === 0) return null;
  return (
    <Row gap="xs" isWrapping style={styles.row}>
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({ row: { marginTop: spacing.xs } });
