import { router } from "expo-router";

import { addToDate, toLocalDate } from "../../../domain/dates.js";
import { createAssignment } from "../../stores/assignment-actions.js";
import { useNowMs, useProject, useWorkspace } from "../../stores/hooks.js";
import { useDraftForm } from "../drafts/use-draft-form.js";
import { getAssignmentPath, getProjectPath } from "../paths.js";
import { listAssigneeOptions } from "../shared/member-options.js";
import { useFeedback } from "../shared/use-feedback.js";
import { withPermission } from "../shared/with-permission.jsx";
import { withRecord } from "../shared/with-record.jsx";
import { AssignmentForm } from "./AssignmentForm.jsx";

const DEFAULT_DUE_DAYS = 7;

function getDefaults(project, repeated, nowMs) {
  return {
    title: repeated?.title ?? "",
    assetIds: repeated?.assetIds.filter((id) => project.assets.get(id)?.status === "active") ?? [],
    assigneeId:
      listAssigneeOptions(project).find(({ value }) => value === repeated?.assigneeId)?.value ??
      null,
    dueDate: addToDate(toLocalDate(nowMs), DEFAULT_DUE_DAYS, "day"),
  };
}

function NewAssignment({ assignment: repeated }) {
  const workspace = useWorkspace();
  const project = useProject();
  const nowMs = useNowMs();
  const { showSuccess } = useFeedback();
  const form = useDraftForm({
    path: repeated
      ? getAssignmentPath(repeated, "repeat")
      : getProjectPath(project.id, "assignments/new"),
    getDefaults: () => getDefaults(project, repeated, nowMs),
    onSave: (fields, draft) =>
      createAssignment(workspace, { projectId: project.id, fields, draft }),
    onSaved(id) {
      showSuccess("Work assigned");
      router.replace(getAssignmentPath({ projectId: project.id, id }));
    },
  });
  return <AssignmentForm form={form} title="New assignment" submitLabel="Assign work" />;
}

/** Creates an assignment. */
export const NewAssignmentScreen = withPermission("assignment.create", NewAssignment);

/** Creates an assignment from the title, assets and assignee of an earlier one. */
export const RepeatAssignmentScreen = withPermission(
  "assignment.create",
  withRecord("assignment", NewAssignment),
);
