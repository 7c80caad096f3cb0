import { openLink, renderOfflineAsset } from "../../../test-support/app/render-app.jsx";
import { expectText, pressControls } from "../../../test-support/app/user-actions.js";
import { removeAssetPhoto } from "../../stores/asset-actions.js";
import { editEventNotes } from "../../stores/event-actions.js";
import { getEventPath } from "../paths.js";

test("shows how far an asset was moved", async () => {
  const { worker, asset } = await renderOfflineAsset();
  await worker.editAsset(asset, { lat: -41.301, lng: 174.8 });
  await worker.goOnline();

  await pressControls("Change log");

  await expectText("Moved it 111 m, from -41.30000, 174.80000 to -41.30100, 174.80000");
});

test("shows the removal of a photo", async () => {
  const { worker } = await renderOfflineAsset({ photoCount: 1 });
  await removeAssetPhoto(worker.workspace, worker.project.photos.list()[0]);
  await worker.goOnline();

  await pressControls("Change log");

  await expectText("Removed a photo");
});

test("shows the earlier text of an event's notes", async () => {
  const { worker, asset } = await renderOfflineAsset();
  const event = await worker.logEvent(asset, { notes: "Before" });
  await editEventNotes(worker.workspace, { ...event, notes: "After" });
  await worker.goOnline();

  await openLink(getEventPath(event));
  await pressControls("Change log");

  await expectText("Changed the notes from “Before” to “After”");
});

test("says that it needs a connection when offline", async () => {
  await renderOfflineAsset();
  await pressControls("Change log");
  await expectText("The change log needs a connection");
});
