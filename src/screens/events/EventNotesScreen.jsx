import { Redirect } from "expo-router";

import { Text } from "../../components/Text.jsx";
import { editEventNotes } from "../../stores/event-actions.js";
import { useWorkspace } from "../../stores/hooks.js";
import { DraftScreen } from "../drafts/DraftScreen.jsx";
import { useEditForm } from "../drafts/use-edit-form.js";
import { getEventPath } from "../paths.js";
import { NotesField } from "../photos/NotesField.jsx";
import { SubmitButton } from "../shared/SubmitButton.jsx";
import { withPermission } from "../shared/with-permission.jsx";
import { withRecord } from "../shared/with-record.jsx";

function EventNotes({ event }) {
  const workspace = useWorkspace();
  const form = useEditForm({
    detailPath: getEventPath(event),
    subpath: "notes",
    savedValues: event,
    saveChanges: ({ notes }, draft) => editEventNotes(workspace, { ...event, notes, draft }),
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
