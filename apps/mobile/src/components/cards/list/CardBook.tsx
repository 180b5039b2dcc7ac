import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Fab, OfflineNotice, Tabs } from '../..';
import { useCards } from '../../../hooks/useCards';
import { useCardSearch } from '../../../hooks/useCardSearch';
import { useCardSelection } from '../../../hooks/useCardSelection';
import { useBookOptions, useSelectedBook } from '../../../hooks/useSelectedBook';
import { createStyles, useIsDesktop, usePreferences } from '../../../theme';
import { CardBookBar } from './CardBookBar';
import { CardList } from './CardList';
import { EmptyBookState, NoMatchState } from './CardListEmptyState';
import { CardListHeader } from './CardListHeader';
import { CardSearchBar } from './CardSearchBar';
import { SelectionActions } from './SelectionActions';
import { useCardListCommands } from './useCardListCommands';

const ALL_BOOKS = 'all';

interface CardBookProps {
  /** False while another screen covers the list. */
  isVisible: boolean;
  /** The card that is open beside the list on desktop. */
  openCardId?: string;
}

const ScanFab = memo(function ScanFab({ bookId }: { bookId: string }): ReactElement {
  const { t } = useTranslation('cards');
  const { navigate } = useNavigation();
  return <Fab variant="accent" icon="scan" label={t('scan')} onPress={() => navigate('Scan', { bookId })} />;
});

/** The list of cards with its search and book tabs. During a search the tabs filter the results. */
export function CardBook({ isVisible, openCardId }: CardBookProps): ReactElement {
  const { t } = useTranslation('cards');
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const { sortOrder } = usePreferences();
  const { bookId, selectBook } = useSelectedBook();
  const bookOptions = useBookOptions();
  const searchInputRef = useRef<TextInput>(null);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(ALL_BOOKS);

  const isSearching = query !== '';
  const searchedBookId = bookOptions.find(({ value }) => value === filter)?.value;
  const listedBookId = isSearching ? searchedBookId : bookId;
  const bookCards = useCards(bookId, sortOrder);
  // The search keeps its own scope while the query is empty, so that its index is ready for the first keystroke.
  const result = useCardSearch(query, searchedBookId, sortOrder);
  const cards = useMemo(
    () => (isSearching ? result.cards.concat(result.otherMatches.map(({ card }) => card)) : bookCards),
    [isSearching, result, bookCards],
  );
  const selection = useCardSelection(cards);
  const pressCard = useCardListCommands({ cards, selection, bookId, openCardId, isVisible, searchInputRef });

  function changeQuery(text: string): void {
    setQuery(text);
    if (text === '') setFilter(ALL_BOOKS);
  }

  return (
    <View style={styles.container}>
      <CardBookBar bookId={bookId} cards={cards} selection={selection}>
        <CardSearchBar ref={searchInputRef} bookId={searchedBookId} onChangeQuery={changeQuery} />
        <Tabs
          options={isSearching ? [{ value: ALL_BOOKS, label: t('search.allBooks') }, ...bookOptions] : bookOptions}
          value={listedBookId ?? ALL_BOOKS}
          onChange={isSearching ? setFilter : selectBook}
        />
      </CardBookBar>
      {!isDesktop && <OfflineNotice />}
      <CardList
        cards={cards}
        result={result}
        isSearching={isSearching}
        scrollKey={`${listedBookId}/${sortOrder}/${query}`}
        selection={selection}
        openCardId={openCardId}
        onPressCard={pressCard}
        header={<CardListHeader cardCount={cards.length} />}
        emptyState={
          isSearching ? (
            <NoMatchState onSearchAll={listedBookId ? () => setFilter(ALL_BOOKS) : undefined} />
          ) : (
            <EmptyBookState bookId={bookId} />
          )
        }
      />
      {selection.isActive && isVisible && <SelectionActions selection={selection} />}
      {!selection.isActive && !isDesktop && <ScanFab bookId={bookId} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({ container: { flex: 1, backgroundColor: colors.background } }));
