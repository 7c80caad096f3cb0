import { randomUUID } from "node:crypto";

import { hasPermission } from "../../domain/permissions.js";
import { createRecordSet } from "../../domain/record-set.js";
import { toTimestamp } from "../../domain/time.js";
import { HttpError } from "./errors.js";
import { createChangeSet } from "./sync/change-set.js";

/** Resolves to the stored photo if this upload is a repeat, and throws if it is not allowed. */
async function checkUpload({ transaction, fields, userId }) {
  const { id, projectId, parentType, parentId } = fields;
  const [storedPhoto] = await transaction.findRecords("photos", [id]);
  if (storedPhoto?.userId === userId && storedPhoto.parentId === parentId) return storedPhoto;

  if (!hasPermission(await transaction.getRole({ projectId, userId }), "photo.create")) {
    throw new HttpError(
      "permission_denied",
      `The caller cannot add photos to project ${projectId}`,
    );
  }
  const [parent] = await transaction.findRecords(`${parentType}s`, [parentId]);
  if (parent?.projectId !== projectId) {
    const message = `${parentType} ${parentId} is not in project ${projectId}`;
    throw new HttpError("parent_not_found", message);
  }
  if (parentType === "event" && (parent.userId !== userId || !parent.photoIds.includes(id))) {
    const message = `Event ${parentId} accepts only the ids in its photoIds, from its author`;
    throw new HttpError("permission_denied", message);
  }
  if (storedPhoto) throw new HttpError("duplicate_id", `id ${id} belongs to a different photo`);
  return undefined;
}

async function insertPhoto({ transaction, session, fields, file, receivedAt }) {
  const userId = session.user.id;
  const payload = { ...fields, takenAt: fields.takenAt ?? receivedAt };
  const photo = { ...payload, ...file, userId, removed: false };
  const write = { id: randomUUID(), entity: "photo", op: "create", payload, updatedAt: receivedAt };

  const stored = createRecordSet(transaction.project);
  const changeSet = createChangeSet({ transaction, stored, receivedAt });
  changeSet.records.photos.put(photo);
  changeSet.logWrite({ write, session });
  await changeSet.saveChanges(userId);
  return photo;
}

/**
 * Stores a photo, and resolves to its `remoteKey` once the file is durable and the row committed.
 * The project is not locked while the bytes arrive, so the upload is checked before and after.
 */
export async function uploadPhoto({ repositories, photoStore, clock, session, fields, chunks }) {
  const { projectId } = fields;
  const userId = session.user.id;
  const storedPhoto = await repositories.projects.runTransaction(projectId, (transaction) =>
    checkUpload({ transaction, fields, userId }),
  );
  if (storedPhoto) return storedPhoto.remoteKey;

  const file = await photoStore.savePhoto({ projectId, chunks });
  const removeFile = () => photoStore.removePhoto({ projectId, remoteKey: file.remoteKey });
  try {
    const photo = await repositories.projects.runTransaction(projectId, async (transaction) => {
      const receivedAt = toTimestamp(clock.getNowMs());
      const concurrentPhoto = await checkUpload({ transaction, fields, userId });
      return concurrentPhoto ?? insertPhoto({ transaction, session, fields, file, receivedAt });
    });
    if (photo.remoteKey !== file.remoteKey) await removeFile();
    return photo.remoteKey;
  } catch (error) {
    // After a database error the row may have been committed, so the file must stay.
    if (error instanceof HttpError) await removeFile();
    throw error;
  }
}
