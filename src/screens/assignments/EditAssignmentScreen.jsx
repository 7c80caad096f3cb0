import { updateAssignment } from "../../stores/assignment-actions.js";
import { useWorkspace } from "../../stores/hooks.js";
import { useEditForm } from "../drafts/use-edit-form.js";
import { getAssignmentPath } from "../paths.js";
import { withPermission } from "../shared/with-permission.jsx";
import { withRecord } from "../shared/with-record.jsx";
import { AssignmentForm } from "./AssignmentForm.jsx";

function EditAssignment({ assignment }) {
  const workspace = useWorkspace();
  const form = useEditForm({
    detailPath: getAssignmentPath(assignment),
    subpath: "edit",
    savedValues: assignment,
    saveChanges: (fields, draft) => updateAssignment(workspace, { ...assignment, fields, draft }),
  });
  return <AssignmentForm form={form} title="Edit assignment" submitLabel="Save assignment" />;
}

/** Edits an assignment. */
export const EditAssignmentScreen = withPermission(
  "assignment.update",
  withRecord("assignment", EditAssignment),
);
