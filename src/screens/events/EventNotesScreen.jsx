import { Redirect } from "expo-router";

import { Text } from "../../components/Text.jsx";
import { editEventNotes } from "../../stores/event-actions.js";
import { useWorkspace } from "../../stores/hooks.js";
import { DraftScreen } from "../drafts/DraftScreen.jsx";
import { useDraftForm } from "../drafts/use-draft-form.js";
import { getEventPath } from "../paths.js";
import { NotesField } from "../photos/NotesField.jsx";
import { returnToPath } from "../shared/navigation.js";
import { SubmitButton } from "../shared/SubmitButton.jsx";
import { useFeedback } from "../shared/use-feedback.js";
import { withPermission } from "../shared/with-permission.jsx";
import { withRecord } from "../shared/with-record.jsx";

function EventNotes({ event }) {
  const workspace = useWorkspace();
  const { showSuccess } = useFeedback();
  const form = useDraftForm({
    path: getEventPath(event, "notes"),
    getDefaults: () => ({ notes: event.notes }),
    async onSave({ notes }, draft) {
      if (notes.trim() === event.notes) return;
      await editEventNotes(workspace, { projectId: event.projectId, id: event.id, notes, draft });
      showSuccess("Saved on this phone");
    },
    onSaved: () => returnToPath(getEventPath(event)),
  });

  if (event.userId !== workspace.user.id) return <Redirect href={getEventPath(event)} />;
  return (
    <DraftScreen
      form={form}
      title="Fix notes"
      dock={<SubmitButton submission={form} label="Save notes" />}
    >
      <NotesField form={form} autoFocus />
      <Text variant="caption">
        You can fix notes for 24 hours. The record will show “edited”, and the change log keeps the
        earlier text.
      </Text>
    </DraftScreen>
  );
}

/** Lets the author of an event fix its notes. */
export const EventNotesScreen = withPermission("event.update", withRecord("event", EventNotes));
