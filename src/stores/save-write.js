import pLimit from "p-limit";

import { evaluateWrite } from "../../domain/apply-write.js";
import { getTargetRecord } from "../../domain/record-set.js";
import { toTimestamp } from "../../domain/time.js";
import { ValidationError } from "../../domain/validation.js";
import { getWriteProjectId, parseWrite } from "../../domain/write-schemas.js";

/** A write that the server would refuse. `reason` is "permission" or the reason of a conflict. */
export class WriteRefusedError extends Error {
  constructor(reason, message) {
    super(message);
    this.name = "WriteRefusedError";
    this.reason = reason;
  }
}

function getLatestSeenTime(records, item) {
  const target = getTargetRecord(records, item);
  if (target) return target.updatedAt ?? target.editedAt ?? target.createdAt;
  return item.payload.assetIds
    ?.map((id) => records.assets.get(id)?.lastCheckAt)
    .filter(Boolean)
    .sort()
    .at(-1);
}

// A write is dated after what its author saw, even by a slow clock. An edit therefore wins, and a
// new assignment is not completed by earlier checks.
function getWriteTime(records, item, nowMs) {
  const seenAt = getLatestSeenTime(records, item);
  return toTimestamp(seenAt ? Math.max(nowMs, Date.parse(seenAt) + 1) : nowMs);
}

function getLabels(records, record) {
  const asset = records.assets.get(record.assetId ?? record.parentId);
  return {
    projectName: records.project?.name ?? record.name,
    recordName:
      asset?.code ??
      record.displayName ??
      record.email ??
      record.code ??
      record.title ??
      record.name ??
      "",
  };
}

function toQueuedPhoto(
  { id, localUri, thumbnailUri, width, height, takenAt },
  { entity, payload },
) {
  return {
    id,
    projectId: payload.projectId,
    parentType: entity,
    parentId: payload.id,
    localUri,
    thumbnailUri,
    width,
    height,
    takenAt,
    remoteKey: null,
    uploadState: "pending",
    attempts: 0,
    failureCode: null,
  };
}

/**
 * Creates `saveWrite({ entity, op, payload, draft })`, through which every change passes. It checks
 * the write by the server's rules, and resolves to the record id once the write is durable.
 * `draft` is `{ id, photos }` of the form that is being saved, if there is one.
 */
export function createWriteSaver({ services, queue, projectStore, user, deviceId, onSave }) {
  // Saves run one at a time, so that each is checked against the result of the one before.
  const runExclusive = pLimit(1);

  function assertAcceptable(write, records) {
    if (!projectStore.isAllowed(write)) {
      throw new WriteRefusedError(
        "permission",
        `The role of user ${user.id} does not allow ${write.entity} ${write.op}`,
      );
    }
    const outcome = evaluateWrite({ records, write, user, deviceId, receivedAt: null });
    if (outcome.warning && write.payload.code)
      throw new ValidationError({ code: "Code already used" });
    if (outcome.result !== "ok") throw new WriteRefusedError(outcome.reason, outcome.message);
  }

  async function saveWrite({ draft, ...item }) {
    const projectId = getWriteProjectId(item);
    const records = projectStore.getRecords(projectId);
    const write = parseWrite({
      ...item,
      id: services.random.createId(),
      updatedAt: getWriteTime(records, item, services.clock.getNowMs()),
    });
    assertAcceptable(write, records);

    await queue.appendEntry({
      projectId,
      write,
      photos: (draft?.photos ?? []).map((photo) => toQueuedPhoto(photo, write)),
      draftId: draft?.id ?? null,
      labels: getLabels(records, { ...getTargetRecord(records, write), ...write.payload }),
    });
    onSave();
    return write.payload.id;
  }

  return (item) => runExclusive(saveWrite, item);
}
