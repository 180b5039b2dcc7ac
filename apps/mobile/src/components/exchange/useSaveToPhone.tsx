import type { CardSnapshot } from '@deckle/shared';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ActionSheet, useConfirm, useToast } from '..';
import {
  createPhoneContact,
  findPhoneContact,
  mergePhoneContact,
  requestContactsPermission,
  type PhoneContact,
} from '../../lib/phoneContacts';

export interface SaveToPhone {
  saveToPhone: () => void;
  overlay: ReactNode;
}

export function useSaveToPhone({ fields }: CardSnapshot): SaveToPhone {
  const { t } = useTranslation(['sharing', 'common']);
  const { showToast, showError } = useToast();
  const confirm = useConfirm();
  const [duplicate, setDuplicate] = useState<PhoneContact>();

  async function writeContact(mergeTarget?: PhoneContact): Promise<void> {
    await (mergeTarget ? mergePhoneContact(mergeTarget, fields) : createPhoneContact(fields));
    showToast(t(mergeTarget ? 'phone.merged' : 'phone.saved'));
  }

  async function explainDenial(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('phone.deniedTitle'),
      message: t('phone.deniedMessage'),
      confirmLabel: t('common:actions.openSettings'),
    });
    if (isConfirmed) await Linking.openSettings();
  }

  const saveMutation = useMutation({
    async mutationFn() {
      if (!(await requestContactsPermission())) return explainDenial();
      const existingContact = await findPhoneContact(fields);
      return existingContact ? setDuplicate(existingContact) : writeContact();
    },
    onError: showError,
  });

  return {
    saveToPhone() {
      if (!saveMutation.isPending) saveMutation.mutate();
    },
    overlay: duplicate && (
      <ActionSheet
        isOpen
        title={t('phone.duplicateTitle', { name: duplicate.fullName || fields.fullName || fields.company })}
        onClose={() => setDuplicate(undefined)}
        actions={[
          {
            icon: 'git-merge-outline',
            label: t('phone.merge'),
            description: t('phone.mergeDetail'),
            onPress: () => writeContact(duplicate).catch(showError),
          },
          {
            icon: 'person-add-outline',
            label: t('phone.addNew'),
            description: t('phone.addNewDetail'),
            onPress: () => writeContact().catch(showError),
          },
        ]}
      />
    ),
  };
}
