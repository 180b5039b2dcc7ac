import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Section, SettingsRow, useConfirm, useToast } from '..';
import { useSignOut, useSignOutEverywhere } from '../../api/auth';
import { useUnsentCount } from '../../hooks/useSyncStatus';

export function SessionSection(): ReactElement {
  const { t } = useTranslation('settings');
  const { navigate } = useNavigation();
  const confirm = useConfirm();
  const { showError } = useToast();
  const signOut = useSignOut();
  const signOutEverywhere = useSignOutEverywhere();
  const unsentCount = useUnsentCount();
  const unsentWarning = unsentCount > 0 && {
    message: t('signOut.unsent', { count: unsentCount }),
    confirmLabel: t('signOut.discard'),
    isDestructive: true,
  };

  async function endSession(): Promise<void> {
    const isConfirmed = !unsentWarning || (await confirm({ title: t('signOut.title'), ...unsentWarning }));
    if (isConfirmed) await signOut.mutateAsync().catch(showError);
  }

  async function endAllSessions(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('signOut.everywhereTitle'),
      message: t('signOut.everywhereMessage'),
      confirmLabel: t('signOut.label'),
      ...unsentWarning,
    });
    if (isConfirmed) await signOutEverywhere.mutateAsync().catch(showError);
  }

  return (
    <Section>
      <ListRow icon="log-out-outline" title={t('signOut.label')} isDisabled={signOut.isPending} onPress={endSession} />
      <ListRow
        icon="laptop-outline"
        title={t('signOut.everywhere')}
        isDisabled={signOutEverywhere.isPending}
        onPress={endAllSessions}
      />
      <SettingsRow
        icon="close-circle-outline"
        title={t('deleteAccount.title')}
        isDestructive
        onPress={() => navigate('DeleteAccount')}
      />
    </Section>
  );
}
