// Saves that need no form. Each does nothing when the device's screens would not offer it.

import { ROLES } from "../../domain/constants.js";
import { canVoidEvent } from "../../domain/permissions.js";
import { getMemberRole } from "../../domain/writes/team-writes.js";
import { removeAssetPhoto } from "../../src/stores/asset-actions.js";
import { createAssignment, updateAssignment } from "../../src/stores/assignment-actions.js";
import { createQuickCheck, voidEvent } from "../../src/stores/event-actions.js";
import { createProject, updateProject } from "../../src/stores/project-actions.js";
import { changeMemberRole, removeMember } from "../../src/stores/team-actions.js";
import { pickProject, pickRecord } from "./pick-record.js";

function pickMemberId({ random, users }, project) {
  return random.pickItem(users.filter(({ id }) => getMemberRole(project, id)))?.id;
}

/** Saves a one-tap check. */
export async function logCheck(context) {
  const { random, ledger, device } = context;
  const asset = pickRecord(random, pickProject(context, "event.create")?.assets.list() ?? []);
  if (!asset) return;
  await ledger.recordSave(device, { fields: { assetId: asset.id } }, (workspace) =>
    createQuickCheck(workspace, { asset, rebaited: random.getBoolean(0.5) }),
  );
}

/** Voids one of the user's events, or any event as an admin. */
export async function voidRandomEvent(context) {
  const { random, ledger, device } = context;
  const project = pickProject(context, "event.void");
  const userId = device.workspace.user.id;
  const events = project?.events
    .list()
    .filter((event) => canVoidEvent({ event, userId, role: project.role }));
  const event = pickRecord(random, events ?? []);
  if (!event) return;
  const fields = { projectId: project.id, id: event.id, voidReason: ledger.createUniqueText() };
  await ledger.recordSave(device, { fields }, (workspace) => voidEvent(workspace, fields));
}

/** Removes an asset's photo, uploaded or not. */
export async function removePhoto(context) {
  const { random, ledger, device } = context;
  const photos = pickProject(context, "photo.remove")?.photos.list() ?? [];
  const photo = pickRecord(
    random,
    photos.filter(({ parentType, removed }) => parentType === "asset" && !removed),
  );
  if (!photo) return;
  const fields = { projectId: photo.projectId, id: photo.id };
  ledger.discardedIds.add(photo.id);
  await ledger.recordSave(device, { fields }, (workspace) => removeAssetPhoto(workspace, fields));
}

/** Assigns an asset. The server refuses this if the assignee has lost their role meanwhile. */
export async function assignAsset(context) {
  const { random, ledger, device } = context;
  const project = pickProject(context, "assignment.create");
  const asset = pickRecord(random, project?.assets.list() ?? []);
  if (!asset) return;
  const fields = {
    title: ledger.createUniqueText(),
    assetIds: [asset.id],
    assigneeId: pickMemberId(context, project),
    dueDate: "2030-01-01",
  };
  await ledger.recordSave(device, { fields }, (workspace) =>
    createAssignment(workspace, { projectId: project.id, fields }),
  );
}

/** Changes the title of an assignment. */
export async function editAssignment(context) {
  const { random, ledger, device } = context;
  const project = pickProject(context, "assignment.update");
  const assignment = pickRecord(random, project?.assignments.list() ?? []);
  if (!assignment) return;
  const fields = { title: ledger.createUniqueText() };
  await ledger.recordSave(device, { fields }, (workspace) =>
    updateAssignment(workspace, { projectId: project.id, id: assignment.id, fields }),
  );
}

/** Creates a project, which exists only on the phone until its push is delivered. */
export async function addProject({ ledger, device }) {
  const fields = { name: ledger.createUniqueText() };
  await ledger.recordSave(device, { fields }, (workspace) => createProject(workspace, fields));
}

/** Changes the name of a project. */
export async function renameProject(context) {
  const { ledger, device } = context;
  const project = pickProject(context, "project.update");
  if (!project) return;
  const fields = { name: ledger.createUniqueText() };
  await ledger.recordSave(device, { fields }, (workspace) =>
    updateProject(workspace, { id: project.id, fields }),
  );
}

/** Changes the role of a member, or removes the member. */
export async function changeMembership(context) {
  const { random, ledger, device } = context;
  const project = pickProject(context, "membership.update");
  const id = project && pickMemberId(context, project);
  if (!id) return;
  const role = random.pickItem([...ROLES, undefined]);
  const fields = { projectId: project.id, id, role };
  await ledger.recordSave(device, { fields }, (workspace) =>
    role ? changeMemberRole(workspace, fields) : removeMember(workspace, fields),
  );
}
