import { tones } from "../../src/components/theme.js";
import { getAssetPath } from "../../src/screens/paths.js";
import { renderProject, startTeam } from "../../test-support/app/render-app.jsx";
import {
  expectText,
  findControl,
  pressControls,
  typeText,
} from "../../test-support/app/user-actions.js";

const OFFLINE_STATUS = "Sync status: No connection • 1 asset, 1 event, 2 photos";

async function recordCatchOffline() {
  const team = await startTeam();
  const worker = await team.addMember("editor");
  worker.goOffline();
  await renderProject(worker);

  await pressControls("Add asset");
  await typeText("Code", "RR-1");
  await pressControls("Save trap", "Log check", "Catch", "Stoat", "Camera");
  await findControl("Preview photo 1");
  await pressControls("Library");
  await findControl("Preview photo 2");
  await pressControls("Save catch");
  await expectText("Catch • 1 stoat");
  return { team, worker };
}

test("acceptance 2: a trap and a catch with 2 photos are saved and queued offline", async () => {
  await recordCatchOffline();
  expect(await findControl(OFFLINE_STATUS)).toHaveStyle({ backgroundColor: tones.grey.background });
});

test("acceptance 3: the status turns green when the network returns", async () => {
  const { worker } = await recordCatchOffline();

  worker.phone.network.setConnected(true);

  expect(await findControl(/All synced/)).toHaveStyle({ backgroundColor: tones.green.background });
});

test("acceptance 3: a second member's device shows the trap and the catch", async () => {
  const { team, worker } = await recordCatchOffline();
  await worker.goOnline();
  await team.admin.syncNow();

  await renderProject(team.admin);
  await pressControls("List", /^RR-1,/);

  await expectText("Catch • 1 stoat");
  expect(await findControl("Photo 2, Uploaded")).toBeOnTheScreen();
});

test("acceptance 7: a catch without a species is blocked with a field error", async () => {
  const worker = await (await startTeam()).addMember("editor");
  await renderProject(worker, getAssetPath(await worker.addAsset()));

  await pressControls("Log check", "Catch", "Save catch");

  await expectText("Choose a species");
  expect(worker.project.events.list()).toEqual([]);
});
