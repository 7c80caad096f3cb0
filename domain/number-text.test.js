import assert from "node:assert/strict";
import { test } from "node:test";

import { parseNumberText } from "./number-text.js";

for (const [text, expected] of [
  [" 20 ", 20],
  ["12.5", 12.5],
  ["12,5", 12.5],
  ["", null],
  ["1,000", NaN],
  ["1e3", NaN],
  ["-1", NaN],
]) {
  test(`parses "${text}" as ${expected}`, () => {
    assert.equal(parseNumberText(text), expected);
  });
}
