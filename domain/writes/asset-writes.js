import { getAvailableCode } from "../asset-codes.js";
import { acceptMerge, mergeFields } from "./merge-fields.js";
import { acceptWrite, refuseWrite } from "./outcomes.js";

function acceptWithUniqueCode({ records, asset, staleFields }) {
  const code = getAvailableCode({ assets: records.assets, code: asset.code, assetId: asset.id });
  const outcome = acceptMerge({ assets: [{ ...asset, code }] }, staleFields);
  if (code === asset.code) return outcome;
  return { ...outcome, warning: { code: "duplicate_code", assignedCode: code } };
}

/** Creates an asset, with a suffix if its code is taken. */
export function applyAssetCreate({ records, payload, user, deviceId, writtenAt }) {
  const { addedPhotoIds, ...fields } = payload;
  const asset = {
    lastCheckAt: null,
    createdBy: user.id,
    deviceId,
    createdAt: writtenAt,
    updatedAt: writtenAt,
    fieldUpdatedAt: {},
    ...fields,
  };
  return acceptWithUniqueCode({ records, asset, staleFields: [] });
}

/** Changes the fields of an asset that the payload carries. */
export function applyAssetUpdate({ records, target, payload, writtenAt }) {
  const { id, projectId, addedPhotoIds, ...fields } = payload;
  // The three position fields share one timestamp, so they win or lose together.
  if (fields.lat !== undefined) fields.accuracyM ??= null;

  const { record: asset, staleFields } = mergeFields({ record: target, fields, writtenAt });
  return acceptWithUniqueCode({ records, asset, staleFields });
}

/** Hides a photo of an asset. The photos of an event are fixed. */
export function applyPhotoRemove({ target }) {
  if (target.parentType !== "asset") {
    return refuseWrite(
      "invalid",
      `parentType of a removed photo must be asset, got ${target.parentType}`,
    );
  }
  return acceptWrite(target.removed ? {} : { photos: [{ ...target, removed: true }] });
}
