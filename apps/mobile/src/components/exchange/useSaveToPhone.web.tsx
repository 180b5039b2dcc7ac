import type { CardSnapshot } from '@deckle/shared';
import { useToast } from '..';
import { shareVCard } from '../../lib/shareVCard';
import type { SaveToPhone } from './useSaveToPhone';

/** A browser has no address book, so the card is downloaded as a vCard. */
export function useSaveToPhone(card: CardSnapshot): SaveToPhone {
  const { showError } = useToast();
  return { saveToPhone: () => shareVCard(card).catch(showError), overlay: null };
}
