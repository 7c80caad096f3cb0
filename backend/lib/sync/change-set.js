import { COLLECTIONS } from "../../../domain/constants.js";
import { createOverlayRecordSet } from "../../../domain/record-set.js";
import { capAtReceipt } from "../../../domain/time.js";
import { getWriteProjectId } from "../../../domain/write-schemas.js";
import { getMemberRole } from "../../../domain/writes/team-writes.js";

/**
 * Collects the changes of one project transaction. Callers put changed records into `records`,
 * which reads through to `stored`, and then call `saveChanges`.
 *
 * @param {object} options
 * @param {object} options.transaction
 * @param {object} options.stored The loaded records. If a role changes, it must hold every
 *   membership and invite.
 * @param {string} options.receivedAt The server's clock, read after the project was locked.
 */
export function createChangeSet({ transaction, stored, receivedAt }) {
  const records = createOverlayRecordSet(stored);
  const auditEntries = [];

  /** Adds an applied write to the audit log, with the push result that a repeat will get. */
  function logWrite({ write, session, outcome = { result: "ok" } }) {
    const { entity, payload } = write;
    const { email, code, ...publicInviteFields } = payload;
    const photo = entity === "photo" ? records.photos.get(payload.id) : undefined;
    const entry = {
      id: write.id,
      projectId: getWriteProjectId(write),
      recordId: photo?.parentType === "asset" ? photo.parentId : payload.id,
      entity,
      op: write.op,
      payload: entity === "invite" ? publicInviteFields : payload,
      outcome,
      userId: session.user.id,
      deviceId: session.deviceId,
      updatedAt: capAtReceipt(write.updatedAt, receivedAt),
      receivedAt,
    };
    auditEntries.push(entry);
    return entry;
  }

  function hasNewAdmin() {
    return records.memberships
      .listByKey("admin")
      .some((admin) => !admin.removed && getMemberRole(stored, admin.id) !== "admin");
  }

  function listChangedRecords(collection) {
    const loadedRecords = records[collection].list();
    // A new admin's cursor is past the invites and email addresses that were withheld from them.
    if (["memberships", "invites"].includes(collection) && hasNewAdmin()) return loadedRecords;
    return loadedRecords.filter((record) => record !== stored[collection].get(record.id));
  }

  /** Gives each changed record its own revision, and saves it as user `writerId`. */
  async function saveChanges(writerId) {
    let revision = Math.max((stored.project?.revision ?? 0) + 1, Date.parse(receivedAt));
    const rowsByCollection = {};
    for (const collection of COLLECTIONS) {
      rowsByCollection[collection] = listChangedRecords(collection).map((record) => {
        revision += 1;
        // V8 is several times slower at an object literal in which a key follows a spread.
        return Object.assign({}, record, { revision });
      });
    }
    const project = { ...records.project, revision };
    await transaction.saveRows({ writerId, project, rowsByCollection, auditEntries });
  }

  return { records, auditEntries, logWrite, saveChanges };
}
