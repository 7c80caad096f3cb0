import { LIMITS } from "../../../domain/limits.js";
import { ValidationError } from "../../../domain/validation.js";
import { ChipGroup } from "../../components/ChipGroup.jsx";
import { createEvent } from "../../stores/event-actions.js";
import { useProject, useWorkspace } from "../../stores/hooks.js";
import { DraftScreen } from "../drafts/DraftScreen.jsx";
import { useDraftForm } from "../drafts/use-draft-form.js";
import { useDraftOrigin } from "../drafts/use-draft-origin.js";
import { CatchFields } from "../events/CatchFields.jsx";
import { toCatchFields } from "../events/event-form-values.js";
import { getSaveLabel } from "../events/event-text.js";
import { PositionField } from "../location/PositionField.jsx";
import { getProjectPath } from "../paths.js";
import { NotesPhotosEditor } from "../photos/NotesPhotosEditor.jsx";
import { toOptions } from "../shared/labels.js";
import { goBack } from "../shared/navigation.js";
import { SubmitButton } from "../shared/SubmitButton.jsx";
import { useFeedback } from "../shared/use-feedback.js";
import { withPermission } from "../shared/with-permission.jsx";
import { DurationField, parseDuration } from "./DurationField.jsx";

const KIND_OPTIONS = toOptions({
  activity: "Walked line or hours",
  observation: "Observation",
  catch: "Hunter's catch",
  other: "Other",
});

const DEFAULT_VALUES = {
  kind: "activity",
  species: null,
  count: "1",
  durationMinutes: { hours: "", minutes: "" },
  notes: "",
  position: null,
};

function assertNotBlank({ kind, notes, durationMinutes }, draft) {
  if (
    kind === "catch" ||
    durationMinutes !== null ||
    notes.trim() !== "" ||
    draft.photos.length > 0
  )
    return;
  throw new ValidationError({ notes: "Add a note, a photo or the time spent" });
}

function LogActivity() {
  const workspace = useWorkspace();
  const projectId = useProject().id;
  const { showSuccess } = useFeedback();
  const path = getProjectPath(projectId, "events/new");
  const origin = useDraftOrigin(path);
  const form = useDraftForm({
    path,
    getDefaults: () => DEFAULT_VALUES,
    async onSave(values, draft) {
      const { kind, notes, position } = values;
      const { occurredAt, fix } = origin.getOrigin();
      const fields = {
        kind,
        notes,
        occurredAt,
        durationMinutes: parseDuration(values.durationMinutes),
        ...toCatchFields(values),
        ...position,
      };
      assertNotBlank(fields, draft);
      await createEvent(workspace, { projectId, fields, fix: position ? null : fix, draft });
      showSuccess("Saved on this phone");
    },
    onSaved: goBack,
  });

  return (
    <DraftScreen
      form={form}
      origin={origin}
      title="Log activity"
      dock={<SubmitButton submission={form} label={getSaveLabel(form.values.kind)} />}
    >
      <ChipGroup options={KIND_OPTIONS} {...form.getChoiceProps("kind")} />
      <CatchFields form={form} />
      <DurationField {...form.getChoiceProps("durationMinutes")} />
      <NotesPhotosEditor
        form={form}
        placeholder="What you did or saw"
        maxPhotoCount={LIMITS.photosPerEvent}
      />
      <PositionField form={form} resumedOrigin={origin.resumedOrigin} pinType="other" />
    </DraftScreen>
  );
}

/** Records field activity that has no asset. */
export const LogActivityScreen = withPermission("event.create", LogActivity);
