import { useStore } from "zustand";

import { Button } from "../../components/Button.jsx";
import { ButtonRow } from "../../components/ButtonRow.jsx";
import { hasDraftContent } from "../../stores/draft-store.js";
import { createQuickCheck, voidEvent } from "../../stores/event-actions.js";
import { useAppStores, useWorkspace } from "../../stores/hooks.js";
import { getAssetPath } from "../paths.js";
import { openPath } from "../shared/navigation.js";
import { useCooldown } from "../shared/use-cooldown.js";
import { useFeedback } from "../shared/use-feedback.js";
import { useDistanceCheck } from "./use-distance-check.jsx";

const UNDO_REASON = "Undone straight after saving";

const QUICK_CHECKS = {
  trap: [
    { label: "Empty", rebaited: false },
    { label: "Empty, rebaited", rebaited: true },
  ],
  bait_station: [{ label: "Bait OK", rebaited: false }],
  marker: [{ label: "All OK", rebaited: false }],
  other: [{ label: "All OK", rebaited: false }],
};

/**
 * The one-tap checks of an asset, above "Log check".
 *
 * @param {object} props
 * @param {() => void} [props.onSkip] Adds a "Skip" button.
 * @param {(asset: object) => void} [props.onSave]
 * @param {(asset: object) => void} [props.onUndo]
 */
export function CheckButtons({ asset, onSkip, onSave, onUndo }) {
  const workspace = useWorkspace();
  const { location } = useAppStores();
  const { showSuccess, showError } = useFeedback();
  const { confirmDistance, distanceSheet } = useDistanceCheck(asset, () => location.getState().fix);
  const logPath = getAssetPath(asset, "log");
  const hasDraft = useStore(workspace.drafts, (state) => hasDraftContent(state.drafts[logPath]));
  const [isBlocked, runGuarded] = useCooldown();

  async function undoCheck(id) {
    await voidEvent(workspace, { projectId: asset.projectId, id, voidReason: UNDO_REASON });
    showSuccess(`${asset.code} check undone`);
    onUndo?.(asset);
  }

  async function saveCheck(rebaited) {
    const id = await createQuickCheck(workspace, { asset, rebaited, fix: location.getState().fix });
    onSave?.(asset);
    showSuccess(`${asset.code} checked`, {
      label: "Undo",
      onPress: () => undoCheck(id).catch(showError),
    });
  }

  function handleQuickCheck(rebaited) {
    confirmDistance(() => runGuarded(() => saveCheck(rebaited).catch(showError)));
  }

  return (
    <>
      <ButtonRow>
        {QUICK_CHECKS[asset.type].map(({ label, rebaited }) => (
          <Button
            key={label}
            label={label}
            variant="outline"
            disabled={isBlocked}
            onPress={() => handleQuickCheck(rebaited)}
          />
        ))}
      </ButtonRow>
      <ButtonRow>
        {onSkip && (
          <Button
            label="Skip"
            variant="outline"
            disabled={isBlocked}
            onPress={() => runGuarded(onSkip)}
          />
        )}
        <Button
          label={hasDraft ? "Continue draft" : "Log check"}
          onPress={() => openPath(logPath)}
        />
      </ButtonRow>
      {distanceSheet}
    </>
  );
}
