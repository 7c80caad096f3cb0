import { createHttpClient } from "./http-client.js";

const PHOTO_TIMEOUT_MS = 180_000;

// A page of history is a few hundred kilobytes, and the timeout covers its whole transfer.
const PAGE_TIMEOUT_MS = 120_000;

const EXPECT_NO_CONTENT = { isExpected: ({ status }) => status === 204 };

function expectField(field) {
  return { isExpected: ({ status, data }) => status < 300 && data?.[field] !== undefined };
}

function expectImage(contentType) {
  return {
    responseType: "arraybuffer",
    isExpected: ({ status, headers }) => status === 200 && headers["content-type"] === contentType,
  };
}

/** Creates one function per backend route. Takes the options of `createHttpClient`. */
export function createApiClient(options) {
  const http = createHttpClient(options);

  return {
    signUp: (account) => http.post("/auth/signup", account, expectField("token")),
    signIn: (credentials) => http.post("/auth/signin", credentials, expectField("token")),
    signOut: () => http.post("/auth/signout", {}, EXPECT_NO_CONTENT),
    changePassword: (passwords) => http.post("/auth/password", passwords, EXPECT_NO_CONTENT),
    registerDevice: (device) => http.post("/devices", device, expectField("id")),
    listDevices: () => http.get("/devices", expectField("devices")),
    revokeDevice: (deviceId) => http.delete(`/devices/${deviceId}`, EXPECT_NO_CONTENT),
    acceptInvite: (invite) => http.post("/invites/accept", invite, expectField("projectId")),
    listProjects: () => http.get("/sync/pull", expectField("projects")),
    getTileInfo: () => http.get("/tiles", expectField("available")),

    /** Also resolves for status 403, which carries results when every item lacks permission. */
    pushWrites(items) {
      const body = options.services.http.createGzipBody(JSON.stringify({ items }));
      return http.post("/sync/push", body, {
        headers: { "Content-Type": "application/json", "Content-Encoding": "gzip" },
        isExpected: ({ data }) =>
          items.every((item, index) => data?.results?.[index]?.id === item.id),
      });
    },

    pullPage({ projectId, since }) {
      return http.get("/sync/pull", {
        ...expectField("projects"),
        params: { projectId, since },
        timeout: PAGE_TIMEOUT_MS,
      });
    },

    getAuditLog({ projectId, recordId }) {
      return http.get(`/projects/${projectId}/audit-log`, {
        ...expectField("entries"),
        params: { recordId },
      });
    },

    async uploadPhoto({ id, projectId, parentType, parentId, takenAt, localUri }) {
      const form = await options.services.http.createPhotoForm({
        fields: { id, projectId, parentType, parentId, takenAt },
        path: localUri,
      });
      return http.post("/photos", form, { ...expectField("remoteKey"), timeout: PHOTO_TIMEOUT_MS });
    },

    /** @param {{ remoteKey: string, size: "full" | "thumbnail" }} photo */
    async downloadPhoto({ remoteKey, size }) {
      const params = size === "thumbnail" ? { size } : {};
      return new Uint8Array(
        await http.get(`/photos/${remoteKey}`, {
          ...expectImage("image/jpeg"),
          params,
          timeout: PHOTO_TIMEOUT_MS,
        }),
      );
    },

    async downloadTile({ z, x, y }) {
      return new Uint8Array(await http.get(`/tiles/${z}/${x}/${y}.png`, expectImage("image/png")));
    },
  };
}
