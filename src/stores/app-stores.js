import { createLocationStore } from "./location-store.js";
import { createSessionStore } from "./session-store.js";

/** Creates the stores that exist before sign-in. The session store opens the user's workspace. */
export function createAppStores({ services }) {
  const session = createSessionStore({ services });
  const location = createLocationStore({ services });
  let unsubscribe = null;

  return {
    services,
    session,
    location,

    startStores() {
      unsubscribe = services.appState.subscribe((isActive) => {
        if (isActive) location.refreshAccess();
      });
      return session.restoreSession();
    },

    stopStores() {
      unsubscribe();
      location.stopWatching();
      return session.closeConnection();
    },
  };
}
