import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";

import fc from "fast-check";

import { createProject } from "../../../test-support/api/project.js";
import { startTestBackend } from "../../../test-support/backend.js";

const PARAMETERS = { seed: Number(process.env.SEED ?? 1), numRuns: 60, endOnFailure: true };

const server = await startTestBackend();
after(server.close);
const project = await createProject(server);
const { admin, projectId, buildItem } = project;
const { asset, event, photo, assignment, invite } = await project.addRecords();
const member = await project.addClient("editor");

const ASSET_FIELDS = {
  label: "",
  notes: "",
  accuracyM: 5,
  checkIntervalDays: 7,
  addedPhotoIds: [],
};
const EVENT_FIELDS = {
  assetId: asset.id,
  kind: "catch",
  species: "Rat",
  count: 1,
  trapState: "sprung",
  rebaited: true,
  baitType: "Egg",
  baitUsedG: 1,
  durationMinutes: 5,
  notes: "",
  photoIds: [],
  accuracyM: 5,
};
const VALID_ITEM_BUILDERS = [
  () => buildItem("project.create"),
  () =>
    buildItem("project.update", {
      id: projectId,
      name: "A",
      archived: true,
      deletionRequested: true,
    }),
  () => buildItem("asset.create", ASSET_FIELDS),
  () => buildItem("asset.update", { ...asset, ...ASSET_FIELDS }),
  () => buildItem("event.create", EVENT_FIELDS),
  () => buildItem("event.update", { id: event.id, notes: "Edited" }),
  () => buildItem("event.void", { id: event.id }),
  () => buildItem("photo.remove", { id: photo.id }),
  () => buildItem("assignment.create", { ...assignment, id: randomUUID() }),
  () => buildItem("assignment.update", { ...assignment, state: "cancelled" }),
  () => buildItem("invite.create"),
  () => buildItem("invite.remove", { id: invite.id }),
  () => buildItem("membership.update", { id: member.user.id, role: "viewer" }),
  () => buildItem("membership.remove", { id: admin.user.id }),
];

// Values are JSON text, because JSON.stringify cannot produce several of them.
const EDGE_CASE_JSON = [
  ...["", " ", "\0", "a\0b", "\ud800", "a\udfff", "\uffff", "'); --", "\\u0000", "İ".repeat(60)],
  ...["🦜".repeat(30), "x".repeat(2001), "__proto__", "constructor", projectId.toUpperCase()],
  ...["2027-02-30", "0000-01-01", "2027-02-30T00:00:00Z", "2027-01-01T24:00:00Z"],
  ...[
    "+275760-09-13T00:00:00Z",
    "1000-01-01T00:00:00+14:59",
    "2999-12-31T23:59:59.999999999-14:59",
  ],
  ...[null, true, [], {}, [null], [asset.id, asset.id], { length: 1e9 }, { toString: 1 }],
]
  .map((value) => JSON.stringify(value))
  .concat(["1e999", "-1e999", "1e308", "5e-324", "-0", "0.5", "2147483648", "9007199254740993"])
  .concat(['{"__proto__":{"role":"admin"}}', '{"constructor":{"prototype":{"role":"admin"}}}'])
  .concat(["[".repeat(20_000) + "]".repeat(20_000), '{"a":'.repeat(9000) + "1" + "}".repeat(9000)]);

const jsonArbitrary = fc.oneof(
  fc.constantFrom(...EDGE_CASE_JSON),
  fc.json({ stringUnit: "binary" }),
  fc.string({ unit: "binary" }).map((text) => JSON.stringify(text)),
);
const PLACEHOLDER = "replaced value";
// Keeps a batch of the largest edge case below the 4 MB limit.
const BATCH_SIZE = 60;

/** Returns one item, as JSON text, for each field of a valid item replaced by `json`. */
function buildMutatedItems(buildValidItem, json) {
  const replaceField = (object, field) => ({ ...object, [field]: PLACEHOLDER });
  const listFields = (object) => [...Object.keys(object), "__proto__"];
  return [
    ...listFields(buildValidItem()).map((field) => replaceField(buildValidItem(), field)),
    ...listFields(buildValidItem().payload).map((field) => {
      const item = buildValidItem();
      return { ...item, payload: replaceField(item.payload, field) };
    }),
  ].map((item) => JSON.stringify(item).replace(`"${PLACEHOLDER}"`, () => json));
}

function postJsonText(path, body) {
  return admin.sendRequest(`POST ${path}`, {
    body,
    headers: { "content-type": "application/json" },
  });
}

async function assertBatchSucceeds(itemTexts) {
  const validItem = buildItem("event.create");
  const items = [...itemTexts, JSON.stringify(validItem)];

  const { status, body } = await postJsonText("/sync/push", `{"items":[${items.join(",")}]}`);

  assert.equal(status, 200);
  assert.equal(body.results.length, items.length);
  assert.deepEqual(body.results.at(-1), { id: validItem.id, result: "ok" });
}

test("no edge case in any field of any write fails its batch", async () => {
  for (const json of EDGE_CASE_JSON) {
    const itemTexts = VALID_ITEM_BUILDERS.flatMap((builder) => buildMutatedItems(builder, json));
    while (itemTexts.length > 0) await assertBatchSucceeds(itemTexts.splice(0, BATCH_SIZE));
  }
});

test("no generated value in any field of a write fails its batch", async () => {
  const property = fc.asyncProperty(
    fc.constantFrom(...VALID_ITEM_BUILDERS),
    jsonArbitrary,
    (builder, json) => assertBatchSucceeds(buildMutatedItems(builder, json)),
  );
  await fc.assert(property, PARAMETERS);
});

test("no JSON value in place of an item fails its batch", async () => {
  await fc.assert(fc.asyncProperty(fc.array(jsonArbitrary), assertBatchSucceeds), PARAMETERS);
});

test("no JSON value as a request body or as its fields gives a 5xx", async () => {
  const paths = ["/sync/push", "/auth/signup", "/auth/signin", "/devices", "/invites/accept"];
  const fields = [
    "items",
    "password",
    "displayName",
    "platform",
    "appVersion",
    "installationId",
    "code",
  ];
  const property = fc.asyncProperty(jsonArbitrary, async (json) => {
    const members = fields.map((field) => `"${field}":${json}`);
    for (const path of paths) {
      for (const body of [json, `{"email":"${randomUUID()}@example.org",${members.join(",")}}`]) {
        assert.ok((await postJsonText(path, body)).status < 500, path);
      }
    }
  });
  await fc.assert(property, PARAMETERS);
});

test("pulls back any accepted text and position unchanged", async () => {
  let { cursor } = await project.pullRows();
  const fieldsArbitrary = fc.record({
    notes: fc.string({ unit: "binary" }).map((text) => text.replaceAll("\0", "").trim()),
    // Adding zero turns -0, which JSON cannot carry, into 0.
    lat: fc.double({ min: -90, max: 90, noNaN: true }).map((lat) => lat + 0),
  });
  const property = fc.asyncProperty(fieldsArbitrary, async (fields) => {
    await project.saveWrite("event.create", fields);
    const rows = await project.pullRows(cursor);
    cursor = rows.cursor;
    assert.deepEqual([rows.events[0].notes, rows.events[0].lat], [fields.notes, fields.lat]);
  });
  await fc.assert(property, PARAMETERS);
});
