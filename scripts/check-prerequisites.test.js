import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { test } from "node:test";
import { fileURLToPath } from "node:url";

import { SERVER_DATABASE_URL } from "../test-support/database.js";

const SCRIPT_PATH = fileURLToPath(new URL("check-prerequisites.js", import.meta.url));

function runScript(variables) {
  const env = { ...process.env, CHROMIUM_PATH: process.execPath, ...variables };
  return spawnSync(process.execPath, [SCRIPT_PATH], { env, encoding: "utf8" });
}

test("prints nothing when every prerequisite is met", () => {
  const { status, stderr } = runScript({});

  assert.deepEqual([status, stderr], [0, ""]);
});

test("names a missing Chromium in one line", () => {
  const { status, stderr } = runScript({ CHROMIUM_PATH: "", PATH: "" });

  assert.deepEqual(
    [status, stderr],
    [1, "Chromium is not on PATH. Install it or set CHROMIUM_PATH.\n"],
  );
});

test("names an unusable DATABASE_URL in one line, without its credentials", () => {
  const url = new URL(SERVER_DATABASE_URL);
  url.pathname = "/traptally_missing";

  const { status, stderr } = runScript({ DATABASE_URL: url.href });

  assert.equal(status, 1);
  assert.match(stderr, /^Cannot connect to PostgreSQL at [^@\n]+ set DATABASE_URL\.\n$/);
});
