import { randomUUID } from "node:crypto";

import { getAppStores } from "../src/stores/app-stores.js";
import { getSyncStatus } from "../src/sync/sync-status.js";
import { createFakePhone } from "./fakes/phone.js";

/** Returns the sign-up fields of a new account. */
export function buildAccount(displayName = "Field worker A") {
  return { email: `${randomUUID()}@example.org`, password: randomUUID(), displayName };
}

/** Runs the app's real stores and sync code on a fake phone, with no screens. */
export async function startDevice(options) {
  const phone = createFakePhone(options);

  const device = {
    phone,
    stores: null,
    account: null,

    get session() {
      return device.stores.session;
    },
    get workspace() {
      return device.session.getState().workspace;
    },

    getProject: (projectId) => device.workspace.projectStore.getProject(projectId),
    getEntries: () => device.workspace.queue.getEntries(),
    syncNow: () => device.workspace.scheduler.requestSync(),
    goOffline: () => phone.network.setConnected(false),

    goOnline() {
      phone.network.setConnected(true);
      return device.syncNow();
    },

    getSyncStatus() {
      const { projectStore, syncStore } = device.workspace;
      return getSyncStatus({
        entries: device.getEntries(),
        ...projectStore.getState(),
        syncState: syncStore.getState(),
      });
    },

    async launchApp() {
      device.stores = getAppStores(phone.createServices());
      await device.stores.sessionRestored;
    },

    /** Ends the app with no chance to finish what it is doing. */
    killApp() {
      phone.killApp();
      // Not awaited: these only clear timers, and a killed call never returns.
      device.stores.stopStores();
      device.workspace?.closeConnection();
    },

    restartApp() {
      device.killApp();
      return device.launchApp();
    },

    async signUp(displayName) {
      device.account = buildAccount(displayName);
      await device.session.signUp(device.account);
      await device.syncNow();
    },

    async signIn(account = device.account) {
      await device.session.signIn(account);
      await device.syncNow();
    },
  };

  await device.launchApp();
  return device;
}
