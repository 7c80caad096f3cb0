import path from "node:path";

import { DEMO_ACCOUNTS } from "../../dev/demo/accounts.js";
import { openApiSession } from "../../dev/demo/api-session.js";
import { getRidgeOffset, fromOffset } from "../../dev/demo/area.js";
import { ensureContourTiles } from "../../dev/demo/contour-tiles.js";
import { seedDemo } from "../../dev/demo/seed-demo.js";
import { startFakeApi } from "../../dev/fake-api/index.js";
import { getAssetPath, getProjectPath } from "../../src/screens/paths.js";
import { openBrowserPhone } from "../../test-support/browser/browser-phone.js";
import { buildWrite } from "../../test-support/builders.js";

const LONG_NAME = "Te Whāiti-nui-a-Toi eastern catchment mustelid and possum control, stage two";
const POSITION_NEAR_RR_13 = { ...fromOffset(getRidgeOffset(11.5 / 23)), accuracyM: 6 };
const ANIMATION_TIMEOUT_MS = 700;

/** Starts a fake API with the demo project. `findAsset(code)` returns one of its assets. */
export async function startDemoBackend({ hasLongNames }) {
  const backend = await startFakeApi({ tileDirectory: await ensureContourTiles() });
  const sessions = {};
  for (const [name, account] of Object.entries(DEMO_ACCOUNTS)) {
    const displayName = hasLongNames
      ? `${account.displayName} of the eastern catchment contract crew`
      : account.displayName;
    sessions[name] = await openApiSession({
      apiUrl: backend.url,
      account: { ...account, displayName },
    });
  }
  const projectId = await seedDemo(backend);
  const { changes } = (await sessions.manager.api.pullPage({ projectId, since: 0 })).projects[0];

  function pushWrite(action, payload) {
    return sessions.manager.pushItems([
      buildWrite(action, { projectId, ...payload }, new Date().toISOString()),
    ]);
  }

  if (hasLongNames) {
    await pushWrite("project.update", {
      id: projectId,
      name: `Rimu Ridge ${LONG_NAME}`.slice(0, 80),
    });
    for (const { id } of changes.assets) await pushWrite("asset.update", { id, label: LONG_NAME });
    for (const { id, title } of changes.assignments)
      await pushWrite("assignment.update", { id, title: `${title} ${LONG_NAME}`.slice(0, 80) });
  }
  return {
    ...backend,
    projectId,
    sessions,
    pushWrite,
    findAsset: (code) => changes.assets.find((asset) => asset.code === code),
  };
}

// A browser has no system font scale, so the text is enlarged in place.
function scaleFonts(fontScale) {
  for (const element of document.querySelectorAll("[dir=auto]:not([data-scaled])")) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    // The 12 px variant is used only where the app caps the scale.
    if (parseFloat(fontSize) <= 12) continue;
    element.dataset.scaled = "true";
    element.style.fontSize = `${parseFloat(fontSize) * fontScale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * fontScale}px`;
  }
}

/** Opens a browser phone for a scene of `{ account, position, runScene }`, signed in as `account`. */
export async function createScenePhone(
  browser,
  { demo, scene, viewport, fontScale, outputDirectory },
) {
  const { account, position = POSITION_NEAR_RR_13 } = scene;
  const phone = await openBrowserPhone(browser, {
    apiUrl: demo.url,
    position,
    viewport,
    deviceScaleFactor: 2,
  });
  phone.page.setDefaultTimeout(15_000);
  if (account) await phone.signIn(DEMO_ACCOUNTS[account]);

  async function launchInProject(route) {
    await phone.launchApp(route);
    await phone.getControl(/^Sync status: (?!Syncing)/).waitFor();
  }

  return {
    ...phone,
    outputDirectory,
    openProject: (subpath) => launchInProject(getProjectPath(demo.projectId, subpath)),
    openAsset: (code, subpath) => launchInProject(getAssetPath(demo.findAsset(code), subpath)),

    async captureScreen(name) {
      if (fontScale !== 1) {
        await phone.page.waitForTimeout(ANIMATION_TIMEOUT_MS);
        await phone.page.evaluate(scaleFonts, fontScale);
      }
      await phone.page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await phone.page.screenshot({ path: path.join(outputDirectory, `${name}.png`) });
    },
  };
}
