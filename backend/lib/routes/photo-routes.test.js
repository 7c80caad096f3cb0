import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import fs from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";

import { createJpeg } from "../../../test-support/api/client.js";
import { assertError, startContractSuite } from "../../../test-support/api/contract.js";
import { createProject } from "../../../test-support/api/project.js";
import { sendPartialRequest, waitUntil } from "../../../test-support/api/timing.js";

const testContract = await startContractSuite();
const MULTIPART_HEADERS = { "content-type": "multipart/form-data; boundary=b" };

async function createPhotoProject(server) {
  const project = await createProject(server);
  const { projectId } = project;
  const asset = await project.saveWrite("asset.create");
  const editor = await project.addClient("editor");
  const fields = { id: randomUUID(), projectId, parentType: "asset", parentId: asset.id };
  return {
    ...project,
    editor,
    fields,
    uploadPhoto: (overrides) => editor.uploadPhoto({ ...fields, ...overrides }),
    startUpload: (byteCount) =>
      sendPartialRequest({
        url: `${server.url}/photos`,
        headers: { ...MULTIPART_HEADERS, authorization: `Bearer ${editor.token}` },
        body: buildUnterminatedForm(fields, byteCount),
      }),
    listFiles: () => fs.readdir(path.join(server.photoDirectory, projectId)).catch(() => []),
  };
}

function buildUnterminatedForm(fields, byteCount) {
  const buildPart = (parameters, value) =>
    `--b\r\nContent-Disposition: form-data; ${parameters}\r\n\r\n${value}\r\n`;
  const parts = Object.entries(fields).map(([name, value]) => buildPart(`name="${name}"`, value));
  return parts.join("") + buildPart('name="file"; filename="a.jpg"', "x".repeat(byteCount));
}

testContract("serves the uploaded bytes to another member", async (server) => {
  const { admin, uploadPhoto } = await createPhotoProject(server);
  const bytes = await createJpeg();
  const { remoteKey } = (await uploadPhoto({ bytes })).body;

  const { body, headers } = await admin.sendRequest(`GET /photos/${remoteKey}`);

  assert.deepEqual(body, bytes);
  assert.equal(headers.get("content-type"), "image/jpeg");
});

testContract("pulls a photo row with the upright size", async (server) => {
  const { editor, fields, uploadPhoto, pullRows } = await createPhotoProject(server);
  const bytes = await createJpeg({ width: 800, height: 600, orientation: 6 });
  const takenAt = "2026-05-06T07:08:09.010Z";

  const { remoteKey } = (await uploadPhoto({ bytes, takenAt })).body;

  assert.deepEqual((await pullRows()).photos, [
    {
      ...fields,
      width: 600,
      height: 800,
      takenAt,
      userId: editor.user.id,
      remoteKey,
      removed: false,
    },
  ]);
});

testContract("serves an upright thumbnail with a 320 px long edge", async (server) => {
  const { admin, uploadPhoto } = await createPhotoProject(server);
  const bytes = await createJpeg({ width: 800, height: 600, orientation: 8 });
  const { remoteKey } = (await uploadPhoto({ bytes })).body;

  const { body } = await admin.sendRequest(`GET /photos/${remoteKey}?size=thumbnail`);

  const { width, height, orientation } = await sharp(body).metadata();
  assert.deepEqual([width, height, orientation], [240, 320, undefined]);
});

testContract("stores one photo when an upload is repeated while it runs", async (server) => {
  const { uploadPhoto, listFiles } = await createPhotoProject(server);

  const responses = await Promise.all([uploadPhoto(), uploadPhoto(), uploadPhoto()]);

  const { remoteKey } = responses[0].body;
  for (const { body } of responses) assert.deepEqual(body, { remoteKey });
  assert.deepEqual(await listFiles(), [`${remoteKey}.jpg`, `${remoteKey}.thumbnail.jpg`]);
});

testContract("returns the same key for a repeat after the role was removed", async (server) => {
  const { editor, uploadPhoto, saveWrite } = await createPhotoProject(server);
  const bytes = Buffer.concat([await createJpeg(), Buffer.alloc(2_000_000)]);
  const { remoteKey } = (await uploadPhoto({ bytes })).body;
  await saveWrite("membership.remove", { id: editor.user.id });

  assert.deepEqual((await uploadPhoto({ bytes })).body, { remoteKey });
});

testContract("refuses the id of another project's photo", async (server) => {
  const { photo } = await (await createProject(server)).addRecords();
  const { uploadPhoto } = await createPhotoProject(server);

  assertError(await uploadPhoto({ id: photo.id }), 409, "duplicate_id");
});

testContract("refuses a parent that is missing or in another project", async (server) => {
  const foreignAsset = await (await createProject(server)).saveWrite("asset.create");
  const { uploadPhoto } = await createPhotoProject(server);

  assertError(await uploadPhoto({ parentId: randomUUID() }), 409, "parent_not_found");
  assertError(await uploadPhoto({ parentId: foreignAsset.id }), 409, "parent_not_found");
});

testContract("accepts only an event's listed photos, from its author", async (server) => {
  const { admin, editor, fields, saveWrite } = await createPhotoProject(server);
  const event = await saveWrite("event.create", { photoIds: [fields.id] }, { client: editor });
  const photo = { ...fields, parentType: "event", parentId: event.id };

  assertError(await admin.uploadPhoto(photo), 403, "permission_denied");
  assertError(await editor.uploadPhoto({ ...photo, id: randomUUID() }), 403, "permission_denied");
  assert.equal((await editor.uploadPhoto(photo)).status, 200);
});

testContract("refuses a file that is not a complete JPEG and keeps none of it", async (server) => {
  const { uploadPhoto, listFiles } = await createPhotoProject(server);
  const jpeg = await createJpeg({ width: 2000, height: 2000 });
  const png = await sharp(jpeg).resize(8).png().toBuffer();

  for (const bytes of [png, Buffer.alloc(0), jpeg.subarray(0, 3), jpeg.subarray(0, 8000)]) {
    assertError(await uploadPhoto({ bytes }), 415, "unsupported_media_type");
  }
  assert.deepEqual(await listFiles(), []);
});

testContract("refuses a body that is not complete multipart data", async (server) => {
  const { editor, fields } = await createPhotoProject(server);

  for (const options of [
    { json: fields },
    { body: new FormData() },
    { body: "x", headers: { "content-type": "multipart/form-data" } },
    { body: buildUnterminatedForm(fields, 1000), headers: MULTIPART_HEADERS },
  ]) {
    assertError(await editor.sendRequest("POST /photos", options), 400, "invalid_request");
  }
});

testContract("refuses a projectId that is a relative path", async (server) => {
  const { uploadPhoto } = await createPhotoProject(server);

  assertError(await uploadPhoto({ projectId: "../outside" }), 400, "invalid_request");
});

testContract("refuses a file over 10 MB without waiting for its end", async (server) => {
  const { startUpload } = await createPhotoProject(server);
  const request = startUpload(11_000_000);

  const [response] = await once(request, "response");

  request.destroy();
  assert.equal(response.statusCode, 413);
});

testContract("removes the partial file of an interrupted upload", async (server) => {
  const { startUpload, listFiles } = await createPhotoProject(server);
  const request = startUpload(1000);
  await waitUntil(async () => (await listFiles()).length === 1);

  request.destroy();

  await assert.doesNotReject(waitUntil(async () => (await listFiles()).length === 0));
});

testContract("keeps the file of a removed photo", async (server) => {
  const { admin, fields, uploadPhoto, saveWrite, pullRows } = await createPhotoProject(server);
  const { remoteKey } = (await uploadPhoto()).body;

  await saveWrite("photo.remove", { id: fields.id });

  assert.equal((await pullRows()).photos[0].removed, true);
  assert.equal((await admin.sendRequest(`GET /photos/${remoteKey}`)).status, 200);
});
