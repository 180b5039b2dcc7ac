type Listener = (state: { isConnected: boolean }) => void;

const listeners = new Set<Listener>();
let isConnected = true;

export function setConnected(value: boolean) {
  isConnected = value;
  for (const listener of listeners) listener({ isConnected });
}

export default {
  configure: jest.fn(),
  addEventListener(listener: Listener) {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },
};
