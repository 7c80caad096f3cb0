import { DAY_MS } from "../../../domain/time.js";
import { renderProject, startTeam } from "../../../test-support/app/render-app.jsx";
import {
  expectText,
  findControl,
  pressControls,
  queryControl,
  saveForm,
  typeText,
} from "../../../test-support/app/user-actions.js";

async function renderAssignedProject() {
  const team = await startTeam();
  await team.assignTraps(await team.addMember("editor"), 2);
  await team.admin.addAsset({ code: "Unassigned", checkIntervalDays: 1 });
  await team.admin.syncNow();
  team.admin.goOffline();
  team.admin.phone.clock.offsetMs = 2 * DAY_MS;
  await renderProject(team.admin);
  return team.admin;
}

test("an admin sees work that is late", async () => {
  await renderAssignedProject();
  await pressControls("Work");
  await expectText(/^\d days? late$/);
});

test("an admin changes the due date", async () => {
  await renderAssignedProject();
  await pressControls("Work", /^Ridge line/, "Edit", /^Due date/);
  await typeText("Date picker: Due date", "2099-03-04");

  await pressControls("Save assignment");

  await expectText("Due 4 Mar 2099");
});

test("an admin cancels an assignment", async () => {
  await renderAssignedProject();
  await pressControls("Work", /^Ridge line/, "Cancel", "Cancel assignment");
  await expectText("Cancelled");
});

test("repeating an assignment copies its title, assets and assignee", async () => {
  const admin = await renderAssignedProject();
  await pressControls("Work", /^Ridge line/, "Repeat");

  await saveForm("Assign work");

  const [{ title, assetIds, assigneeId }, copy] = admin.project.assignments.list();
  expect(copy).toMatchObject({ title, assetIds, assigneeId });
});

test("All overdue chooses only the overdue assets", async () => {
  await renderAssignedProject();
  await pressControls("Work", "Assign", "Choose assets", "All overdue", /^Done/);
  expect(await findControl("1 asset, Unassigned")).toBeOnTheScreen();
});

test("every asset of a search is chosen in one tap", async () => {
  await renderAssignedProject();
  await pressControls("Work", "Assign", "Choose assets");
  await typeText("Search code or notes", "rr");

  await pressControls("All 2", /^Done/);

  expect(await findControl("2 assets, RR-1, RR-2")).toBeOnTheScreen();
});

test("the assignee filter shows the assets of that member's open work", async () => {
  await renderAssignedProject();

  await pressControls("List", /^Assignee/, "Field worker A");

  expect(await findControl(/^RR-2,/)).toBeOnTheScreen();
  expect(queryControl(/^Unassigned/)).toBeNull();
});

test("work assigned to a removed member is marked for reassigning", async () => {
  const team = await startTeam();
  const worker = await team.addMember("editor");
  await team.assignTraps(worker, 1);
  await team.removeMember(worker);

  await renderProject(team.admin);
  await pressControls("Work");

  await expectText("Needs reassigning");
});

test("an assignment repeated on a slow clock is not completed by earlier checks", async () => {
  const admin = await renderAssignedProject();
  for (const asset of admin.project.assets.list()) await admin.logEvent(asset);
  admin.phone.clock.offsetMs = 0;

  await pressControls("Work", /^Ridge line/, "Repeat", "Assign work");

  await expectText("0 of 2 checked");
});
