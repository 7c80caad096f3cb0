import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

import { signInSchema, signUpSchema } from "../../domain/account-schemas.js";
import { parseInput } from "../../domain/validation.js";
import { assertFormatVersion, writeFormatVersion } from "../storage/format-version.js";
import { createJsonStorage } from "../storage/json-storage.js";
import { createSessionStorage } from "../storage/session-storage.js";
import { ignoreStorageError } from "../storage/storage-error.js";
import { createApiClient } from "../sync/api-client.js";
import { ignoreApiError } from "../sync/api-error.js";
import { countUnsentWork } from "../sync/queue-entries.js";
import { removeExportFiles } from "./export-files.js";
import { openWorkspace } from "./workspace.js";

/** Creates the store of who is signed in, with the actions that change it. */
export function createSessionStore({ services }) {
  const storage = createJsonStorage(services);
  const sessionStorage = createSessionStorage({ storage, random: services.random });
  // One transition at a time, so that two workspaces never write to the same keys.
  const runTransition = pLimit(1);
  const store = createStore(() => ({
    /** "loading", "failed", "signedOut", "signedIn" or "revoked". */
    status: "loading",
    workspace: null,
    loadError: null,
    lastSignOut: null,
  }));
  let currentSession = null;

  async function endSession() {
    const { workspace } = store.getState();
    await workspace.closeConnection();
    currentSession = null;

    const lastSignOut = {
      email: workspace.user.email,
      counts: countUnsentWork(workspace.queue.getEntries()),
    };
    await sessionStorage.writeLastSignOut(lastSignOut).catch(ignoreStorageError);
    store.setState({ status: "signedOut", workspace: null, lastSignOut });
  }

  async function lockRevokedSession() {
    currentSession = { ...currentSession, isRevoked: true };
    const { workspace } = store.getState();
    await workspace.closeConnection();
    await sessionStorage.writeSession(currentSession).catch(ignoreStorageError);
    // Earlier reports hold downloaded project data.
    await removeExportFiles(workspace).catch(ignoreStorageError);
    store.setState({ status: "revoked" });
  }

  async function handleSessionError(session, error) {
    if (session !== currentSession) return;
    if (error.code === "device_revoked") return lockRevokedSession();
    // A token that a full disk keeps stored gets the same response after the next launch.
    await sessionStorage.removeSession().catch(ignoreStorageError);
    await endSession();
  }

  async function openSession(session) {
    const workspace = await openWorkspace({
      services,
      storage,
      session,
      onSessionError: (error) => runTransition(handleSessionError, session, error),
    });
    currentSession = session;
    if (!session.isRevoked) workspace.scheduler.startSync();
    store.setState({ status: session.isRevoked ? "revoked" : "signedIn", workspace });
  }

  async function registerAndOpenSession({ token, user }) {
    const { platform, appVersion } = services.config;
    await writeFormatVersion(storage);
    const installationId = await sessionStorage.getInstallationId();
    const device = await createApiClient({ services, token }).registerDevice({
      platform,
      appVersion,
      installationId,
    });
    const session = { token, user, deviceId: device.id, isRevoked: false };
    await sessionStorage.writeSession(session);
    await openSession(session);
  }

  async function restoreSession() {
    store.setState({ status: "loading" });
    try {
      await assertFormatVersion(storage);
      const session = await sessionStorage.readSession();
      if (session) await openSession(session);
      else
        store.setState({
          status: "signedOut",
          lastSignOut: await sessionStorage.readLastSignOut(),
        });
    } catch (loadError) {
      // An unreadable store is never treated as an empty one.
      store.setState({ status: "failed", loadError });
    }
  }

  async function signIn(input) {
    await registerAndOpenSession(
      await createApiClient({ services }).signIn(parseInput(signInSchema, input)),
    );
  }

  async function signUp(input) {
    await registerAndOpenSession(
      await createApiClient({ services }).signUp(parseInput(signUpSchema, input)),
    );
  }

  async function signOut() {
    if (!currentSession) return;
    const { token } = currentSession;
    await sessionStorage.removeSession();
    await endSession();
    // Not awaited: signing out must also work with no connection.
    createApiClient({ services, token }).signOut().catch(ignoreApiError);
  }

  return {
    ...store,
    restoreSession: () => runTransition(restoreSession),
    signIn: (input) => runTransition(signIn, input),
    signUp: (input) => runTransition(signUp, input),
    signOut: () => runTransition(signOut),
    closeConnection: () => runTransition(() => store.getState().workspace?.closeConnection()),
  };
}
