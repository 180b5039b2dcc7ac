import { CardDetailScreen } from '../../screens/cards/CardDetailScreen';
import { EditCardScreen } from '../../screens/cards/EditCardScreen';
import { NewCardScreen } from '../../screens/cards/NewCardScreen';
import { TrashScreen } from '../../screens/cards/TrashScreen';
import type { RouteTable } from '../types';

export type CardsParamList = {
  CardDetail: { cardId: string };
  EditCard: { cardId: string };
  NewCard: { bookId?: string } | undefined;
  Trash: undefined;
};

export const cardRoutes: RouteTable<CardsParamList> = {
  CardDetail: { path: 'cards/:cardId', tab: 'Cards', component: CardDetailScreen },
  EditCard: { path: 'cards/:cardId/edit', tab: 'Cards', component: EditCardScreen },
  NewCard: { path: 'cards/new', tab: 'Cards', component: NewCardScreen },
  Trash: { path: 'trash', tab: 'Cards', component: TrashScreen },
};
