/** Saves a new assignment. Resolves to its id. */
export function createAssignment(workspace, { projectId, fields, draft }) {
  const id = workspace.services.random.createId();
  return workspace.saveWrite({
    entity: "assignment",
    op: "create",
    payload: { ...fields, id, projectId },
    draft,
  });
}

/** Saves the changed `fields` of an assignment. `state: "cancelled"` cancels it. */
export function updateAssignment(workspace, { projectId, id, fields, draft }) {
  return workspace.saveWrite({
    entity: "assignment",
    op: "update",
    payload: { ...fields, id, projectId },
    draft,
  });
}
