import NetInfo from '@react-native-community/netinfo';

/** Creates the connectivity adapter. Reachability is checked against our server; NetInfo's default is a third party. */
export function createNetwork({ apiUrl }) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    // Android's own check fails on a filtered network, such as a school's, where our server can still answer.
    useNativeReachability: false,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
  });
  return {
    /** Calls `listener(isOnline)` now and at each change. Returns the function that unsubscribes. */
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false && state.isInternetReachable !== false)),
  };
}
