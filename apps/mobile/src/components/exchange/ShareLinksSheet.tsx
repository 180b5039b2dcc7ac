import { DEFAULT_SHARE_LINK_DAYS, MAX_SHARE_LINK_DAYS } from '@deckle/shared';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, Column, Divider, ErrorBanner, QueryView, Row, Sheet, Text } from '..';
import { useCreateShareLink, useShareLinks } from '../../api/shares';
import { ShareLinkRow } from './ShareLinkRow';

const LIFETIME_DAY_OPTIONS = [1, DEFAULT_SHARE_LINK_DAYS, MAX_SHARE_LINK_DAYS];

export function ShareLinksSheet({ cardId, onClose }: { cardId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation('sharing');
  const [lifetimeDays, setLifetimeDays] = useState(DEFAULT_SHARE_LINK_DAYS);
  const linksQuery = useShareLinks(cardId);
  const createMutation = useCreateShareLink(cardId);

  return (
    <Sheet isOpen isPadded title={t('share.link')} onClose={onClose}>
      <Text color="textMuted">{t('links.introduction')}</Text>
      <Column gap="xs">
        <Text variant="label" color="textMuted">
          {t('links.lifetime')}
        </Text>
        <Row gap="sm" isWrapping>
          {LIFETIME_DAY_OPTIONS.map((count) => (
            <Chip
              key={count}
              label={t('links.days', { count })}
              isSelected={count === lifetimeDays}
              onPress={() => setLifetimeDays(count)}
            />
          ))}
        </Row>
      </Column>
      <ErrorBanner error={createMutation.error} />
      <Button
        icon="link-outline"
        label={t('links.create')}
        isLoading={createMutation.isPending}
        onPress={() => createMutation.mutate({ lifetimeDays })}
      />
      <QueryView query={linksQuery}>
        {(links) =>
          links.length === 0 ? (
            <Text variant="small" color="textMuted" isCentered>
              {t('links.empty')}
            </Text>
          ) : (
            links.map((link) => (
              <Fragment key={link.id}>
                <Divider />
                <ShareLinkRow link={link} />
              </Fragment>
            ))
          )
        }
      </QueryView>
    </Sheet>
  );
}
