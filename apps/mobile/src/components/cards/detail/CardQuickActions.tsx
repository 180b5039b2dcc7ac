import type { CardFields } from '@deckle/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ActionSheet, QuickActions, type SheetAction } from '../..';
import { useFieldActions } from '../../../hooks/useFieldActions';

interface CardQuickActionsProps {
  fields: CardFields;
  onSaveToPhone: () => void;
  onShare: () => void;
}

export function CardQuickActions({ fields, onSaveToPhone, onShare }: CardQuickActionsProps): ReactElement {
  const { t } = useTranslation(['cardDetail', 'common']);
  const { openField } = useFieldActions();
  const [isChoosingNumber, setIsChoosingNumber] = useState(false);
  const callActions = (['mobile', 'phone'] as const).flatMap((fieldKey): SheetAction[] => {
    const number = fields[fieldKey];
    return number
      ? [
          {
            icon: 'call-outline',
            label: t(`common:fields.${fieldKey}`),
            description: number,
            onPress: () => openField(fieldKey, number),
          },
        ]
      : [];
  });
  const startCall = (): void => (callActions.length > 1 ? setIsChoosingNumber(true) : callActions[0]?.onPress());

  return (
    <>
      <QuickActions
        actions={[
          { icon: 'call-outline', label: t('actions.call'), isDisabled: callActions.length === 0, onPress: startCall },
          {
            icon: 'mail-outline',
            label: t('actions.mail'),
            isDisabled: !fields.email,
            onPress: () => openField('email', fields.email ?? ''),
          },
          {
            icon: 'person-add-outline',
            label: t(Platform.OS === 'web' ? 'actions.downloadVcard' : 'actions.saveToPhone'),
            onPress: onSaveToPhone,
          },
          { icon: 'share-outline', label: t('common:actions.share'), onPress: onShare },
        ]}
      />
      <ActionSheet
        isOpen={isChoosingNumber}
        title={t('actions.call')}
        actions={callActions}
        onClose={() => setIsChoosingNumber(false)}
      />
    </>
  );
}
