import assert from "node:assert/strict";

import { DAY_MS } from "../../../domain/time.js";
import { signUp } from "../../../test-support/api/client.js";
import { assertError, startContractSuite } from "../../../test-support/api/contract.js";
import { createProject } from "../../../test-support/api/project.js";

const testContract = await startContractSuite();

async function inviteNewUser(server, fields) {
  const project = await createProject(server);
  const invitee = await signUp(server);
  const invite = await project.saveWrite("invite.create", { email: invitee.user.email, ...fields });
  return { ...project, invitee, invite, acceptInvite: () => invitee.acceptInvite(invite.code) };
}

for (const role of ["admin", "editor", "viewer"]) {
  testContract(`makes an invited user ${role} of the project`, async (server) => {
    const { projectId, invitee, acceptInvite, saveWrite } = await inviteNewUser(server, { role });
    await saveWrite("invite.create");

    assert.deepEqual((await acceptInvite()).body, { projectId });
    assert.equal((await invitee.listProjects())[0].role, role);
  });
}

testContract("accepts a code in lower case with spaces and hyphens", async (server) => {
  const { invitee } = await inviteNewUser(server, { code: "ABCDE12345" });

  assert.equal((await invitee.acceptInvite(" abcde-123 45")).status, 200);
});

testContract("refuses a code from an account with another address", async (server) => {
  const { invite } = await inviteNewUser(server);

  assertError(await (await signUp(server)).acceptInvite(invite.code), 404, "not_found");
});

testContract("accepts a code once, even when it is sent twice at the same time", async (server) => {
  const { acceptInvite } = await inviteNewUser(server);

  const responses = await Promise.all([acceptInvite(), acceptInvite()]);

  assert.deepEqual(responses.map((response) => response.status).sort(), [200, 404]);
});

testContract("refuses a code 14 days after the server received it", async (server) => {
  const { acceptInvite } = await inviteNewUser(server);
  server.advanceClock(14 * DAY_MS);

  assertError(await acceptInvite(), 404, "not_found");
});

testContract("refuses a withdrawn code", async (server) => {
  const { invite, acceptInvite, saveWrite } = await inviteNewUser(server);
  await saveWrite("invite.remove", { id: invite.id });

  assertError(await acceptInvite(), 404, "not_found");
});

testContract("withdraws pending invites when an admin is demoted", async (server) => {
  const { admin, addClient, acceptInvite, saveWrite } = await inviteNewUser(server);
  await addClient("admin");
  await saveWrite("membership.update", { id: admin.user.id, role: "viewer" });

  assertError(await acceptInvite(), 404, "not_found");
});

testContract("refuses a removed member's second code", async (server) => {
  const { invitee, acceptInvite, saveWrite } = await inviteNewUser(server);
  const secondInvite = await saveWrite("invite.create", { email: invitee.user.email });
  await acceptInvite();
  await saveWrite("membership.remove", { id: invitee.user.id });

  assertError(await invitee.acceptInvite(secondInvite.code), 404, "not_found");
});

testContract("keeps the role of a member who accepts an invite", async (server) => {
  const { invitee, addClient, acceptInvite } = await inviteNewUser(server, { role: "admin" });
  await addClient("viewer", invitee);

  assert.equal((await acceptInvite()).status, 200);
  assert.equal((await invitee.listProjects())[0].role, "viewer");
});

testContract("lets a removed member return with an invite", async (server) => {
  const { invitee, addClient, acceptInvite, saveWrite } = await inviteNewUser(server);
  await addClient("viewer", invitee);
  await saveWrite("membership.remove", { id: invitee.user.id });

  await acceptInvite();

  assert.equal((await invitee.listProjects())[0].role, "editor");
});

testContract("lists an asset's writes and those of its photos in order", async (server) => {
  const { admin, projectId, addRecords, saveWrite } = await createProject(server);
  const { asset, photo } = await addRecords();
  await saveWrite("asset.update", { id: asset.id, label: "By the stile" });
  await saveWrite("photo.remove", { id: photo.id });

  const entries = await admin.listAuditEntries(projectId, asset.id);

  assert.deepEqual(
    entries.map(({ entity, op, payload }) => [entity, op, payload.id]),
    [
      ["asset", "create", asset.id],
      ["photo", "create", photo.id],
      ["asset", "update", asset.id],
      ["photo", "remove", photo.id],
    ],
  );
});

testContract("keeps an event's earlier notes and their author in the audit log", async (server) => {
  const { admin, projectId, saveWrite } = await createProject(server);
  const { id } = await saveWrite("event.create", { notes: "First text" });
  await saveWrite("event.update", { id, notes: "Second text" });

  const [{ payload, userId, deviceId }] = await admin.listAuditEntries(projectId, id);

  assert.deepEqual(
    [payload.notes, userId, deviceId],
    ["First text", admin.user.id, admin.deviceId],
  );
});

testContract("logs the assigned code and the fields that lost", async (server) => {
  const { admin, projectId, buildItem, saveWrite } = await createProject(server);
  await saveWrite("asset.create", { code: "A1" });
  const { id } = await saveWrite("asset.create", { code: "A1" });
  await admin.pushItem(buildItem("asset.update", { id, label: "Old" }, "2020-01-01T00:00:00Z"));

  const [created, updated] = await admin.listAuditEntries(projectId, id);

  assert.deepEqual(created.warning, { code: "duplicate_code", assignedCode: "A1-2" });
  assert.deepEqual(updated.staleFields, ["label"]);
});

testContract("serves no audit entries of invites or memberships", async (server) => {
  const { admin, projectId, invitee, invite, acceptInvite, saveWrite } =
    await inviteNewUser(server);
  await acceptInvite();
  await saveWrite("membership.update", { id: invitee.user.id, role: "viewer" });

  assert.deepEqual(await admin.listAuditEntries(projectId, invite.id), []);
  assert.deepEqual(await admin.listAuditEntries(projectId, invitee.user.id), []);
});

testContract("serves no audit entries of another project's record", async (server) => {
  const asset = await (await createProject(server)).saveWrite("asset.create");
  const { admin, projectId } = await createProject(server);

  assert.deepEqual(await admin.listAuditEntries(projectId, asset.id), []);
});
