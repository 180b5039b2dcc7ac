import { FIELD_KEYS, type ProfileCard, type ProfileScan } from '@deckle/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Banner, FormScreen, Section, SwitchRow, useToast, useUnsavedChangesGuard } from '..';
import { useUpdateProfileCard } from '../../api/profile';
import { useMediaUri } from '../../hooks/useMediaUri';
import { useCurrentUser } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { CardFormFields, useCardForm, type CardFormValues } from '../cards/CardFormFields';

interface MyCardFormProps {
  title: string;
  profile: ProfileCard;
  /** A finished scan, whose readings replace the saved values in the form. */
  scan?: ProfileScan;
  onSaved: () => void;
}

export function MyCardForm({ title, profile, scan, onSaved }: MyCardFormProps): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'form' });
  const { showToast } = useToast();
  const { displayName, workEmail, email } = useCurrentUser();
  const update = useUpdateProfileCard();
  const accountFields = { fullName: displayName, email: workEmail ?? email };
  const form = useCardForm(profile.slug || scan ? { ...profile.fields, ...scan?.fields } : accountFields);
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty || scan !== undefined);
  const [isScanShown, setIsScanShown] = useState(profile.photo?.kind !== 'portrait');
  const scanUri = useMediaUri(scan?.imagePath);
  const hints = Object.fromEntries((scan?.reviewFields ?? []).map((fieldKey) => [fieldKey, t('checkHint')]));

  function saveCard(values: CardFormValues): void {
    const changedKeys = FIELD_KEYS.filter((fieldKey) => values[fieldKey] !== (profile.fields[fieldKey] ?? ''));
    const fields = Object.fromEntries(changedKeys.map((fieldKey) => [fieldKey, values[fieldKey]]));
    const onSuccess = (): void => {
      disableGuard();
      showToast(t(profile.slug ? 'saved' : 'issued'));
      onSaved();
    };
    update.mutate({ fields, photoScanId: isScanShown ? scan?.id : undefined }, { onSuccess });
  }

  return (
    <FormScreen
      title={title}
      onSubmit={form.handleSubmit(saveCard)}
      isSubmitting={update.isPending}
      error={update.error}
    >
      <Banner icon="globe-outline" title={scan && t('scanNotice')} message={t('publicNotice')} />
      {scan && (
        <Section>
          <Image
            source={{ uri: scanUri }}
            accessibilityLabel={t('scanImage')}
            resizeMode="contain"
            style={styles.scan}
          />
          <SwitchRow title={t('showScan')} value={isScanShown} onValueChange={setIsScanShown} />
        </Section>
      )}
      <CardFormFields form={form} hints={hints} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ scan: { height: 200, margin: spacing.md } });
