import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";

import { createKeyedMutex } from "./keyed-mutex.js";

test("delays only the operations that have the same key", async () => {
  const runExclusively = createKeyedMutex();
  const completions = [];

  await Promise.all([
    runExclusively("a", () => setImmediate().then(() => completions.push("first a"))),
    runExclusively("a", () => completions.push("second a")),
    runExclusively("b", () => completions.push("b")),
  ]);

  assert.deepEqual(completions, ["b", "first a", "second a"]);
});

test("runs the next operation after one rejects", async () => {
  const runExclusively = createKeyedMutex();

  const first = runExclusively("a", () => Promise.reject(new Error("failure")));
  const second = runExclusively("a", () => "result");

  await assert.rejects(first, /failure/);
  assert.equal(await second, "result");
});
