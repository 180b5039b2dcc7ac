import type { CardLanguage, FieldKey } from '@deckle/shared';

export type TaskState = 'open' | 'done' | 'unreadable';

export interface ReviewTables {
  transcriptionTasks: {
    id: string;
    /** Null for a generated crop with a known answer. */
    cardId: string | null;
    fieldKey: FieldKey;
    language: CardLanguage;
    partitionNumber: number;
    cropPath: string;
    state: TaskState;
    contentEncrypted: Buffer;
    /** The last operator to lease the task. The lease may have expired. */
    leaseHolderId: string | null;
    leaseExpiresAt: Date | null;
    /** When the task stops waiting for an answer: the deadline, or earlier if it already has one. */
    timeoutAt: Date;
    deadlineAt: Date;
    createdAt: Date;
  };
  /** Kept for as long as the card, so that a second review shows no operator another partition. */
  partitionAssignments: {
    cardId: string;
    operatorId: string;
    /** Null if the operator may see no more of the card. */
    partitionNumber: number | null;
  };
  /** One row per answer, with no text and no reference to a card. It outlives its task. */
  answerRecords: {
    taskId: string;
    operatorId: string;
    /** 1 or 0 for a crop with a known answer, otherwise null. */
    score: number | null;
    answeredAt: Date;
  };
  /** Reviewed cards whose owner has not been mailed yet. */
  reviewNotices: { cardId: string; userId: string; createdAt: Date };
}
