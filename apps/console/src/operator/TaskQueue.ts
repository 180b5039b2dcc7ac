import type { OperatorTask, TaskAnswer } from '@deckle/shared';
import { getErrorStatus } from '../api/requestError';

export interface TaskApi {
  leaseTask(heldIds: string[]): Promise<OperatorTask | undefined>;
  loadCrop(task: OperatorTask): Promise<HTMLImageElement>;
  sendAnswer(taskId: string, answer: TaskAnswer): Promise<void>;
  hasTasksForOthers(): Promise<boolean>;
}

export interface LoadedTask extends OperatorTask {
  /** Decoded and ready to show. Absent if it failed to load. */
  image?: HTMLImageElement;
  /** An answer that was undone, or that the server refused with `error`. */
  draft?: TaskAnswer;
  error?: string;
}

type AnsweredTask = LoadedTask & { draft: TaskAnswer };

export interface QueueState {
  /** The task on screen, then the preloaded ones. */
  tasks: LoadedTask[];
  /** The last answer, while it is held back. */
  undoableTask?: AnsweredTask;
  /** Why `tasks` is empty, once that is known. */
  emptyReason?: 'empty' | 'othersOnly';
  answeredCount: number;
  isOffline: boolean;
  wasAnswerDiscarded: boolean;
}

export const UNDO_WINDOW_MS = 4000;
export const POLL_INTERVAL_MS = 2000;
const BUFFERED_TASK_COUNT = 2;

/**
 * An operator's tasks. The next one is leased and decoded ahead of time, so that it shows with no request. An answer
 * is sent when its undo window ends or the next answer is given.
 */
export class TaskQueue {
  private state: QueueState = { tasks: [], answeredCount: 0, isOffline: false, wasAnswerDiscarded: false };
  private readonly listeners = new Set<() => void>();
  /** The answers in transit, by task ID. */
  private readonly deliveries = new Map<string, Promise<void>>();
  private undoTimer?: ReturnType<typeof setTimeout>;
  private isRunning = false;
  private isFilling = false;

  constructor(private readonly api: TaskApi) {}

  getState = (): QueueState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Starts polling, and returns the function that stops it. */
  start(): () => void {
    this.isRunning = true;
    void this.fillBuffer();
    const pollTimer = setInterval(() => void this.fillBuffer(), POLL_INTERVAL_MS);
    return () => {
      this.isRunning = false;
      clearInterval(pollTimer);
    };
  }

  submitAnswer = (answer: TaskAnswer): void => {
    const [task, ...tasks] = this.state.tasks;
    if (!task) return;
    void this.flushAnswers();
    const undoableTask = { ...task, draft: answer, error: undefined };
    this.update({ tasks, undoableTask, answeredCount: this.state.answeredCount + 1, wasAnswerDiscarded: false });
    this.undoTimer = setTimeout(this.flushAnswers, UNDO_WINDOW_MS);
    void this.fillBuffer();
  };

  undoAnswer = (): void => {
    const { undoableTask, tasks, answeredCount } = this.state;
    if (!undoableTask) return;
    clearTimeout(this.undoTimer);
    this.update({ tasks: [undoableTask, ...tasks], undoableTask: undefined, answeredCount: answeredCount - 1 });
  };

  /** Sends the held answer now, and resolves when no answer is in transit. */
  flushAnswers = async (): Promise<void> => {
    const task = this.state.undoableTask;
    clearTimeout(this.undoTimer);
    if (task) {
      this.deliveries.set(
        task.id,
        this.deliverAnswer(task).finally(() => this.deliveries.delete(task.id)),
      );
      this.update({ undoableTask: undefined });
    }
    await Promise.all(this.deliveries.values());
  };

  /** Forgets the task on screen. The server returns it again if it is still leased. */
  reloadTask = (): void => {
    this.update({ tasks: this.state.tasks.slice(1) });
    void this.fillBuffer();
  };

  hasUndeliverableAnswers(): boolean {
    return this.state.isOffline && (this.deliveries.size > 0 || this.state.undoableTask !== undefined);
  }

  private update(changes: Partial<QueueState>): void {
    this.state = { ...this.state, ...changes };
    for (const listener of this.listeners) listener();
  }

  private listHeldIds(): string[] {
    const { tasks, undoableTask } = this.state;
    return [...tasks.concat(undoableTask ?? []).map(({ id }) => id), ...this.deliveries.keys()];
  }

  private async fillBuffer(): Promise<void> {
    if (this.isFilling) return;
    this.isFilling = true;
    try {
      while (this.isRunning && this.state.tasks.length < BUFFERED_TASK_COUNT) if (!(await this.loadNextTask())) break;
    } catch {
      this.update({ isOffline: true });
    } finally {
      this.isFilling = false;
    }
  }

  /** Returns false if the server has no further task. */
  private async loadNextTask(): Promise<boolean> {
    const heldIds = this.listHeldIds();
    const task = await this.api.leaseTask(heldIds);
    if (!task) {
      this.update({ emptyReason: (await this.api.hasTasksForOthers()) ? 'othersOnly' : 'empty', isOffline: false });
      return false;
    }
    // A held task comes back if its lease had expired.
    if (heldIds.includes(task.id)) return true;
    const image = await this.api.loadCrop(task).catch(() => undefined);
    this.update({ tasks: [...this.state.tasks, { ...task, image }], emptyReason: undefined, isOffline: false });
    return true;
  }

  /** Repeats the request until the server accepts or refuses the answer. It counts a repeated answer once. */
  private async deliverAnswer(task: AnsweredTask): Promise<void> {
    try {
      await this.api.sendAnswer(task.id, task.draft);
      this.update({ isOffline: false });
    } catch (error) {
      const status = getErrorStatus(error);
      const refusal = { answeredCount: this.state.answeredCount - 1, isOffline: false };
      if (status === 404) return this.update({ ...refusal, wasAnswerDiscarded: true });
      if (error instanceof Error && status >= 400 && status < 500)
        return this.update({ ...refusal, tasks: [...this.state.tasks, { ...task, error: error.message }] });
      this.update({ isOffline: true });
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
      if (this.isRunning) await this.deliverAnswer(task);
    }
  }
}
