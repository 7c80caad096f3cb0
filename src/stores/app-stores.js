import { createLocationStore } from "./location-store.js";
import { createSessionStore } from "./session-store.js";

const storesByServices = new WeakMap();

function startAppStores(services) {
  const session = createSessionStore({ services });
  const location = createLocationStore({ services });
  const unsubscribe = services.appState.subscribe((isActive) => {
    if (isActive) location.refreshAccess();
  });

  return {
    services,
    session,
    location,
    sessionRestored: session.restoreSession(),

    async stopStores() {
      unsubscribe();
      await Promise.all([location.stopWatching(), session.closeConnection()]);
    },
  };
}

/**
 * Returns the stores that exist before sign-in, starting them on the first call. They outlive the
 * React tree, which Android can unmount and mount again while the camera is open.
 */
export function getAppStores(services) {
  if (!storesByServices.has(services)) storesByServices.set(services, startAppStores(services));
  return storesByServices.get(services);
}
