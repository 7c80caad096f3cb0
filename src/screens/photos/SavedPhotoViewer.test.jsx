import {
  renderOfflineAsset,
  renderProject,
  startTeam,
} from "../../../test-support/app/render-app.jsx";
import {
  expectText,
  findControl,
  pressControls,
  queryControl,
  saveForm,
} from "../../../test-support/app/user-actions.js";
import { downloadProject } from "../../../test-support/sync-checks.js";
import { getAssetPath } from "../paths.js";

test("shows the position, note, author and upload state of a photo", async () => {
  await renderOfflineAsset({ photoCount: 3, notes: "Behind the rimu" });

  await pressControls(/^Photo 2/);

  for (const text of ["2 of 3", "Behind the rimu", /m • Field worker A$/, "Uploaded"])
    await expectText(text);
});

test("shares the full photo", async () => {
  const { phone } = await renderOfflineAsset({ photoCount: 1 });

  await pressControls(/^Photo 1/, "Share photo");

  expect(phone.outputs.sharedFiles).toMatchObject([
    { path: expect.stringContaining("/full/"), mimeType: "image/jpeg" },
  ]);
});

test("removing an asset's photo hides it for the team", async () => {
  const { team, worker } = await renderOfflineAsset({ photoCount: 1 });

  await pressControls(/^Photo 1/, "Remove this photo");
  await saveForm("Remove photo");
  await worker.goOnline();

  expect((await downloadProject(team)).photos.list()).toMatchObject([{ removed: true }]);
});

test("does not offer to remove an event's photo", async () => {
  const { worker, asset } = await renderOfflineAsset();
  await worker.logEvent(asset, { photoCount: 1 });

  await pressControls(/^Photo 1/);
  await findControl("Share photo");

  expect(queryControl("Remove this photo")).toBeNull();
});

test("says that a teammate's photo is not on the phone while offline", async () => {
  const team = await startTeam();
  const asset = await team.admin.addAsset();
  await team.admin.logEvent(asset, { photoCount: 1 });
  await team.admin.syncNow();
  const viewer = await team.addMember("viewer");
  viewer.goOffline();
  await renderProject(viewer, getAssetPath(asset));

  await pressControls(/^Photo 1/);

  await expectText(/This photo isn't on this phone/);
});

test("the gallery opens the photos of the asset and of its events together", async () => {
  const { worker, asset } = await renderOfflineAsset({ photoCount: 1 });
  await worker.logEvent(asset, { photoCount: 2 });

  await pressControls("Photos", /^Photo 3/);

  await expectText("3 of 3");
});
