import assert from "node:assert/strict";
import path from "node:path";
import { test } from "node:test";

import { startBrowserTeam } from "../../test-support/browser/browser-team.js";
import { addFieldTrap, readFieldRows } from "./field-data.js";

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, "../../screenshots/field-data");
const ANIMATION_TIMEOUT_MS = 800;

test("1,023 real traps show as 1 to 100 markers at three zoom levels", async (t) => {
  const team = await startBrowserTeam(t);
  team.admin.goOffline();
  for (const row of readFieldRows("trapnz-traps.csv"))
    await addFieldTrap(team.admin, { code: row.Code, lat: row.Lat, lng: row.Long });
  await team.admin.goOnline();
  assert.equal(team.admin.project.assets.list().length, 1023);
  const { page, pressControls } = await team.openPhone(team.admin, { deviceScaleFactor: 2 });

  for (let zoomStep = 0; zoomStep < 3; zoomStep += 1) {
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    const labels = await page
      .getByRole("button", { name: /^Cluster of| pin, / })
      .evaluateAll((markers) => markers.map((marker) => marker.ariaLabel));
    assert.ok(
      labels.length >= 1 && labels.length <= 100,
      `zoomStep ${zoomStep} has ${labels.length} markers`,
    );
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `zoom-${zoomStep}.png`) });

    const largestClusterLabel = labels
      .filter((label) => label.startsWith("Cluster"))
      .sort(new Intl.Collator("en", { numeric: true }).compare)
      .at(-1);
    await pressControls(zoomStep === 0 ? largestClusterLabel : "Zoom in");
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await pressControls("Zoom in");
  }
});
