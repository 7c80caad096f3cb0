// Runs axios over React Native's own XMLHttpRequest and FormData, down to the native module's call.

import { setImmediate as flushPromises } from "node:timers/promises";

import { DeviceEventEmitter, NativeModules, Platform } from "react-native";
import NativeFormData from "react-native/Libraries/Network/FormData";
import NativeXMLHttpRequest from "react-native/Libraries/Network/XMLHttpRequest";

import { createFiles } from "./files.js";
import { http } from "./http.js";

// axios reads these globals when it loads.
globalThis.FormData = NativeFormData;
globalThis.XMLHttpRequest = NativeXMLHttpRequest;
const client = require("axios").create({ baseURL: "https://api.test", adapter: http.adapter });
const { createApiClient } = require("../sync/api-client.js");

/** Returns the last request that reached the native module, whose signature differs by platform. */
async function getNativeRequest() {
  await flushPromises();
  const parameters = NativeModules.Networking.sendRequest.mock.lastCall;
  if (Platform.OS === "android") {
    const [, , requestId, headerEntries, data] = parameters;
    return { requestId, headers: Object.fromEntries(headerEntries), data };
  }
  const [{ headers, data }, setRequestId] = parameters;
  const requestId = NativeModules.Networking.sendRequest.mock.calls.length;
  setRequestId(requestId);
  return { requestId, headers, data };
}

async function sendPhotoForm(fields) {
  await createFiles().writeText("photos/1.jpg", "photo");
  client.post("/photos", await http.createPhotoForm({ fields, path: "photos/1.jpg" }));
  return getNativeRequest();
}

test("sends a photo form's fields in order, and then the file by URI", async () => {
  const { data } = await sendPhotoForm({ id: "1", parentType: "event" });

  expect(data.formData).toMatchObject([
    { fieldName: "id", string: "1" },
    { fieldName: "parentType", string: "event" },
    { fieldName: "file", type: "image/jpeg", uri: await createFiles().getUri("photos/1.jpg") },
  ]);
});

test("leaves a photo form's content type to the native module", async () => {
  const { headers } = await sendPhotoForm({ id: "1" });

  expect(Object.keys(headers)).toEqual(["accept"]);
});

test("refuses to build a form for a missing photo file", async () => {
  await expect(http.createPhotoForm({ fields: {}, path: "absent.jpg" })).rejects.toThrow(
    "absent.jpg",
  );
});

test("passes a push as text, which the native module compresses", async () => {
  const api = createApiClient({ services: { config: { apiUrl: "https://api.test" }, http } });
  const items = [{ notes: "Kākā" }];

  api.pushWrites(items);

  expect(await getNativeRequest()).toMatchObject({
    headers: { "content-encoding": "gzip" },
    data: { string: JSON.stringify({ items }) },
  });
});

test("receives a binary response byte for byte", async () => {
  const bytes = [0xff, 0xd8, 0x00, 0x80];
  const pendingResponse = client.get("/photos/key", { responseType: "arraybuffer" });
  const { requestId } = await getNativeRequest();

  DeviceEventEmitter.emit("didReceiveNetworkResponse", [requestId, 200, {}, null]);
  DeviceEventEmitter.emit("didReceiveNetworkData", [
    requestId,
    Buffer.from(bytes).toString("base64"),
  ]);
  DeviceEventEmitter.emit("didCompleteNetworkResponse", [requestId, null, false]);

  expect([...new Uint8Array((await pendingResponse).data)]).toEqual(bytes);
});
