import type { ExchangeRequest } from '@deckle/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Row, Section, Text, useToast, type ButtonProps } from '..';
import { useAnswerExchangeRequest, useWithdrawExchangeRequest } from '../../api/experts';
import { formatDate } from '../../i18n';
import { MemberSummary } from './MemberSummary';
import { useEnsureLinking } from './useEnsureLinking';

interface RequestProps {
  request: ExchangeRequest;
}

const STATE_TONES = { pending: 'warning', accepted: 'success', declined: 'neutral' } as const;

export function ExchangeRequestRow({ request }: RequestProps): ReactElement {
  const { t } = useTranslation('experts', { keyPrefix: 'requests' });
  const { member, message, state, direction, createdAt } = request;
  return (
    <Section>
      <MemberSummary member={member}>
        {message ? <Text selectable>{message}</Text> : null}
        <Row gap="sm" isWrapping>
          <Badge tone={STATE_TONES[state]} label={t(`states.${state}`)} />
          <Text variant="caption" color="textMuted">
            {formatDate(createdAt)}
          </Text>
        </Row>
        {state === 'pending' && (
          <Row gap="sm" isWrapping>
            {direction === 'received' ? <AnswerButtons request={request} /> : <WithdrawButton request={request} />}
          </Row>
        )}
      </MemberSummary>
    </Section>
  );
}

function RowButton({ request, ...props }: RequestProps & ButtonProps): ReactElement {
  const { t } = useTranslation('experts', { keyPrefix: 'requests' });
  return (
    <Button
      isCompact
      accessibilityLabel={t('actionLabel', { action: props.label, name: request.member.name })}
      {...props}
    />
  );
}

function AnswerButtons({ request }: RequestProps): ReactElement {
  const { t } = useTranslation('experts', { keyPrefix: 'requests' });
  const { showToast, showError } = useToast();
  const answer = useAnswerExchangeRequest(request.id);
  const accept = useEnsureLinking(async () => {
    await answer.mutateAsync({ state: 'accepted' });
    showToast(t('exchanged', { name: request.member.name }));
  });
  const isBusy = accept.isPending || answer.isPending;
  return (
    <>
      <RowButton
        request={request}
        label={t('accept')}
        isLoading={accept.isPending}
        isDisabled={isBusy}
        onPress={accept.mutate}
      />
      <RowButton
        request={request}
        label={t('decline')}
        variant="secondary"
        isDisabled={isBusy}
        onPress={() => answer.mutateAsync({ state: 'declined' }).catch(showError)}
      />
    </>
  );
}

function WithdrawButton({ request }: RequestProps): ReactElement {
  const { t } = useTranslation('experts', { keyPrefix: 'requests' });
  const { showError } = useToast();
  const withdraw = useWithdrawExchangeRequest(request.id);
  return (
    <RowButton
      request={request}
      label={t('withdraw')}
      variant="secondary"
      isLoading={withdraw.isPending}
      onPress={() => withdraw.mutateAsync().catch(showError)}
    />
  );
}
