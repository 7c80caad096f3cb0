import { renderApp, renderProject, startTeam } from "../../../test-support/app/render-app.jsx";
import {
  expectText,
  pressControls,
  saveForm,
  typeText,
} from "../../../test-support/app/user-actions.js";

async function openTeamTab() {
  const team = await startTeam();
  const worker = await team.addMember("editor");
  await worker.logEvent(await worker.addAsset());
  await worker.syncNow();
  await team.admin.syncNow();
  await renderProject(team.admin);
  await pressControls("Team");
  return { team, admin: team.admin, worker };
}

async function inviteNewViewer() {
  const { team, admin } = await openTeamTab();
  const invitee = await team.addDevice();
  await invitee.signUp("Client");
  await pressControls("Invite", /^Viewer/);
  await typeText("Email", invitee.account.email.toUpperCase());
  await saveForm("Create invite code");
  await pressControls("Share");
  return { admin, invitee, code: admin.phone.outputs.sharedTexts[0].match(/enter (\S+)/)[1] };
}

async function joinWithCode({ admin, invitee, code }) {
  await admin.syncNow();
  await renderApp(invitee);
  await pressControls("Join with code");
  await typeText("Invite code", code.toLowerCase());
  await pressControls("Join project");
}

test("a shared invite code gives the invitee the project with the chosen role", async () => {
  await joinWithCode(await inviteNewViewer());
  await expectText("1 asset");
  await expectText("Viewer");
});

test("a withdrawn invite code is refused", async () => {
  const invitation = await inviteNewViewer();
  await pressControls("Withdraw");
  await saveForm("Withdraw invite");

  await joinWithCode(invitation);

  await expectText(/That code doesn't work/);
});

test("shows where and when a member last recorded", async () => {
  await openTeamTab();
  await expectText("At RR-1, just now");
});

test("shows a role change made offline as waiting", async () => {
  const { admin } = await openTeamTab();
  admin.goOffline();

  await pressControls(/^Field worker A/, /^Viewer/, "Change role");

  await expectText("Role change waiting to sync");
});

test("a removed member loses access", async () => {
  const { admin, worker } = await openTeamTab();

  await pressControls(/^Field worker A/, "Remove from project");
  await saveForm("Remove member");
  await admin.syncNow();
  await worker.syncNow();

  expect(worker.project.role).toBeNull();
});

test("the only admin cannot take another role", async () => {
  await openTeamTab();
  await pressControls(/^Manager/);
  await expectText(/A project needs at least one admin/);
});

test("inviting an address again replaces its earlier invite", async () => {
  const { admin, invitee } = await inviteNewViewer();
  await pressControls("Invite");
  await typeText("Email", invitee.account.email);

  await saveForm("Create invite code");

  expect(admin.project.invites.list().filter(({ removed }) => !removed)).toMatchObject([
    { role: "editor" },
  ]);
});
