import { getCodeKey } from "../../../domain/asset-codes.js";
import { createRecordSet, putRows } from "../../../domain/record-set.js";

/** Resolves to a record set with the project, its memberships and its invites. */
export async function loadTeamRecords(transaction) {
  const records = createRecordSet(transaction.project);
  putRows(records, {
    memberships: await transaction.listRecords("memberships"),
    invites: await transaction.listRecords("invites"),
  });
  return records;
}

function listPayloads(writes, entity) {
  return writes.filter((write) => write.entity === entity).map((write) => write.payload);
}

function listDistinctValues(values) {
  return [...new Set(values)].filter(Boolean);
}

/**
 * Loads the stored records that the domain rules read for `writes`, and no others, so that the cost
 * of a push does not depend on the project's history.
 *
 * @returns {Promise<{ stored: object, foreign: object }>} Two record sets: this project's records,
 *   and the records of other projects that the writes refer to.
 */
export async function loadInvolvedRecords({ transaction, writes }) {
  const stored = createRecordSet(transaction.project);
  const foreign = createRecordSet();
  const listTargetIds = (entity) => listPayloads(writes, entity).map((payload) => payload.id);

  async function loadByIds(collection, ids) {
    const distinctIds = listDistinctValues(ids);
    if (distinctIds.length === 0) return;
    for (const record of await transaction.findRecords(collection, distinctIds)) {
      const records = record.projectId === transaction.project?.id ? stored : foreign;
      records[collection].put(record);
    }
  }

  putRows(stored, { memberships: await transaction.listRecords("memberships") });
  if (listTargetIds("membership").length > 0) {
    putRows(stored, { invites: await transaction.listRecords("invites") });
  }
  for (const entity of ["event", "photo", "assignment", "invite"]) {
    await loadByIds(`${entity}s`, listTargetIds(entity));
  }

  await loadByIds("assets", [
    ...listTargetIds("asset"),
    ...[...listPayloads(writes, "event"), ...stored.events.list()].map((event) => event.assetId),
    ...listPayloads(writes, "assignment").flatMap((payload) => payload.assetIds),
  ]);

  // Voiding a check moves its asset's lastCheckAt back to the latest check that remains.
  const voidedIds = writes.filter((write) => write.op === "void").map((write) => write.payload.id);
  if (voidedIds.length > 0) {
    const assetIds = stored.assets.list().map((asset) => asset.id);
    const events = await transaction.findLatestChecks({ assetIds, excludedIds: voidedIds });
    putRows(stored, { events });
  }

  const codes = listDistinctValues(listPayloads(writes, "asset").map((payload) => payload.code));
  if (codes.length > 0) {
    putRows(stored, { assets: await transaction.findAssetsByCodeKey(codes.map(getCodeKey)) });
  }
  return { stored, foreign };
}
