import { changeDiscarded, changeRetried } from '../store/actions';
import { useAppSelector, useDataLayer } from '../store/DataProvider';
import { selectRejectedEntries } from '../store/selectors';
import type { OutboxEntry } from '../store/types';

interface RejectedChanges {
  rejectedChanges: Required<OutboxEntry>[];
  retryChange: (id: string) => void;
  discardChange: (id: string) => void;
}

/** Returns the changes that the server has refused, for one card or for all. They stay until the user decides. */
export function useRejectedChanges(cardId?: string): RejectedChanges {
  const { store } = useDataLayer();
  const entries = useAppSelector(selectRejectedEntries);
  return {
    rejectedChanges: cardId ? entries.filter(({ change }) => change.cardId === cardId) : entries,
    retryChange: (id) => store.dispatch(changeRetried(id)),
    discardChange: (id) => store.dispatch(changeDiscarded(id)),
  };
}
