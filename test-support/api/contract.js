import assert from "node:assert/strict";
import { after, test } from "node:test";

import { startFakeApi } from "../../dev/fake-api/index.js";
import { startTestBackend } from "../backend.js";

/**
 * Starts the PostgreSQL backend and the fake API for one test file, and resolves to
 * `testContract(title, callback)`, which runs `callback(server)` as a test against each of them.
 * `server.advanceClock(durationMs)` moves the server's clock until the end of that test.
 */
export async function startContractSuite(appOptions) {
  let clockOffsetMs = 0;
  const options = { ...appOptions, clock: { getNowMs: () => Date.now() + clockOffsetMs } };
  const advanceClock = (durationMs) => (clockOffsetMs += durationMs);
  const servers = {
    PostgreSQL: await startTestBackend(undefined, options),
    memory: await startFakeApi(options),
  };
  after(() => Promise.all(Object.values(servers).map((server) => server.close())));

  return function testContract(title, callback) {
    for (const [name, server] of Object.entries(servers)) {
      test(`${title} (${name})`, () => {
        clockOffsetMs = 0;
        return callback({ ...server, advanceClock });
      });
    }
  };
}

/** Asserts that a response is the error `{ code, message }` with `expectedStatus`. */
export function assertError({ status, body }, expectedStatus, expectedCode) {
  assert.deepEqual([status, body.code], [expectedStatus, expectedCode]);
  assert.equal(typeof body.message, "string");
}

/** Returns the `reason` of each push result that has one, and otherwise its `result`. */
export function summarizeResults(results) {
  return results.map(({ result, reason }) => reason ?? result);
}
