import type { SharedBook } from '@deckle/shared';
import { useTranslation } from 'react-i18next';
import { useCardCounts } from '../../hooks/useCards';

/** Returns a function that formats a book's numbers of cards and members. */
export function useBookSummary(): (book: SharedBook) => string {
  const { t } = useTranslation(['books', 'common']);
  const cardCounts = useCardCounts();
  return ({ id, memberCount }) =>
    `${t('common:cardCount', { count: cardCounts[id] ?? 0 })} · ${t('memberCount', { count: memberCount })}`;
}
