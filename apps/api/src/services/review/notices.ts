import { runTransaction } from '../../db/store';
import { HOUR_MS, MINUTE_MS } from '../../lib/time';
import { findCards } from '../../models/cards';
import { hasUnfinishedCards, listNoticeBatches, takeReviewNotices } from '../../models/reviewNotices';
import { renderCardsReadyMail } from '../../views/mail/reviewMail';
import type { ServiceContext } from '../context';
import { notifyMember } from '../mail';

/** A batch is mailed this long after its last card, unless more of the member's cards are on their way. */
export const NOTICE_DELAY_MS = MINUTE_MS;
export const MAX_NOTICE_DELAY_MS = HOUR_MS;

function sendNotice(context: ServiceContext, userId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const cards = await findCards(transaction, await takeReviewNotices(transaction, userId));
    const cardCount = cards.filter(({ deletedAt }) => !deletedAt).length;
    if (cardCount === 0) return;
    await notifyMember(transaction, userId, ({ isReviewMailEnabled, language }) =>
      isReviewMailEnabled ? renderCardsReadyMail(language, cardCount, `${context.publicUrl}/app`) : undefined,
    );
  });
}

/** Mails each member whose batch of reviewed cards is complete or has waited long enough. */
export async function sendDueNotices(context: ServiceContext): Promise<void> {
  const now = context.getNow().getTime();
  for (const { userId, firstAt, lastAt } of await listNoticeBatches(context)) {
    const isComplete = now - lastAt.getTime() >= NOTICE_DELAY_MS && !(await hasUnfinishedCards(context, userId));
    if (isComplete || now - firstAt.getTime() >= MAX_NOTICE_DELAY_MS) await sendNotice(context, userId);
  }
}
