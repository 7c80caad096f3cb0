import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { encodeInviteCode, formatInviteCode, normalizeInviteCode } from "./invite-codes.js";

test("accepts a code in any letter case, with spaces and hyphens", () => {
  assert.equal(normalizeInviteCode(" ab3de - fg7hj "), "AB3DEFG7HJ");
});

test("reads the letters I, L and O as the digits that they resemble", () => {
  assert.equal(normalizeInviteCode("Il0oO"), "11000");
});

test("reads every displayed code back as itself", () => {
  const codes = fc.uint8Array({ minLength: 10, maxLength: 10 }).map(encodeInviteCode);
  fc.assert(
    fc.property(codes, (code) => normalizeInviteCode(formatInviteCode(code)) === code),
    { seed: 1 },
  );
});
