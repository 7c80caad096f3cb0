import NetInfo from "@react-native-community/netinfo";

/** Creates the connectivity service. It reports the network link, not the server's health. */
export function createConnectivity({ appState }) {
  // On iOS the default probes a third-party host. Configuring drops every existing listener.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    /**
     * Calls `listener(isConnected)` with the current state and on each change. Returns a function
     * that unsubscribes.
     */
    subscribe(listener) {
      let wasConnected;
      const unsubscribeFromNetwork = NetInfo.addEventListener((state) => {
        // An unknown state (null) counts as connected, so that a request is still attempted.
        const isConnected = state.isConnected !== false;
        if (isConnected === wasConnected) return;
        wasConnected = isConnected;
        listener(isConnected);
      });
      // iOS does not deliver the network changes that happen in the background.
      const unsubscribeFromAppState = appState.subscribe((isActive) => {
        if (isActive) NetInfo.refresh();
      });

      return () => {
        unsubscribeFromNetwork();
        unsubscribeFromAppState();
      };
    },
  };
}
