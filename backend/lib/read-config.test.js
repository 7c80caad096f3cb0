import assert from "node:assert/strict";
import { test } from "node:test";

import { readConfig } from "./read-config.js";

const ENVIRONMENT = { DATABASE_URL: "postgres://localhost/traptally", PHOTO_DIRECTORY: "photos" };

test("listens on loopback and trusts only a local proxy by default", () => {
  const { host, port, trustProxy } = readConfig(ENVIRONMENT);

  assert.deepEqual([host, port, trustProxy], ["127.0.0.1", 3000, "loopback"]);
});

for (const name of Object.keys(ENVIRONMENT)) {
  test(`names ${name} when it is empty`, () => {
    assert.throws(
      () => readConfig({ ...ENVIRONMENT, [name]: "" }),
      new RegExp(`${name} must be set`),
    );
  });
}

test("refuses a PORT that is not a port number", () => {
  for (const PORT of ["http", "-1", "65536"]) {
    assert.throws(() => readConfig({ ...ENVIRONMENT, PORT }), /PORT must be an integer/);
  }
});
