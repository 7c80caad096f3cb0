import { renderOfflineAsset, restartApp } from "../../../test-support/app/render-app.jsx";
import { expectText, findControl, pressControls } from "../../../test-support/app/user-actions.js";

async function crashWithQueuedCheck() {
  const { worker, asset, phone } = await renderOfflineAsset();
  await worker.logEvent(asset);
  // React logs the error that the boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
  worker.workspace.syncStore.setState({ notices: null });
  await findControl("Restart TrapTally");
  return { worker, phone };
}

test("an error in a screen offers a restart", async () => {
  const { phone } = await crashWithQueuedCheck();
  await pressControls("Restart TrapTally");
  expect(phone.outputs.systemCalls).toEqual(["restartApp"]);
});

test("the queue is intact after the restart that follows an error", async () => {
  const { worker } = await crashWithQueuedCheck();
  await restartApp(worker);
  await expectText("No connection • 1 event");
});

test("a store from a later release asks for an update", async () => {
  const { worker, phone } = await renderOfflineAsset();
  phone.keyValueStore.values.set("formatVersion", "2");

  await restartApp(worker);

  await expectText(/Update the app to open them/);
});
