import type { CardDavAccount } from '@deckle/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCardDavAccount, useDisconnectCardDavAccount } from '../../api/onlineContacts';
import { ErrorBanner, ListRow, QueryView, Screen, Section, useConfirm } from '../../components';
import { CardDavForm } from '../../components/exchange/CardDavForm';
import { GoogleContactsSection } from '../../components/exchange/GoogleContactsSection';
import { sizes } from '../../theme';

function ConnectedAccount({ serverUrl, username, addressBookName }: CardDavAccount): ReactElement {
  const { t } = useTranslation('sharing', { keyPrefix: 'online' });
  const confirm = useConfirm();
  const disconnectMutation = useDisconnectCardDavAccount();

  async function disconnectAccount(): Promise<void> {
    const prompt = { title: t('disconnectTitle'), message: t('disconnectMessage'), confirmLabel: t('disconnect') };
    if (await confirm({ ...prompt, isDestructive: true })) disconnectMutation.mutate();
  }

  return (
    <>
      <ErrorBanner error={disconnectMutation.error} />
      <Section title={t('connected')} footer={t('connectedDetail')}>
        <ListRow icon="cloud-done-outline" title={username} subtitle={serverUrl} />
        {addressBookName ? <ListRow icon="book-outline" title={addressBookName} subtitle={t('addressBook')} /> : null}
        <ListRow
          icon="unlink-outline"
          title={t('disconnect')}
          isDestructive
          isDisabled={disconnectMutation.isPending}
          onPress={disconnectAccount}
        />
      </Section>
      <GoogleContactsSection />
    </>
  );
}

export function OnlineContactsScreen(): ReactElement {
  const { t } = useTranslation('sharing');
  const accountQuery = useCardDavAccount();
  if (accountQuery.data === null) return <CardDavForm />;
  return (
    <Screen title={t('online.title')} maxWidth={sizes.formWidth}>
      <QueryView query={accountQuery}>{(account) => account && <ConnectedAccount {...account} />}</QueryView>
    </Screen>
  );
}
