import { cancelRemovedPhotos } from "../sync/queue-cleanup.js";

function getPhotoFields(draft) {
  return draft?.photos.length > 0 ? { addedPhotoIds: draft.photos.map((photo) => photo.id) } : {};
}

/** Saves a new asset with the photos of `draft`. Resolves to its id. */
export function createAsset(workspace, { projectId, fields, draft }) {
  const id = workspace.services.random.createId();
  return workspace.saveWrite({
    entity: "asset",
    op: "create",
    payload: { ...fields, ...getPhotoFields(draft), id, projectId },
    draft,
  });
}

/** Saves the changed `fields` of an asset, and adds the photos of `draft` to it. */
export function updateAsset(workspace, { projectId, id, fields, draft }) {
  return workspace.saveWrite({
    entity: "asset",
    op: "update",
    payload: { ...fields, ...getPhotoFields(draft), id, projectId },
    draft,
  });
}

/** Hides a saved photo of an asset, and cancels its upload if that is still to come. */
export async function removeAssetPhoto(workspace, { projectId, id }) {
  await workspace.saveWrite({ entity: "photo", op: "remove", payload: { id, projectId } });
  await cancelRemovedPhotos(workspace);
}
