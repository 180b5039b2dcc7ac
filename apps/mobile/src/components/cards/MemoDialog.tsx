import { countCharacters, MAX_MEMO_LENGTH, memoTextSchema } from '@deckle/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptDialog } from '..';

interface MemoDialogProps {
  /** The text of the memo to edit. Absent for a new memo. */
  initialText?: string;
  onSubmit: (text: string) => Promise<unknown>;
  onClose: () => void;
}

export function MemoDialog({ initialText, onSubmit, onClose }: MemoDialogProps): ReactElement {
  const { t } = useTranslation('cards', { keyPrefix: 'memo' });
  return (
    <PromptDialog
      title={t(initialText === undefined ? 'add' : 'edit')}
      input={{ label: t('label'), placeholder: t('placeholder'), multiline: true }}
      schema={memoTextSchema}
      initialValue={initialText}
      getHint={(text) => t('length', { length: countCharacters(text), maxLength: MAX_MEMO_LENGTH })}
      onSubmit={onSubmit}
      onClose={onClose}
    />
  );
}
