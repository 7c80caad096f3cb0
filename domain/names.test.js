import assert from "node:assert/strict";
import { test } from "node:test";

import { buildEvent } from "../test-support/builders.js";
import { listMostUsedNames } from "./names.js";

test("counts spellings that differ in case and spacing as one species", () => {
  const events = ["Stoat", "rat", " Rat "].map((species) => buildEvent({ species }));
  assert.deepEqual(listMostUsedNames(events, "species"), ["Rat", "Stoat"]);
});

test("does not suggest the species of a voided event", () => {
  assert.deepEqual(
    listMostUsedNames([buildEvent({ species: "Rtt", voided: true })], "species"),
    [],
  );
});
