import type { Organisation } from '@deckle/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveOrganisation, useOrganisation } from '../../api/organisation';
import {
  Avatar,
  EmptyState,
  ListRow,
  QueryView,
  Screen,
  Section,
  SettingsRow,
  useConfirm,
  useToast,
} from '../../components';
import { JoinOrganisation } from '../../components/books/JoinOrganisation';
import { useCurrentUser } from '../../hooks/useSession';
import { sizes } from '../../theme';

export function OrganisationScreen(): ReactElement {
  const { t } = useTranslation('books', { keyPrefix: 'organisation' });
  const query = useOrganisation();
  return (
    <Screen title={t('title')} maxWidth={sizes.formWidth}>
      <QueryView query={query}>
        {({ organisation, joinable }) => {
          if (organisation) return <Membership organisation={organisation} />;
          return joinable ? <JoinOrganisation key={joinable.name} {...joinable} /> : <AddressRequired />;
        }}
      </QueryView>
    </Screen>
  );
}

function Membership({ organisation: { name, emailDomain } }: { organisation: Organisation }): ReactElement {
  const { t } = useTranslation('books');
  const { navigate } = useNavigation();
  const confirm = useConfirm();
  const { showError } = useToast();
  const leaveOrganisation = useLeaveOrganisation();

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('organisation.leave.title', { name }),
      message: t('organisation.leave.message'),
      confirmLabel: t('organisation.leave.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await leaveOrganisation.mutateAsync().catch(showError);
  }

  return (
    <>
      <Section>
        <ListRow
          leading={<Avatar icon="business-outline" size={56} />}
          title={name}
          subtitle={t('organisation.domain', { domain: emailDomain })}
        />
      </Section>
      <Section>
        <SettingsRow
          icon="albums-outline"
          title={t('title')}
          onPress={() => navigate('Tabs', { screen: 'Books' }, { pop: true })}
        />
        <ListRow
          icon="exit-outline"
          title={t('organisation.leave.label')}
          isDestructive
          isDisabled={leaveOrganisation.isPending}
          onPress={confirmLeaving}
        />
      </Section>
    </>
  );
}

function AddressRequired(): ReactElement {
  const { t } = useTranslation('books', { keyPrefix: 'organisation' });
  const { navigate } = useNavigation();
  const { isEmailVerified } = useCurrentUser();
  const workEmailAction = { label: t('needsWorkEmail.action'), onPress: () => navigate('WorkEmail') };
  if (isEmailVerified)
    return (
      <EmptyState
        icon="business-outline"
        title={t('needsWorkEmail.title')}
        message={t('needsWorkEmail.message')}
        action={workEmailAction}
      />
    );
  return (
    <EmptyState
      icon="mail-unread-outline"
      title={t('unverified.title')}
      message={t('unverified.message')}
      action={{ label: t('unverified.action'), onPress: () => navigate('VerifyEmail') }}
      secondaryAction={workEmailAction}
    />
  );
}
