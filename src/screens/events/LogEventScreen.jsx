import { router, useLocalSearchParams } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useMemo } from "react";

import { getLastBaitType } from "../../../domain/checks.js";
import { EVENT_KINDS } from "../../../domain/constants.js";
import { LIMITS } from "../../../domain/limits.js";
import { Button } from "../../components/Button.jsx";
import { ChipGroup } from "../../components/ChipGroup.jsx";
import { getOpenRun, passAsset } from "../../stores/assignment-run.js";
import { createEvent } from "../../stores/event-actions.js";
import { useProject, useWorkspace } from "../../stores/hooks.js";
import { DraftScreen } from "../drafts/DraftScreen.jsx";
import { useDraftForm } from "../drafts/use-draft-form.js";
import { useDraftOrigin } from "../drafts/use-draft-origin.js";
import { LocationBanner } from "../location/LocationBanner.jsx";
import { getAssetPath, getRunPath } from "../paths.js";
import { NotesPhotosEditor } from "../photos/NotesPhotosEditor.jsx";
import {
  ASSET_TYPE_NOUNS,
  EVENT_KIND_LABELS,
  toOptions,
  TRAP_STATE_LABELS,
} from "../shared/labels.js";
import { returnToPath } from "../shared/navigation.js";
import { SubmitButton } from "../shared/SubmitButton.jsx";
import { useFeedback } from "../shared/use-feedback.js";
import { withPermission } from "../shared/with-permission.jsx";
import { withRecord } from "../shared/with-record.jsx";
import { BaitFields } from "./BaitFields.jsx";
import { CatchFields } from "./CatchFields.jsx";
import { getEventDefaults, toEventFields } from "./event-form-values.js";
import { getSaveLabel } from "./event-text.js";
import { RecordingDetails } from "./RecordingDetails.jsx";
import { useDistanceCheck } from "./use-distance-check.jsx";

const KIND_OPTIONS = toOptions(
  EVENT_KIND_LABELS,
  EVENT_KINDS.filter((kind) => kind !== "activity"),
);

function StateField({ form, asset }) {
  const isTrap = asset.type === "trap";
  const options = toOptions(TRAP_STATE_LABELS, isTrap ? undefined : ["damaged", "missing"]);
  return (
    <ChipGroup
      isOptional
      label={isTrap ? "Trap state" : "Condition"}
      options={options}
      {...form.getChoiceProps("trapState")}
    />
  );
}

function LogEvent({ asset }) {
  const workspace = useWorkspace();
  const { events } = useProject();
  const isFurtherCatch = useLocalSearchParams().kind === "catch";
  const { showSuccess } = useFeedback();
  const lastBaitType = useMemo(
    () => getLastBaitType(events.listByKey(asset.id)),
    [events, asset.id],
  );
  const catchPath = getAssetPath(asset, "log?kind=catch");
  const path = isFurtherCatch ? catchPath : getAssetPath(asset, "log");
  const origin = useDraftOrigin(path);
  const { confirmDistance, distanceSheet } = useDistanceCheck(asset, () => origin.getOrigin().fix);

  const form = useDraftForm({
    path,
    getDefaults: ({ kind = isFurtherCatch ? "catch" : "check" }) =>
      getEventDefaults({ asset, kind, lastBaitType }),
    async onSave(values, draft) {
      const { occurredAt, fix } = origin.getOrigin();
      await createEvent(workspace, {
        projectId: asset.projectId,
        fields: { ...toEventFields(values), assetId: asset.id, occurredAt },
        fix,
        draft,
      });
      showSuccess("Saved on this phone");
    },
    onSaved() {
      const run = getOpenRun(workspace);
      const isInRun = run?.currentAssetId === asset.id;
      if (isInRun) passAsset(workspace, asset);
      returnToPath(isInRun ? getRunPath(run) : getAssetPath(asset));
    },
  });

  function openFurtherCatch() {
    router.replace(catchPath);
  }

  return (
    <DraftScreen
      form={form}
      origin={origin}
      title={`Log • ${asset.code}`}
      dock={
        <SubmitButton
          submission={form}
          label={getSaveLabel(form.values.kind)}
          onPress={() => confirmDistance(form.submit)}
        />
      }
    >
      <LocationBanner
        consequence={`this is saved with the ${ASSET_TYPE_NOUNS[asset.type]}'s position`}
      />
      <ChipGroup options={KIND_OPTIONS} {...form.getChoiceProps("kind")} />
      <CatchFields form={form} />
      <StateField form={form} asset={asset} />
      <BaitFields form={form} />
      <NotesPhotosEditor
        form={form}
        placeholder="Anything worth recording"
        maxPhotoCount={LIMITS.photosPerEvent}
      />
      {!origin.resumedOrigin && <RecordingDetails asset={asset} />}
      {form.values.kind === "catch" && (
        <Button
          label="Save and add another species"
          icon={Plus}
          variant="outline"
          onPress={() => confirmDistance(() => form.submit(openFurtherCatch))}
        />
      )}
      {distanceSheet}
    </DraftScreen>
  );
}

/** Logs an event on an asset. Saving returns to Asset detail, or to the assignment run. */
export const LogEventScreen = withPermission("event.create", withRecord("asset", LogEvent));
