import { bookEndpoints } from '@deckle/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptDialog } from '..';

interface BookNameDialogProps {
  /** The name of the book to rename. Absent for a new book. */
  currentName?: string;
  onSubmit: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function BookNameDialog({ currentName, ...props }: BookNameDialogProps): ReactElement {
  const { t } = useTranslation('books');
  return (
    <PromptDialog
      title={t(currentName ? 'book.rename' : 'create')}
      input={{ label: t('name') }}
      schema={bookEndpoints.createBook.body.shape.name}
      initialValue={currentName}
      submitLabel={currentName ? undefined : t('createSubmit')}
      {...props}
    />
  );
}
