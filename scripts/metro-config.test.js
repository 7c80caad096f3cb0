import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { test } from "node:test";

/** Loads metro.config.cjs in a new process, which prints the transform cache's version. */
function loadMetroConfig({ nodeEnv = "production", apiUrl }) {
  return spawnSync(process.execPath, ["--print", "require('./metro.config.cjs').cacheVersion"], {
    cwd: new URL("..", import.meta.url),
    env: { ...process.env, NODE_ENV: nodeEnv, EXPO_PUBLIC_API_URL: apiUrl },
    encoding: "utf8",
  });
}

for (const apiUrl of [undefined, "http://api.test", "api.test", "https://:443"]) {
  test(`stops a production build whose server address is ${apiUrl}`, () => {
    const { status, stderr } = loadMetroConfig({ apiUrl });

    assert.equal(status, 1);
    assert.match(stderr, /Error: EXPO_PUBLIC_API_URL must be the backend's HTTPS URL/);
  });
}

test("needs no server address outside a production build", () => {
  assert.equal(loadMetroConfig({ nodeEnv: "development" }).status, 0);
});

test("does not share a transform cache between two server addresses", () => {
  assert.notEqual(
    loadMetroConfig({ apiUrl: "https://staging.test" }).stdout,
    loadMetroConfig({ apiUrl: "https://production.test" }).stdout,
  );
});
