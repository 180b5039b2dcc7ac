/** Coordination between the browser tabs that share one session. A native app has a single instance. */

export interface TabChannel<Message> {
  post: (message: Message) => void;
  close: () => void;
}

export function openTabChannel<Message>(_name: string, _onMessage: (message: Message) => void): TabChannel<Message> {
  return { post: () => undefined, close: () => undefined };
}

/** Runs `task` while no other tab runs a task with the same `lockName`. */
export function runWithTabLock<Result>(_lockName: string, task: () => Promise<Result>): Promise<Result> {
  return task();
}
