import { tones } from "../../src/components/theme.js";
import { renderOfflineAsset } from "../../test-support/app/render-app.jsx";
import { expectText, findControl, pressControls } from "../../test-support/app/user-actions.js";
import { downloadProject } from "../../test-support/sync-checks.js";

async function failPhotoUploads() {
  const { team, worker, asset } = await renderOfflineAsset({ code: "RR-13" });
  await worker.logEvent(asset, { kind: "catch", species: "Stoat", count: 1, photoCount: 3 });
  team.faults.enable("photoStoreError");
  for (let attempt = 0; attempt < 5; attempt += 1) await worker.goOnline();
  return team;
}

test("acceptance 6: an amber warning names the photos that the photo store refused", async () => {
  await failPhotoUploads();
  expect(await findControl(/^Sync status/)).toHaveStyle({
    backgroundColor: tones.amber.background,
  });

  await pressControls(/^Sync status/);

  await expectText("3 photos failed: server unreachable");
  await expectText("RR-13 catch • tried 5 times");
});

test("acceptance 6: Retry uploads the failed photos once the store works", async () => {
  const team = await failPhotoUploads();
  team.faults.reset();

  await pressControls(/^Sync status/, "Retry");

  await expectText(/All synced/);
  expect((await downloadProject(team)).photos.list()).toHaveLength(3);
});
