import { applyWrite } from "../../../domain/apply-write.js";
import { isCodeUsed } from "../../../domain/asset-codes.js";
import { isWriteAllowed } from "../../../domain/permissions.js";
import { getTargetRecord, putRows } from "../../../domain/record-set.js";
import { getWriteAction, getWriteProjectId } from "../../../domain/write-schemas.js";
import { isWriteAccepted } from "../../../domain/writes/outcomes.js";
import { getMemberRole } from "../../../domain/writes/team-writes.js";
import { createChangeSet } from "./change-set.js";
import { loadInvolvedRecords } from "./load-records.js";

function isRepeatedWrite({ entry, write, userId }) {
  return (
    entry.userId === userId &&
    entry.projectId === getWriteProjectId(write) &&
    entry.payload.id === write.payload.id &&
    getWriteAction(entry) === getWriteAction(write)
  );
}

function refuseDuplicateId(message) {
  return { result: "conflict", reason: "duplicate_id", message };
}

function refusePermission(write) {
  const message = `The caller's role does not allow ${getWriteAction(write)} on ${write.payload.id}`;
  return { result: "rejected:permission", message };
}

/**
 * Applies parsed writes, in order, to the project that `transaction` has locked, and saves those
 * that are accepted.
 *
 * @returns {Promise<object[]>} One push result per write, without its `id`.
 */
export async function applyProjectWrites({ transaction, writes, session, receivedAt }) {
  const { user, deviceId } = session;
  const userId = user.id;
  const loggedEntries = await transaction.findAuditEntries(writes.map((write) => write.id));
  const entriesByWriteId = new Map(loggedEntries.map((entry) => [entry.id, entry]));
  const { stored, foreign } = await loadInvolvedRecords({ transaction, writes });
  const changeSet = createChangeSet({ transaction, stored, receivedAt });
  const { records } = changeSet;
  let hasAllAssets = false;

  async function isAllowed(write) {
    const role = getMemberRole(records, userId);
    if (!isWriteAllowed({ write, records, userId, role })) return false;

    const foreignRecord = getTargetRecord(foreign, write);
    if (!foreignRecord || write.op === "create") return true;
    const foreignRole = await transaction.getRole({ projectId: foreignRecord.projectId, userId });
    return isWriteAllowed({ write, records: foreign, userId, role: foreignRole });
  }

  // The search for a free suffix can reach any code, so only a duplicate loads every asset.
  async function loadAssetsForDuplicateCode({ id, code }) {
    if (hasAllAssets || !code || !isCodeUsed({ assets: records.assets, code, assetId: id })) return;
    const assets = await transaction.listRecords("assets");
    putRows(stored, { assets: assets.filter((asset) => !stored.assets.get(asset.id)) });
    hasAllAssets = true;
  }

  async function processWrite(write) {
    const entry = entriesByWriteId.get(write.id);
    if (entry && isRepeatedWrite({ entry, write, userId })) return entry.outcome;
    if (!(await isAllowed(write))) return refusePermission(write);
    if (entry) return refuseDuplicateId(`id ${write.id} belongs to a different write`);
    if (write.op === "create" && getTargetRecord(foreign, write)) {
      return refuseDuplicateId(`${write.entity} ${write.payload.id} already exists`);
    }
    if (write.entity === "asset") await loadAssetsForDuplicateCode(write.payload);

    const { changes, ...outcome } = applyWrite({ records, write, user, deviceId, receivedAt });
    if (isWriteAccepted(outcome)) {
      entriesByWriteId.set(write.id, changeSet.logWrite({ write, session, outcome }));
    }
    return outcome;
  }

  const outcomes = [];
  for (const write of writes) outcomes.push(await processWrite(write));
  if (changeSet.auditEntries.length > 0) await changeSet.saveChanges(userId);
  return outcomes;
}
