import { getAssetPath, getEventPath, getProjectPath } from "../../src/screens/paths.js";
import { openLink, renderProject, startTeam } from "../../test-support/app/render-app.jsx";
import { expectText, findControl, queryControl } from "../../test-support/app/user-actions.js";

const EDIT_CONTROL_PATTERN = /^(Log|Edit|Retire|Restore|Add|Empty|Void|Fix|Remove|Assign$|Invite)/;

async function renderViewerProject() {
  const team = await startTeam();
  const asset = await team.admin.addAsset({ photoCount: 1 });
  const event = await team.admin.logEvent(asset, { trapState: "set" });
  await team.admin.syncNow();
  await renderProject(await team.addMember("viewer"));
  return { asset, event, projectId: team.projectId };
}

test("acceptance 5: a viewer sees no Log, Edit, Retire or Add control on Asset detail", async () => {
  await openLink(getAssetPath((await renderViewerProject()).asset));
  await expectText("Check • Set");
  expect(queryControl(EDIT_CONTROL_PATTERN)).toBeNull();
});

test("a viewer sees no edit control on the map", async () => {
  await renderViewerProject();
  await findControl(/^RR-1/);
  expect(queryControl(EDIT_CONTROL_PATTERN)).toBeNull();
});

test("a viewer sees no edit control on Event detail", async () => {
  await openLink(getEventPath((await renderViewerProject()).event));
  await expectText("Synced");
  expect(queryControl(EDIT_CONTROL_PATTERN)).toBeNull();
});

for (const route of [
  "assets/new",
  "assets/ASSET/edit",
  "assets/ASSET/notes",
  "assets/ASSET/log",
  "events/EVENT/notes",
  "events/new",
  "assignments/new",
  "work",
  "team",
]) {
  test(`a viewer's link to ${route} leads to the map`, async () => {
    const { asset, event, projectId } = await renderViewerProject();

    await openLink(
      getProjectPath(projectId, route.replace("ASSET", asset.id).replace("EVENT", event.id)),
    );

    expect(await findControl("Show all assets")).toBeOnTheScreen();
  });
}
