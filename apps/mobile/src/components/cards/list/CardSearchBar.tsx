import { startTransition, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { SearchBar } from '../..';

interface CardSearchBarProps {
  onChangeQuery: (query: string) => void;
  ref: Ref<TextInput>;
}

/** Holds the typed text itself, so that a keystroke renders the list once, in a transition. */
export function CardSearchBar({ onChangeQuery, ref }: CardSearchBarProps): ReactElement {
  const { t } = useTranslation('cards', { keyPrefix: 'search' });
  const [text, setText] = useState('');

  function changeText(nextText: string): void {
    setText(nextText);
    startTransition(() => onChangeQuery(nextText.trim()));
  }

  return (
    <SearchBar ref={ref} label={t('label')} placeholder={t('placeholder')} value={text} onChangeText={changeText} />
  );
}
