import { renderApp, startTeam } from "../../../test-support/app/render-app.jsx";
import {
  expectText,
  pressControls,
  saveForm,
  typeText,
} from "../../../test-support/app/user-actions.js";
import { createJpeg } from "../../../test-support/fakes/camera.js";

async function openSettings() {
  const team = await startTeam();
  const secondDevice = await team.addDevice();
  await secondDevice.signIn(team.admin.account);
  await renderApp(team.admin);
  await pressControls("Settings");
  return { team, admin: team.admin, secondDevice };
}

async function archiveProject() {
  await openSettings();
  await pressControls(/^Rimu Ridge/, /^Archive project,/);
  await saveForm("Archive project");
}

test("revokes another device", async () => {
  await openSettings();
  await pressControls("Revoke", "Revoke device");
  await expectText("Revoked");
});

test("changes the password", async () => {
  const { team, admin } = await openSettings();
  await pressControls("Change password");
  await typeText("Current password", admin.account.password);
  await typeText("New password", "a new password");
  await saveForm("Save password");

  const device = await team.addDevice();
  await device.signIn({ ...admin.account, password: "a new password" });

  expect(device.project.name).toBe("Rimu Ridge");
});

test("the photo quality setting applies to the next photo", async () => {
  const { admin } = await openSettings();
  await pressControls(/^Small/);

  admin.phone.camera.selectPhotos([{ bytes: await createJpeg({ width: 3000, height: 2000 }) }]);
  await admin.addAsset({ photoCount: 1 });

  expect(admin.project.photos.list()[0].width).toBe(1280);
});

test("sign-out warns about unsynced work", async () => {
  const { admin } = await openSettings();
  admin.goOffline();
  await admin.addAsset();

  await pressControls("Sign out");

  await expectText("Not synced yet: 1 asset");
});

test("renames a project", async () => {
  await openSettings();
  await pressControls(/^Rimu Ridge/, "Rename project");
  await typeText("Project name", "Tōtara Flat");

  await saveForm("Save name");

  await expectText("Tōtara Flat");
});

test("an archived project is hidden from Projects", async () => {
  await archiveProject();
  await pressControls("Back", "Back");
  await expectText(/^No projects yet/);
});

test("restores an archived project", async () => {
  await archiveProject();
  await pressControls(/^Restore project,/, "Restore project");
  await expectText("In use");
});

test("a deletion request can be cancelled", async () => {
  await archiveProject();
  await pressControls(/^Request permanent deletion,/);
  await saveForm("Request permanent deletion");
  await expectText(/^Will be deleted after/);

  await pressControls(/^Cancel deletion,/, "Cancel deletion");

  await expectText("Archived");
});

test("sign-out warns about an unfinished draft", async () => {
  const { admin } = await openSettings();
  await admin.workspace.drafts.setValues("/form", { notes: "Unfinished" });

  await pressControls("Sign out");

  await expectText("Not synced yet: 1 draft");
});

test("Projects says that an archived project is hidden", async () => {
  await archiveProject();
  await pressControls("Back", "Back");
  await expectText(/^1 archived project is hidden/);
});
