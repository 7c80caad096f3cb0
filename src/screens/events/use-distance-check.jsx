import { useState } from "react";

import { getDistanceM } from "../../../domain/geo.js";
import { isFarFromAsset } from "../../../domain/position.js";
import { ConfirmSheet } from "../shared/ConfirmSheet.jsx";
import { formatDistance } from "../shared/format.js";
import { ASSET_TYPE_NOUNS } from "../shared/labels.js";

/**
 * Guards against recording at the wrong asset. `confirmDistance(saveEvent)` calls `saveEvent` at
 * once, or asks first in `distanceSheet` when `getFix()` is far from the asset.
 */
export function useDistanceCheck(asset, getFix) {
  const [question, setQuestion] = useState(null);

  function confirmDistance(saveEvent) {
    const fix = getFix();
    if (fix && isFarFromAsset(fix, asset))
      setQuestion({
        saveEvent,
        title: `You are ${formatDistance(getDistanceM(fix, asset))} from ${asset.code}`,
      });
    else saveEvent();
  }

  const distanceSheet = question && (
    <ConfirmSheet
      title={question.title}
      message={`Is this the right ${ASSET_TYPE_NOUNS[asset.type]}? The record will show how far away it was made.`}
      confirmLabel="Save anyway"
      isDestructive={false}
      onConfirm={question.saveEvent}
      onClose={() => setQuestion(null)}
    />
  );
  return { confirmDistance, distanceSheet };
}
