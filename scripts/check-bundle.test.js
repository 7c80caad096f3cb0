import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";
import { fileURLToPath } from "node:url";

const SCRIPT_PATH = fileURLToPath(new URL("check-bundle.js", import.meta.url));
const PRODUCTION_MODULES = ["/index.js", "/src/App.jsx", "/node_modules/library/dev/index.js"];

function checkBundle(t, modulesByPlatform) {
  const exportDirectory = mkdtempSync(path.join(tmpdir(), "traptally-bundle-"));
  t.after(() => rmSync(exportDirectory, { recursive: true }));
  for (const [platform, sources] of Object.entries(modulesByPlatform)) {
    const bundleDirectory = path.join(exportDirectory, "_expo/static/js", platform);
    mkdirSync(bundleDirectory, { recursive: true });
    writeFileSync(path.join(bundleDirectory, "index.hbc.map"), JSON.stringify({ sources }));
  }
  return spawnSync(process.execPath, [SCRIPT_PATH, exportDirectory], { encoding: "utf8" });
}

test("accepts bundles of production modules", (t) => {
  assert.equal(checkBundle(t, { android: PRODUCTION_MODULES, ios: PRODUCTION_MODULES }).status, 0);
});

for (const modulePath of [
  "/dev/index.js",
  "/test-support/builders.js",
  "/e2e/screenshots/index.js",
  "/src/app/index.test.jsx",
]) {
  test(`refuses a bundle that contains ${modulePath}`, (t) => {
    const ios = [...PRODUCTION_MODULES, modulePath];

    const { status, stderr } = checkBundle(t, { android: PRODUCTION_MODULES, ios });

    assert.equal(status, 1);
    assert.equal(stderr, `ios: the bundle must not contain ${modulePath}\n`);
  });
}

test("refuses an export that lacks a platform's source map", (t) => {
  const { status, stderr } = checkBundle(t, { ios: PRODUCTION_MODULES });

  assert.equal(status, 1);
  assert.match(stderr, /^android: expected a source map/);
});
