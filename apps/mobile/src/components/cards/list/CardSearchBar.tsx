import { startTransition, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { SearchBar } from '../..';
import { useServerMatches } from '../../../hooks/useCardSearch';

interface CardSearchBarProps {
  /** Absent when every book is searched. */
  bookId?: string;
  onChangeQuery: (query: string) => void;
  ref: Ref<TextInput>;
}

/** Holds the typed text itself, so that a keystroke renders the list once, in a transition. */
export function CardSearchBar({ bookId, onChangeQuery, ref }: CardSearchBarProps): ReactElement {
  const { t } = useTranslation('cards', { keyPrefix: 'search' });
  const [text, setText] = useState('');
  useServerMatches(text, bookId);

  function changeText(nextText: string): void {
    setText(nextText);
    startTransition(() => onChangeQuery(nextText.trim()));
  }

  return (
    <SearchBar ref={ref} label={t('label')} placeholder={t('placeholder')} value={text} onChangeText={changeText} />
  );
}
