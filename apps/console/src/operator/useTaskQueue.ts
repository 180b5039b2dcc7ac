import { useEffect, useState, useSyncExternalStore } from 'react';
import { taskApi } from '../api/tasks';
import { TaskQueue, type QueueState } from './TaskQueue';

export function useTaskQueue(): [QueueState, TaskQueue] {
  const [queue] = useState(() => new TaskQueue(taskApi));
  useEffect(() => queue.start(), [queue]);
  useEffect(() => {
    const listeners = new AbortController();
    const { signal } = listeners;
    addEventListener('pagehide', queue.flushAnswers, { signal });
    addEventListener('beforeunload', (event) => queue.hasUndeliverableAnswers() && event.preventDefault(), { signal });
    return () => listeners.abort();
  }, [queue]);
  return [useSyncExternalStore(queue.subscribe, queue.getState), queue];
}
