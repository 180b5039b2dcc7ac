import { profileErrors } from '@deckle/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, hasErrorCode } from '../../api/errors';
import { useOnlineCard, useProfileCard, useSaveOnlineCard } from '../../api/profile';
import { EmptyState, FormScreen, Screen, useToast } from '../../components';
import { CardFace } from '../../components/profile/CardFace';
import { ContactSection } from '../../components/profile/ContactSection';
import { PendingScreen } from '../../components/profile/PendingScreen';
import type { ScreenProps } from '../../navigation/types';

export function SaveOnlineCardScreen({ route, navigation }: ScreenProps<'SaveOnlineCard'>): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'online' });
  const { showToast } = useToast();
  const { slug } = route.params;
  const query = useOnlineCard(slug);
  const save = useSaveOnlineCard(slug);
  const isOwnCard = useProfileCard().data?.slug === slug;

  function openSavedCard({ id }: { id: string }): void {
    showToast(t('saved'));
    navigation.replace('CardDetail', { cardId: id });
  }

  if (hasErrorCode(query.error, profileErrors.online_card_unavailable.code)) {
    return (
      <Screen title={t('title')}>
        <EmptyState icon="eye-off-outline" title={getErrorMessage(query.error)} message={t('unavailableMessage')} />
      </Screen>
    );
  }
  if (!query.data) return <PendingScreen title={t('title')} query={query} />;

  const { fields, photo } = query.data;
  return (
    <FormScreen
      title={t('title')}
      submitLabel={t(isOwnCard ? 'openOwn' : 'save')}
      onSubmit={() =>
        isOwnCard
          ? navigation.popTo('Tabs', { screen: 'MyCard' })
          : save.mutate(undefined, { onSuccess: openSavedCard })
      }
      isSubmitting={save.isPending}
      error={save.error}
    >
      <CardFace fields={fields} portraitUri={photo?.kind === 'portrait' ? photo.url : undefined} />
      <ContactSection fields={fields} />
    </FormScreen>
  );
}
