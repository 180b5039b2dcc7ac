import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { addMilliseconds, HOUR_MS } from '../../apps/api/src/lib/time';
import { insertAnswerRecords } from '../../apps/api/src/models/answerRecords';
import { listStaffMembers } from '../../apps/api/src/models/staff';
import { digitizeCard } from '../../apps/api/src/pipeline/digitizeCard';
import { createOcrEngine } from '../../apps/api/src/pipeline/ocr/createOcrEngine';
import type { ServiceContext } from '../../apps/api/src/services/context';
import { CARD_FIXTURE_DIRECTORY } from '../paths';
import { addRecognizedCard } from '../recognizedCard';
import type { SeededMembers } from './accounts';

const SHIFT_HOURS = 8;

/** Gives each operator one past shift, so that the supervisor's charts have something to show. */
async function seedAnswerHistory(context: ServiceContext): Promise<void> {
  const operators = (await listStaffMembers(context)).filter(({ role }) => role === 'operator');
  const records = operators.flatMap(({ id: operatorId }, operatorIndex) =>
    Array.from({ length: 900 - 170 * operatorIndex }, (_record, index) => ({
      taskId: randomUUID(),
      operatorId,
      score: index % 20 === 0 ? Number(index >= 20 * operatorIndex) : null,
      answeredAt: addMilliseconds(context.getNow(), -(0.7 * operatorIndex + Math.random()) * SHIFT_HOURS * HOUR_MS),
    })),
  );
  await insertAnswerRecords(context, records);
}

/** Leaves one card in `review`, however confident OCR is of it. */
export async function seedReview(context: ServiceContext, { maya }: SeededMembers): Promise<void> {
  const front = await readFile(join(CARD_FIXTURE_DIRECTORY, 'images', 'english-shadow.jpg'));
  const engine = await createOcrEngine();
  const result = await digitizeCard(engine, { front }).finally(() => engine.close());
  await addRecognizedCard(context, maya, front, { ...result, reviewFields: ['fullName', 'company', 'title', 'email'] });
  await seedAnswerHistory(context);
}
