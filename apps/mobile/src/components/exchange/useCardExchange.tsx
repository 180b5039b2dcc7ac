import { exchangeErrors, hasNameOrCompany, type CardSnapshot } from '@deckle/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { ActionSheet, Text, useToast } from '..';
import { createApiError } from '../../api/errors';
import { shareVCard } from '../../lib/shareVCard';
import { spacing } from '../../theme';
import { ShareEmailDialog } from './ShareEmailDialog';
import { ShareLinksSheet } from './ShareLinksSheet';
import { useSaveOnline } from './useSaveOnline';
import { useSaveToPhone } from './useSaveToPhone';

interface CardExchange {
  saveToPhone: () => void;
  saveOnline: () => void;
  share: () => void;
  /** The sheets and dialogs that the actions open. */
  overlays: ReactNode;
}

export function useCardExchange(card: CardSnapshot): CardExchange {
  const { t } = useTranslation('sharing');
  const { showError } = useToast();
  const [shareStep, setShareStep] = useState<'menu' | 'email' | 'links'>();
  const { saveToPhone, overlay } = useSaveToPhone(card);
  const saveOnline = useSaveOnline(card.id);
  const closeShareStep = (): void => setShareStep(undefined);
  const guardAction = (action: () => void) => () =>
    hasNameOrCompany(card.fields) ? action() : showError(createApiError(exchangeErrors.card_incomplete));

  return {
    saveToPhone: guardAction(saveToPhone),
    saveOnline: guardAction(saveOnline),
    share: guardAction(() => setShareStep('menu')),
    overlays: (
      <>
        {overlay}
        <ActionSheet
          isOpen={shareStep === 'menu'}
          title={t('share.title')}
          onClose={closeShareStep}
          actions={[
            {
              icon: 'id-card-outline',
              label: t(Platform.OS === 'web' ? 'share.downloadVCard' : 'share.vCard'),
              description: t('share.vCardDetail'),
              onPress: () => shareVCard(card).catch(showError),
            },
            {
              icon: 'mail-outline',
              label: t('share.email'),
              description: t('share.emailDetail'),
              onPress: () => setShareStep('email'),
            },
            {
              icon: 'link-outline',
              label: t('share.link'),
              description: t('share.linkDetail'),
              onPress: () => setShareStep('links'),
            },
          ]}
        >
          <Text variant="small" color="textMuted" style={styles.footnote}>
            {t('share.privacy')}
          </Text>
        </ActionSheet>
        {shareStep === 'email' && <ShareEmailDialog cardId={card.id} onClose={closeShareStep} />}
        {shareStep === 'links' && <ShareLinksSheet cardId={card.id} onClose={closeShareStep} />}
      </>
    ),
  };
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
