import { useCallback, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, type ListRenderItemInfo, type ViewToken } from 'react-native';
import { FAB_CLEARANCE, Text } from '../..';
import type { CardSelection } from '../../../hooks/useCardSelection';
import { formatMonth } from '../../../i18n';
import type { LocalCard } from '../../../store/types';
import { createStyles, usePreferences } from '../../../theme';
import { useSyncRefreshControl } from '../../Sync';
import { CardRow, type CardRowProps, type SearchResult } from './CardRow';
import { WebListCell } from './WebListCell';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 100 };
const SCROLLING_WINDOW_SIZE = 7;
/** Each keystroke can replace every row, so a search updates its rows in place instead of remounting them. */
const SEARCH_LIST_PROPS = { initialNumToRender: 8, keyExtractor: (_card: LocalCard, index: number) => String(index) };

interface CardListProps {
  /** During a search, the cards of `result` followed by the cards of its other matches. */
  cards: LocalCard[];
  result: SearchResult;
  isSearching: boolean;
  /** The list scrolls to its top when this changes. */
  scrollKey: string;
  selection: CardSelection;
  openCardId?: string;
  onPressCard: CardRowProps['onPress'];
  header: ReactElement;
  emptyState: ReactElement;
}

function getMonthIndex({ createdAt }: LocalCard): number {
  const date = new Date(createdAt);
  return date.getFullYear() * 12 + date.getMonth();
}

export function CardList({
  cards,
  result,
  isSearching,
  scrollKey,
  selection,
  openCardId,
  onPressCard,
  header,
  emptyState,
}: CardListProps): ReactElement {
  const { t } = useTranslation('cards');
  const styles = useStyles();
  const { sortOrder } = usePreferences();
  const refreshControl = useSyncRefreshControl();
  const listRef = useRef<FlatList<LocalCard>>(null);
  const [lastScrolledKey, setLastScrolledKey] = useState<string>();
  const viewableItemsRef = useRef<ViewToken[]>([]);
  const trackViewableItems = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    viewableItemsRef.current = viewableItems;
  }, []);

  const revealCard = useEffectEvent((cardId: string) => {
    const index = cards.findIndex(({ id }) => id === cardId);
    const isViewable = viewableItemsRef.current.some((token) => token.index === index);
    if (index >= 0 && !isViewable) listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  });
  useEffect(() => {
    if (openCardId) revealCard(openCardId);
  }, [openCardId]);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [scrollKey]);

  function getHeading(card: LocalCard, index: number): string | undefined {
    if (isSearching) return index === result.cards.length ? t('search.otherMatches') : undefined;
    const previousCard = cards[index - 1];
    const startsMonth = sortOrder === 'newest' && previousCard && getMonthIndex(previousCard) !== getMonthIndex(card);
    return startsMonth ? formatMonth(card.createdAt) : undefined;
  }

  function renderItem({ item: card, index }: ListRenderItemInfo<LocalCard>): ReactElement {
    const heading = getHeading(card, index);
    return (
      <>
        {heading ? (
          <Text headingLevel={2} variant="label" color="textMuted" style={styles.heading}>
            {heading}
          </Text>
        ) : null}
        <CardRow
          card={card}
          otherMatch={result.otherMatches[index - result.cards.length]}
          getMatchRanges={isSearching ? result.getMatchRanges : undefined}
          isOpen={card.id === openCardId}
          isSelected={selection.isActive ? selection.selectedIds.has(card.id) : undefined}
          onPress={onPressCard}
          onLongPress={selection.toggleCard}
        />
      </>
    );
  }

  return (
    <FlatList
      // Without a remount, the first keystroke would fill the larger window that browsing left behind.
      key={isSearching ? 'search' : 'browse'}
      ref={listRef}
      data={cards}
      renderItem={renderItem}
      CellRendererComponent={Platform.OS === 'web' ? WebListCell : undefined}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      refreshControl={refreshControl}
      {...(isSearching && SEARCH_LIST_PROPS)}
      // Results have no off-screen rows until the user scrolls them.
      windowSize={isSearching && lastScrolledKey !== scrollKey ? 1 : SCROLLING_WINDOW_SIZE}
      onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && setLastScrolledKey(scrollKey)}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={trackViewableItems}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false })
      }
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  content: { flexGrow: 1, paddingBottom: FAB_CLEARANCE },
  heading: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
