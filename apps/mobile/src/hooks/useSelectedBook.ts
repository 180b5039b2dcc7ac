import { PERSONAL_BOOK_ID } from '@deckle/shared';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../theme';
import { useBook, useBooks } from './useBooks';

/** The book whose tab is open. It reverts to the personal book when the user loses access to a shared one. */
export function useSelectedBook(): { bookId: string; selectBook: (bookId: string) => void } {
  const { selectedBookId, updatePreferences } = usePreferences();
  return {
    bookId: useBook(selectedBookId)?.id ?? PERSONAL_BOOK_ID,
    selectBook: (bookId) => updatePreferences({ selectedBookId: bookId }),
  };
}

/** Returns the personal book followed by the shared books, as options for tabs and pickers. */
export function useBookOptions(): { value: string; label: string }[] {
  const { t } = useTranslation();
  return [
    { value: PERSONAL_BOOK_ID, label: t('personalBook') },
    ...useBooks().map(({ id, name }) => ({ value: id, label: name })),
  ];
}
