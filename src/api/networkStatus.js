import NetInfo, { useNetInfo } from '@react-native-community/netinfo';

// By default NetInfo polls a Google address to test reachability. Only `isConnected` is read here.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** `isConnected` is null until the first reading, which counts as online. */
function isOnline(netInfoState) {
  return netInfoState.isConnected !== false;
}

export function useNetworkStatus() {
  return { isOnline: isOnline(useNetInfo()) };
}

/** Calls `listener(isOnline)` when connectivity changes. Returns a function that unsubscribes. */
export function subscribeToNetworkStatus(listener) {
  let wasOnline = true;
  return NetInfo.addEventListener((state) => {
    if (isOnline(state) === wasOnline) return;
    wasOnline = isOnline(state);
    listener(wasOnline);
  });
}
