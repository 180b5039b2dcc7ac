import type { TabChannel } from './tabs';

export function openTabChannel<Message>(name: string, onMessage: (message: Message) => void): TabChannel<Message> {
  const channel = new BroadcastChannel(name);
  let isOpen = true;
  channel.onmessage = (event: MessageEvent<Message>) => onMessage(event.data);
  return {
    post: (message) => isOpen && channel.postMessage(message),
    close: () => {
      isOpen = false;
      channel.close();
    },
  };
}

export async function runWithTabLock<Result>(lockName: string, task: () => Promise<Result>): Promise<Result> {
  // The Web Locks API exists only in secure contexts.
  return window.isSecureContext ? navigator.locks.request(lockName, task) : task();
}
