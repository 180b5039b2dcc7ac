import {
  countCharacters,
  expertProfileSchema,
  MAX_EXPERT_BIO_LENGTH,
  MAX_EXPERT_TAG_COUNT,
  normalizeLineText,
  type ExpertProfile,
} from '@deckle/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner, FormScreen, Section, SwitchRow, TextField, useToast, useUnsavedChangesGuard } from '..';
import { useUpdateExpertProfile } from '../../api/experts';
import { useProfileCard } from '../../api/profile';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { useGoBack } from '../../navigation/useGoBack';

const TAG_SEPARATOR = /[,;、，；､\n]/;

/** Parses a typed list of tags, and reports a fault in any of them on the input as a whole. */
function createTagTextSchema(tooManyMessage: string): z.ZodType<string[], string> {
  return z.string().transform((text, context) => {
    const tags = text.split(TAG_SEPARATOR).filter(normalizeLineText);
    const { data, error } = expertProfileSchema.shape.fields.safeParse(tags);
    for (const { path, message } of error?.issues ?? []) context.addIssue(path.length > 0 ? message : tooManyMessage);
    return data ?? z.NEVER;
  });
}

export function ExpertProfileForm({ profile }: { profile: ExpertProfile }): ReactElement {
  const { t } = useTranslation(['experts', 'profile']);
  const { navigate } = useNavigation();
  const { showToast } = useToast();
  const goBack = useGoBack();
  const needsCard = useProfileCard().data?.slug === null;
  const { mutateAsync: updateProfile } = useUpdateExpertProfile();
  const tagTextSchema = createTagTextSchema(t('profile.tooManyTags', { limit: MAX_EXPERT_TAG_COUNT }));
  const form = useSubmitForm({
    schema: expertProfileSchema.extend({ fields: tagTextSchema, skills: tagTextSchema }),
    defaultValues: { ...profile, fields: profile.fields.join(', '), skills: profile.skills.join(', ') },
    onSubmit: async (values): Promise<void> => {
      await updateProfile(values);
      disableGuard();
      showToast(t('profile.saved'));
      goBack();
    },
  });
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);
  const { field: visibility } = useController({ control: form.control, name: 'visible' });
  const bioLength = countCharacters(useWatch({ control: form.control, name: 'bio' }));

  return (
    <FormScreen
      title={t('profile.title')}
      onSubmit={form.submitForm}
      isSubmitting={form.isSubmitting}
      error={form.error}
    >
      {needsCard && (
        <Banner
          tone="warning"
          message={t('profile.needsCard')}
          actions={[
            { label: t('profile:setup.title'), onPress: () => navigate('EditMyCard', { returnTo: 'previous' }) },
          ]}
        />
      )}
      <Section footer={t('profile.visibleDescription')}>
        <SwitchRow
          icon="eye-outline"
          title={t('profile.visible')}
          value={visibility.value}
          onValueChange={visibility.onChange}
        />
      </Section>
      {(['fields', 'skills'] as const).map((name) => (
        <TextField
          key={name}
          control={form.control}
          name={name}
          label={t(name)}
          placeholder={t(`profile.${name}Example`)}
          hint={t('profile.tagHint')}
        />
      ))}
      <TextField
        control={form.control}
        name="bio"
        label={t('bio')}
        multiline
        hint={`${bioLength} / ${MAX_EXPERT_BIO_LENGTH}`}
      />
    </FormScreen>
  );
}
