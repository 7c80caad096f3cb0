import { renderProject, startTeam } from "../../test-support/app/render-app.jsx";
import {
  expectText,
  pressControls,
  saveForm,
  typeText,
} from "../../test-support/app/user-actions.js";

async function completeAssignmentOffline() {
  const team = await startTeam();
  const worker = await team.addMember("editor");
  for (const code of ["A", "B", "C"]) await team.admin.addAsset({ code });
  await renderProject(team.admin);
  await pressControls("Work", "Assign");
  await typeText("Title", "Stream mouth");
  await pressControls("Choose assets", "All 3", "Done • 3 assets", "Field worker A");
  await saveForm("Assign work");
  await team.admin.syncNow();
  await worker.syncNow();

  worker.goOffline();
  await renderProject(worker);
  await pressControls("Work", "Start");
  for (let index = 0; index < 3; index += 1) {
    await pressControls("Log check");
    await saveForm("Save check");
  }
  await pressControls("Finish");
  return { admin: team.admin, worker };
}

test("acceptance 8: an assignment shows 3 of 3 and is done on the offline worker's phone", async () => {
  await completeAssignmentOffline();
  await expectText("3 of 3 checked");
  await expectText(/^Done \d/);
});

test("acceptance 8: the admin sees 3 of 3 and done after sync", async () => {
  const { admin, worker } = await completeAssignmentOffline();
  await worker.goOnline();
  await admin.syncNow();

  await renderProject(admin);
  await pressControls("Work");

  await expectText("3 of 3 checked");
  await expectText(/^Done \d/);
});
