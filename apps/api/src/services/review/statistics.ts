import { ACCURACY_WINDOW_DAYS, CARD_LANGUAGES, type ReviewStatistics } from '@deckle/shared';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../lib/time';
import { deleteAnswerRecords } from '../../models/answerRecords';
import {
  countAnswersByHour,
  countCardsNearDeadline,
  countKnownAnswersByScore,
  countOpenTasksByLanguage,
  findOldestTaskTime,
} from '../../models/reviewStatistics';
import { listStaffMembers } from '../../models/staff';
import type { ServiceContext } from '../context';
import { listAvailableOperators } from './operatorPool';

const THROUGHPUT_HOUR_COUNT = 24;

function getAccuracyCutoff(context: ServiceContext): Date {
  return addMilliseconds(context.getNow(), -ACCURACY_WINDOW_DAYS * DAY_MS);
}

function sumAnswers(rows: { answerCount: number }[]): number {
  return rows.reduce((sum, row) => sum + row.answerCount, 0);
}

/** Returns counts and durations only: nothing in the result refers to a card or a member. */
export async function getReviewStatistics(context: ServiceContext): Promise<ReviewStatistics> {
  const now = context.getNow().getTime();
  const firstHour = new Date((Math.floor(now / HOUR_MS) - THROUGHPUT_HOUR_COUNT + 1) * HOUR_MS);
  const [staff, availableOperators, queues, oldestTaskTime, nearDeadlineCardCount, answers, knownAnswers] =
    await Promise.all([
      listStaffMembers(context),
      listAvailableOperators(context),
      countOpenTasksByLanguage(context),
      findOldestTaskTime(context),
      countCardsNearDeadline(context),
      countAnswersByHour(context, firstHour),
      countKnownAnswersByScore(context, getAccuracyCutoff(context)),
    ]);
  return {
    queues: CARD_LANGUAGES.map((language) => ({
      language,
      openTaskCount: queues.find((queue) => queue.language === language)?.openTaskCount ?? 0,
      operatorCount: availableOperators.filter(({ languages }) => languages.includes(language)).length,
    })),
    oldestTaskAgeMinutes: oldestTaskTime && Math.floor((now - oldestTaskTime.getTime()) / MINUTE_MS),
    nearDeadlineCardCount,
    throughput: Array.from({ length: THROUGHPUT_HOUR_COUNT }, (_entry, hourIndex) => ({
      hour: addMilliseconds(firstHour, hourIndex * HOUR_MS).toISOString(),
      answerCount: sumAnswers(answers.filter((row) => row.hourIndex === hourIndex)),
    })),
    operators: staff
      .filter(({ role }) => role === 'operator')
      .map((operator) => {
        const ownKnownAnswers = knownAnswers.filter((row) => row.operatorId === operator.id);
        return {
          ...operator,
          isActive: availableOperators.some(({ id, isActive }) => id === operator.id && isActive),
          answerCount: sumAnswers(answers.filter((row) => row.operatorId === operator.id)),
          knownAnswerCount: sumAnswers(ownKnownAnswers),
          correctAnswerCount: sumAnswers(ownKnownAnswers.filter(({ score }) => score === 1)),
        };
      }),
  };
}

export function deleteOldAnswerRecords(context: ServiceContext): Promise<void> {
  return deleteAnswerRecords(context, getAccuracyCutoff(context));
}
