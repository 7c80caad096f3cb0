import { LIMITS } from "../../domain/limits.js";
import { isWriteAccepted } from "../../domain/writes/outcomes.js";
import { getMaxByteLength } from "../storage/byte-length.js";
import { createDependencyTracker, isRefusedForPermission, isUnsent } from "./queue-entries.js";

// Well below the server's limit, so that a batch also fits the request timeout on a weak signal.
const MAX_BATCH_BYTES = 256 * 1024;

function isAcknowledgement(entry, result) {
  // The server has no row for a photo that was removed before its upload.
  const isCancelledUpload = entry.write.entity === "photo" && result.reason === "record_not_found";
  return isWriteAccepted(result) || isCancelledUpload;
}

function listNotices({ projectId, labels, write }, { warning, reason, staleFields }) {
  const subject = { projectId, ...labels, entity: write.entity, recordId: write.payload.id };
  const notices = [];
  if (warning) notices.push({ ...subject, ...warning, id: `${write.id}.code` });
  if (reason === "stale_write")
    notices.push({ ...subject, code: reason, staleFields, id: `${write.id}.stale` });
  return notices;
}

async function pushBatch({ api, queue, syncStore }, batch, dependencies) {
  const { results, serverTime } = await api.pushWrites(batch.map((entry) => entry.write));

  const updatesByWriteId = new Map();
  for (const [index, entry] of batch.entries()) {
    const result = results[index];
    if (isAcknowledgement(entry, result)) {
      updatesByWriteId.set(entry.write.id, { state: "acknowledged", refusalReason: null });
      for (const notice of listNotices(entry, result))
        await syncStore.addNotice({ ...notice, at: serverTime });
      continue;
    }
    // A write that failed only because an earlier one did stays pending behind that one.
    if (!dependencies.isHeldBack(entry)) {
      const refusalReason = result.result === "rejected:permission" ? "permission" : result.reason;
      updatesByWriteId.set(entry.write.id, { state: "refused", refusalReason });
    }
    dependencies.markNotApplied(entry);
  }

  await queue.updateEntries((entry) => {
    const update = updatesByWriteId.get(entry.write.id);
    return update ? { ...entry, ...update } : entry;
  });
}

/**
 * Pushes, in order, each pending write and each write that was rejected for a role which the user
 * now has again.
 */
export async function pushQueue(context) {
  const { queue, projectStore } = context;
  const dependencies = createDependencyTracker();
  let batch = [];
  let batchBytes = 0;

  for (const entry of queue.getEntries().filter(isUnsent)) {
    const isDue =
      entry.state === "pending" ||
      (isRefusedForPermission(entry) && projectStore.isAllowed(entry.write));
    if (!isDue || dependencies.isHeldBack(entry)) {
      dependencies.markNotApplied(entry);
      continue;
    }

    batch.push(entry);
    batchBytes += getMaxByteLength(JSON.stringify(entry.write));
    if (batch.length === LIMITS.pushItems || batchBytes >= MAX_BATCH_BYTES) {
      await pushBatch(context, batch, dependencies);
      batch = [];
      batchBytes = 0;
    }
  }
  if (batch.length > 0) await pushBatch(context, batch, dependencies);
}
