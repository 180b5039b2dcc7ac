import { useMemo } from 'react';
import { createCardActions, type CardActions } from '../store/cardActions';
import { useDataLayer } from '../store/DataProvider';

export function useCardActions(): CardActions {
  const { store } = useDataLayer();
  return useMemo(() => createCardActions(store), [store]);
}
