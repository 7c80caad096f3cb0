import { randomUUID } from "node:crypto";

import sharp from "sharp";

import { COLLECTIONS } from "../../domain/constants.js";

export const TEST_PASSWORD = "correct horse battery";

/** Resolves to the bytes of a plain JPEG, with an optional EXIF `orientation`. */
export function createJpeg({ width = 64, height = 48, orientation = 1 } = {}) {
  const image = sharp({ create: { width, height, channels: 3, background: "#3a6b35" } });
  return image.withMetadata({ orientation }).jpeg().toBuffer();
}

/** Creates a plain HTTP client of the API, independent of the app's own. */
export function createApiClient({ url, token }) {
  /** Resolves to `{ status, headers, body }`. `body` is parsed JSON, or else a Buffer. */
  async function sendRequest(route, { json, body, headers, signal } = {}) {
    const [method, path] = route.split(" ");
    const response = await fetch(url + path, {
      method,
      signal,
      body: json === undefined ? body : JSON.stringify(json),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json !== undefined && { "content-type": "application/json" }),
        ...headers,
      },
    });
    const isJson = response.headers.get("content-type")?.startsWith("application/json");
    const responseBody = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: responseBody };
  }

  async function readField(field, route, options) {
    const { status, body } = await sendRequest(route, options);
    if (body[field] === undefined) throw new Error(`${route} answered ${status} ${body.message}`);
    return body[field];
  }

  const pushItems = (items) => readField("results", "POST /sync/push", { json: { items } });

  async function pullPage(projectId, since = 0) {
    return (await readField("projects", `GET /sync/pull?since=${since}&projectId=${projectId}`))[0];
  }

  /** Resolves to the rows of every page after `since`, by collection, and the last `cursor`. */
  async function pullRows(projectId, since = 0) {
    const pages = [await pullPage(projectId, since)];
    while (pages.at(-1).hasMore) pages.push(await pullPage(projectId, pages.at(-1).nextCursor));
    const entries = COLLECTIONS.map((name) => [name, pages.flatMap((page) => page.changes[name])]);
    return { ...Object.fromEntries(entries), pages, cursor: pages.at(-1).nextCursor };
  }

  async function uploadPhoto({ bytes, ...fields }) {
    const form = new FormData();
    const defaults = { id: randomUUID(), parentType: "asset", takenAt: "2026-03-04T05:06:07.008Z" };
    for (const [name, value] of Object.entries({ ...defaults, ...fields }))
      form.append(name, value);
    form.append("file", new Blob([bytes ?? (await createJpeg())]), "photo.jpg");
    return sendRequest("POST /photos", { body: form });
  }

  return {
    token,
    sendRequest,
    pushItems,
    pullPage,
    pullRows,
    uploadPhoto,
    pushItem: async (item) => (await pushItems([item]))[0],
    listProjects: () => readField("projects", "GET /sync/pull"),
    listDevices: () => readField("devices", "GET /devices"),
    acceptInvite: (code) => sendRequest("POST /invites/accept", { json: { code } }),
    listAuditEntries: (projectId, recordId) =>
      readField("entries", `GET /projects/${projectId}/audit-log?recordId=${recordId}`),
    registerDevice: (installationId = randomUUID()) =>
      readField("id", "POST /devices", {
        json: { platform: "android", appVersion: "1.0.0", installationId },
      }),
  };
}

async function openSession({ url, route, json, hasDevice = true, installationId }) {
  const { status, body } = await createApiClient({ url }).sendRequest(route, { json });
  if (status !== 200) throw new Error(`${route} answered ${status} ${body.message}`);
  const client = createApiClient({ url, token: body.token });
  const deviceId = hasDevice ? await client.registerDevice(installationId) : null;
  return { ...client, user: body.user, deviceId };
}

/** Creates an account. Resolves to its client, with `user` and `deviceId`. */
export function signUp({ url }, { email = `${randomUUID()}@example.org`, ...options } = {}) {
  const json = { email, password: TEST_PASSWORD, displayName: "Field worker A" };
  return openSession({ ...options, url, route: "POST /auth/signup", json });
}

/** Opens another session of an account. Resolves like `signUp`. */
export function signIn({ url }, { email, password = TEST_PASSWORD, ...options }) {
  return openSession({ ...options, url, route: "POST /auth/signin", json: { email, password } });
}
