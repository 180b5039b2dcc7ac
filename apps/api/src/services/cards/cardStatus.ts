import { cardErrors, hasNameOrCompany, type CardStatus, type FailureReason } from '@deckle/shared';
import { ApiError } from '../../lib/apiError';
import type { StoredCard } from '../../models/storedCard';

// The card's state machine. No other module assigns a status to an existing card.
//
//   processing --recognized--> review --fieldsChanged, reviewEnded--> ready or failed
//   processing --recognized, aborted--> ready or failed
//   failed --restarted--> processing
//   failed --fieldsChanged--> ready

export type CardEvent =
  /** OCR has stored its fields; those that went to operators are `pending`. */
  | { type: 'recognized' }
  /** Digitisation ended with no fields. */
  | { type: 'aborted'; reason: FailureReason }
  /** A user or an operator changed or confirmed fields. */
  | { type: 'fieldsChanged' }
  /** The deadline passed, or the card was withdrawn from the operators. */
  | { type: 'reviewEnded' }
  | { type: 'restarted' };

function settleStatus(card: StoredCard, failureReason: FailureReason = 'no_name_or_company'): StoredCard {
  const hasPendingField = Object.values(card.fieldStates).some((state) => state.verification === 'pending');
  const status: CardStatus = hasPendingField ? 'review' : hasNameOrCompany(card.fields) ? 'ready' : 'failed';
  return { ...card, status, failureReason: status === 'failed' ? failureReason : null };
}

function releasePendingFields(card: StoredCard): StoredCard {
  const states = Object.entries(card.fieldStates).map(([fieldKey, state]) => [
    fieldKey,
    state.verification === 'pending' ? { ...state, verification: 'unverified' } : state,
  ]);
  return { ...card, fieldStates: Object.fromEntries(states) };
}

/** Returns the card after `event`. An event that does not apply in the card's status changes nothing. */
export function applyCardEvent(card: StoredCard, event: CardEvent): StoredCard {
  switch (event.type) {
    case 'recognized':
      return card.status === 'processing' ? settleStatus(card) : card;
    case 'aborted':
      return card.status === 'processing' ? settleStatus(card, event.reason) : card;
    case 'fieldsChanged':
      return card.status === 'processing' ? card : settleStatus(card, card.failureReason ?? undefined);
    case 'reviewEnded':
      return card.status === 'review' ? settleStatus(releasePendingFields(card)) : card;
    case 'restarted':
      return card.status === 'failed' ? { ...card, status: 'processing', failureReason: null } : card;
  }
}

export function requireRecognizedCard(card: StoredCard): void {
  if (card.status === 'processing') throw new ApiError(cardErrors.card_not_final);
}
