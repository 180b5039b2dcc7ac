import { exchangeMessageSchema, type ExchangeRequest, type ExpertDetail } from '@deckle/shared';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, PromptDialog, Text } from '..';
import { useRequestExchange } from '../../api/experts';
import { useCurrentUser } from '../../hooks/useSession';
import { useEnsureLinking } from './useEnsureLinking';

/** The button that asks `expert` for an exchange, or the state of the request that exists. */
export function ExchangeAction({ expert }: { expert: ExpertDetail }): ReactElement {
  const { t } = useTranslation('experts');
  const { navigate } = useNavigation();
  const isSelf = useCurrentUser().id === expert.userId;
  if (isSelf)
    return (
      <Button
        variant="secondary"
        icon="create-outline"
        label={t('profile.title')}
        onPress={() => navigate('ExpertProfile')}
      />
    );
  return expert.exchangeRequest ? (
    <RequestNotice request={expert.exchangeRequest} />
  ) : (
    <RequestButton expert={expert} />
  );
}

function RequestNotice({ request: { state, direction } }: { request: ExchangeRequest }): ReactElement {
  const { t } = useTranslation('experts');
  const { navigate } = useNavigation();
  if (state !== 'pending')
    return <Banner tone={state === 'accepted' ? 'success' : 'neutral'} message={t(`detail.${state}`)} />;
  const action = { label: t('requests.view'), onPress: () => navigate('ExchangeRequests', { direction }) };
  return <Banner icon="time-outline" message={t(`detail.${direction}`)} actions={[action]} />;
}

function RequestButton({ expert }: { expert: ExpertDetail }): ReactElement {
  const { t } = useTranslation('experts');
  const [isFormOpen, setIsFormOpen] = useState(false);
  const openForm = useEnsureLinking(() => setIsFormOpen(true));
  const { mutateAsync: requestExchange } = useRequestExchange();
  return (
    <>
      <Button
        icon="swap-horizontal-outline"
        label={t('detail.request')}
        isLoading={openForm.isPending}
        onPress={openForm.mutate}
      />
      {isFormOpen && (
        <PromptDialog
          title={t('detail.request')}
          input={{ label: t('requestForm.message'), multiline: true }}
          schema={exchangeMessageSchema}
          submitLabel={t('requestForm.send')}
          onSubmit={(message) => requestExchange({ expertId: expert.userId, message })}
          onClose={() => setIsFormOpen(false)}
        >
          <Text color="textMuted">{t('requestForm.explanation', { name: expert.name })}</Text>
        </PromptDialog>
      )}
    </>
  );
}
