import { suggestNextCode } from "../../../domain/asset-codes.js";
import { findLatestAsset } from "../../../domain/asset-queries.js";
import { ASSET_TYPES, DEFAULT_CHECK_INTERVAL_DAYS } from "../../../domain/constants.js";
import { parseNumberText } from "../../../domain/number-text.js";
import { roundPosition } from "../../../domain/position.js";

/**
 * Returns `getDefaults(changedValues)` for a new asset. The type is the one that was last added,
 * and the code and interval continue from the last asset of the chosen type.
 */
export function createNewAssetDefaults(assets, userId) {
  const defaultsByType = {};
  for (const type of ASSET_TYPES) {
    const previous = findLatestAsset(
      assets.list().filter((asset) => asset.type === type),
      userId,
    );
    defaultsByType[type] = {
      type,
      code: previous ? suggestNextCode({ assets, previousCode: previous.code }) : "",
      checkIntervalDays: String(previous?.checkIntervalDays ?? DEFAULT_CHECK_INTERVAL_DAYS),
      label: "",
      notes: "",
    };
  }
  const latestType = findLatestAsset(assets.list(), userId)?.type ?? "trap";
  return ({ type = latestType }) => defaultsByType[type];
}

/** Returns the form values of a saved asset. */
export function toFormValues({ type, code, label, notes, checkIntervalDays, lat, lng, accuracyM }) {
  return {
    type,
    code,
    label,
    notes,
    checkIntervalDays: String(checkIntervalDays),
    position: { lat, lng, accuracyM },
  };
}

/** Converts all or some form values to the fields of an asset write. */
export function toAssetFields({ checkIntervalDays, position, ...fields }) {
  return {
    ...fields,
    ...(position && roundPosition(position)),
    // Present but null, so that validation gives the field's own message.
    ...(position === null && { lat: null, lng: null }),
    ...(checkIntervalDays !== undefined && {
      checkIntervalDays: parseNumberText(checkIntervalDays),
    }),
  };
}
