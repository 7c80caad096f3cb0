import assert from "node:assert/strict";
import { test } from "node:test";

import { getJanuaryTime } from "../../test-support/builders.js";
import { mergeFields } from "./merge-fields.js";

test("does not report an older write of an equal array as stale", () => {
  const record = { assetIds: ["a"], fieldUpdatedAt: { assetIds: getJanuaryTime(5) } };
  const { staleFields } = mergeFields({
    record,
    fields: { assetIds: ["a"] },
    writtenAt: getJanuaryTime(3),
  });
  assert.deepEqual(staleFields, []);
});
