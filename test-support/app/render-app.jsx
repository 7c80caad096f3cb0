import { act, cleanup, configure, render } from "@testing-library/react-native";
import { router } from "expo-router";
import { Platform } from "react-native";

import { App } from "../../src/App.jsx";
import { getAssetPath, getProjectPath } from "../../src/screens/paths.js";
import { createTeam } from "../team.js";
import { FakeDatePicker } from "./FakeDatePicker.jsx";

configure({ asyncUtilTimeout: 15_000 });

const openTeams = [];
let renderedApp = null;

beforeEach(() => {
  // Sync runs over real HTTP and updates the screens between a test's steps, outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  // Unmounted first, so that the screens release the GPS watch before the stores stop.
  cleanup();
  renderedApp = null;
  for (const team of openTeams.splice(0)) await team.close();
});

/** `createTeam` for Jest, closed after the current test. */
export async function startTeam(options) {
  openTeams.push(await createTeam({ platform: Platform.OS, ...options }));
  return openTeams.at(-1);
}

/** Renders the whole app on the stores of a device. */
export async function renderApp(device) {
  renderedApp?.unmount();
  renderedApp = render(
    <App services={Object.assign(device.stores.services, { DatePicker: FakeDatePicker })} />,
  );
  await act(async () => {});
}

/** Opens `path` as a link would. */
export function openLink(path) {
  return act(async () => router.push(path));
}

/** Renders the app on the device's project, and then on each of `paths`. */
export async function renderProject(device, ...paths) {
  await renderApp(device);
  for (const path of [getProjectPath(device.project.id), ...paths]) await openLink(path);
}

/** Kills the app and launches it again. */
export async function restartApp(device) {
  device.phone.killApp();
  renderedApp.unmount();
  renderedApp = null;
  await device.restartApp();
  await renderApp(device);
}

/** Renders Asset detail of a synced asset, on the device of a field worker who is offline. */
export async function renderOfflineAsset(assetFields) {
  const team = await startTeam();
  const worker = await team.addMember("editor");
  const asset = await worker.addAsset(assetFields);
  await worker.syncNow();
  worker.goOffline();
  await renderProject(worker, getAssetPath(asset));
  return { team, worker, asset, phone: worker.phone };
}
