// Sessions, joining projects, and the choices of Sync detail.

import { addMember } from "../../dev/fake-api/add-member.js";
import { removeDownloadedData, removeProjectCopy } from "../../src/stores/local-data-actions.js";
import { discardEntries, retryEntries, retrySync } from "../../src/stores/sync-actions.js";
import { discardQueuedPhotos } from "../../src/sync/queue-cleanup.js";
import { pickRecord } from "./pick-record.js";

/** Signs in the phone's owner, or sometimes a teammate who borrows the phone. */
export async function signIn({ random, users, device }) {
  const account = random.getBoolean(0.7) ? device.account : random.pickItem(users).account;
  device.users.add(users.find((user) => user.account === account));
  device.phone.network.setConnected(true);
  await device.session.signIn(account);
}

/** Signs out, whatever is still queued. */
export async function signOut({ device }) {
  await device.session.signOut();
}

/** Ends the user's sessions on the server, so that their next request gets a 401. */
export async function expireSessions({ server, device }) {
  await server.deleteSessions(device.workspace.user.id);
}

/** Revokes the device on the server, which locks the app at its next request. */
export async function revokeDevice({ server, device }) {
  await server.revokeDevice(device.workspace.deviceId);
}

/** Deletes the downloaded data of a revoked device and signs out, as its only screen does. */
export async function signOutRevokedDevice({ ledger, device }) {
  for (const save of ledger.listKeptSaves(device)) save.isCopyRemoved = true;
  await removeDownloadedData(device.workspace);
  await device.session.signOut();
}

/** Deletes the read-only copy of a project from which the user was removed. */
export async function removeReadOnlyCopy({ random, ledger, device }) {
  const project = pickRecord(
    random,
    device.listProjects().filter(({ role }) => role === null),
  );
  if (!project) return;
  for (const save of ledger.listKeptSaves(device))
    save.isCopyRemoved ||= save.write.payload.projectId === project.id;
  await removeProjectCopy(device.workspace, project.id);
}

/** Makes the user a member of a project that they never joined or were removed from. */
export async function joinProject({ random, server, device }) {
  const { user } = device.workspace;
  const project = pickRecord(random, await server.listProjectsWithout(user.id));
  if (!project) return;
  const role = random.pickItem(["admin", "editor"]);
  await addMember({ repositories: server.repositories, projectId: project.id, user, role });
}

/** Presses "Retry now", or the Retry of one warning. Later steps deliver the requests. */
export async function pressRetry({ random, device }) {
  const entries = random.pickItem(device.getSyncStatus().warnings)?.entries;
  if (entries && random.getBoolean(0.5)) retryEntries(device.workspace, entries);
  else retrySync(device.workspace);
}

/** Discards what a warning lists, or dismisses it. */
export async function clearWarning({ ledger, device: { workspace } }, { id, photos, entries }) {
  if (photos) {
    for (const photo of photos) ledger.discardedIds.add(photo.id);
    await discardQueuedPhotos(workspace, photos);
  } else if (entries) {
    for (const { write } of entries) ledger.discardedIds.add(write.id);
    await discardEntries(workspace, entries);
  } else {
    await workspace.syncStore.dismissNotice(id);
  }
}

/** Applies `clearWarning` to one of the device's warnings. */
export async function clearRandomWarning(context) {
  const warning = context.random.pickItem(context.device.getSyncStatus().warnings);
  if (warning) await clearWarning(context, warning);
}
