import NetInfo from '@react-native-community/netinfo';

// NetInfo's reachability probe calls a third-party URL. The API's own responses tell whether it is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener` with the current state of the network interface and at each change. Returns the unsubscriber. */
export function subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void {
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}
