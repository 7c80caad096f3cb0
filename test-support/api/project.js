import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";

import { addMember } from "../../dev/fake-api/add-member.js";
import { encodeInviteCode, INVITE_CODE_LENGTH } from "../../domain/invite-codes.js";
import { signUp } from "./client.js";

const POSITION = { lat: -41.29, lng: 174.75 };

const DEFAULT_PAYLOAD_BUILDERS = {
  "project.create": () => ({ name: "Ridge line" }),
  "asset.create": () => ({ ...POSITION, type: "trap", code: `T-${randomUUID()}` }),
  "event.create": () => ({ ...POSITION, kind: "check", occurredAt: "2026-01-05T09:00:00.000Z" }),
  "event.void": () => ({ voidReason: "Wrong trap" }),
  "assignment.create": () => ({ title: "Check the ridge", dueDate: "2027-02-01" }),
  "invite.create": () => ({
    email: `${randomUUID()}@example.org`,
    role: "editor",
    code: encodeInviteCode(randomBytes(INVITE_CODE_LENGTH)),
  }),
};

/** Builds a push item for an action such as "asset.create", with defaults for required fields. */
export function buildItem(action, fields = {}, updatedAt = new Date().toISOString()) {
  const [entity, op] = action.split(".");
  const payload = { id: randomUUID(), ...DEFAULT_PAYLOAD_BUILDERS[action]?.(), ...fields };
  return { id: randomUUID(), entity, op, payload, updatedAt };
}

/** Creates a project on `server`, owned by `admin` or else by a new account. */
export async function createProject(server, admin) {
  admin ??= await signUp(server);
  const projectId = randomUUID();
  const buildProjectItem = (action, fields, updatedAt) =>
    buildItem(action, { projectId, ...fields }, updatedAt);

  /** Pushes a write that must succeed, and resolves to its payload. */
  async function saveWrite(action, fields, { client = admin, updatedAt } = {}) {
    const item = buildProjectItem(action, fields, updatedAt);
    const { result, message } = await client.pushItem(item);
    assert.equal(result, "ok", message);
    return item.payload;
  }

  /** Gives `client`, or else a new account, a role in the project, and resolves to its client. */
  async function addClient(role, client) {
    client ??= await signUp(server);
    await addMember({ repositories: server.repositories, projectId, user: client.user, role });
    return client;
  }

  /** Uploads a photo of an asset as the admin, and resolves to `{ id, remoteKey }`. */
  async function addPhoto(parentId, fields) {
    const id = randomUUID();
    const { status, body } = await admin.uploadPhoto({ id, projectId, parentId, ...fields });
    assert.equal(status, 200, body.message);
    return { id, remoteKey: body.remoteKey };
  }

  /** Saves one record of each kind as the admin. */
  async function addRecords() {
    const asset = await saveWrite("asset.create");
    const work = { assetIds: [asset.id], assigneeId: admin.user.id };
    return {
      asset,
      event: await saveWrite("event.create", { assetId: asset.id }),
      photo: await addPhoto(asset.id),
      assignment: await saveWrite("assignment.create", work),
      invite: await saveWrite("invite.create"),
    };
  }

  await saveWrite("project.create", { id: projectId });
  return {
    projectId,
    admin,
    saveWrite,
    addClient,
    addPhoto,
    addRecords,
    buildItem: buildProjectItem,
    pullRows: (since) => admin.pullRows(projectId, since),
  };
}
