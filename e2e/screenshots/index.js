// Usage: node e2e/screenshots/index.js [--size=phone|small|tablet]... [--only=PATTERN] [--long-names] [--font-scale=N]
// Captures every scene on the demo project into screenshots/<size>/.

import path from "node:path";
import { parseArgs } from "node:util";

import { launchBrowser, PHONE_VIEWPORT } from "../../test-support/browser/browser-phone.js";
import { ACCOUNT_SCENES } from "./account-scenes.js";
import { MANAGEMENT_SCENES } from "./management-scenes.js";
import { MAP_SCENES } from "./map-scenes.js";
import { RECORDING_SCENES } from "./recording-scenes.js";
import { createScenePhone, startDemoBackend } from "./scene-phone.js";

const SCENES = { ...ACCOUNT_SCENES, ...MAP_SCENES, ...RECORDING_SCENES, ...MANAGEMENT_SCENES };
const VIEWPORTS = {
  phone: PHONE_VIEWPORT,
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
};
const OUTPUT_DIRECTORY = path.join(import.meta.dirname, "../../screenshots");

const { values: options } = parseArgs({
  options: {
    size: { type: "string", multiple: true, default: Object.keys(VIEWPORTS) },
    only: { type: "string", default: "" },
    "long-names": { type: "boolean" },
    "font-scale": { type: "string", default: "1" },
  },
});

async function captureScene(browser, { size, name, scene }) {
  // Each scene has its own backend, so it can change records and inject faults.
  const demo = await startDemoBackend({ hasLongNames: options["long-names"] });
  const phone = await createScenePhone(browser, {
    demo,
    scene,
    viewport: VIEWPORTS[size],
    fontScale: Number(options["font-scale"]),
    outputDirectory: path.join(OUTPUT_DIRECTORY, size),
  });
  try {
    await scene.runScene(phone, demo);
    if (phone.errors.length > 0) throw phone.errors[0];
    console.log(`${size}: ${name}`);
  } catch (error) {
    await phone.captureScreen(`FAILED-${name}`);
    console.error(`${size}: scene ${name} failed: ${error.message}`);
    process.exitCode = 1;
  } finally {
    await phone.context.close();
    await demo.close();
  }
}

const browser = await launchBrowser();
for (const size of options.size) {
  for (const [name, scene] of Object.entries(SCENES)) {
    if (new RegExp(options.only).test(name)) await captureScene(browser, { size, name, scene });
  }
}
await browser.close();
