import type { ExpertTags } from '@deckle/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, OptionSheet } from '..';
import { useExpertTags } from '../../api/experts';

interface TagFilterProps {
  kind: keyof ExpertTags;
  /** The empty string stands for any tag. */
  value: string;
  onChange: (tag: string) => void;
}

export function TagFilter({ kind, value, onChange }: TagFilterProps): ReactElement {
  const { t } = useTranslation('experts', { keyPrefix: 'filter' });
  const [isOpen, setIsOpen] = useState(false);
  const tags = useExpertTags().data?.[kind] ?? [];
  return (
    <>
      <Chip
        icon={value ? 'checkmark' : 'chevron-down'}
        label={value ? t('selected', { name: t(kind), tag: value }) : t(kind)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t(kind)}
        options={['', ...tags].map((tag) => ({ value: tag, label: tag || t('any') }))}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
