import type { OcrEngine } from '../pipeline/types';
import { digitizeStoredCard } from '../services/cards/digitization';
import { abortDigitization, digitizeCardJob } from '../services/cards/digitizationQueue';
import { defineJobHandler, type JobHandler } from './jobHandler';
import { createProfileScanJobHandler } from './profileJobs';

export function createRecognitionJobHandlers(engine: OcrEngine): JobHandler[] {
  return [
    defineJobHandler(digitizeCardJob, (context, { cardId }) => digitizeStoredCard(context, engine, cardId), {
      onExhausted: (context, { cardId }) => abortDigitization(context, cardId, 'unreadable_image'),
    }),
    createProfileScanJobHandler(engine),
  ];
}
