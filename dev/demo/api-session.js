import { randomUUID } from "node:crypto";
import { gzipSync } from "node:zlib";

import { LIMITS } from "../../domain/limits.js";
import { createApiClient } from "../../src/sync/api-client.js";

/** Signs an account in through the app's API client, creating the account if necessary. */
export async function openApiSession({ apiUrl, account, installationId = randomUUID() }) {
  const photoBytesById = new Map();

  function createPhotoForm({ fields }) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append("file", new Blob([photoBytesById.get(fields.id)], { type: "image/jpeg" }));
    photoBytesById.delete(fields.id);
    return form;
  }

  const services = {
    config: { apiUrl },
    http: { adapter: "fetch", createGzipBody: gzipSync, createPhotoForm },
  };
  const anonymousApi = createApiClient({ services });
  const { token, user } = await anonymousApi.signUp(account).catch((error) => {
    if (error.code !== "duplicate_email") throw error;
    return anonymousApi.signIn(account);
  });
  const api = createApiClient({ services, token });
  await api.registerDevice({ platform: "android", appVersion: "1.0.0", installationId });

  return {
    api,
    user,

    /** Pushes any number of items, and rejects unless each is accepted. */
    async pushItems(items) {
      for (let start = 0; start < items.length; start += LIMITS.pushItems) {
        const { results } = await api.pushWrites(items.slice(start, start + LIMITS.pushItems));
        const failure = results.find(({ result }) => result !== "ok");
        if (failure) throw new Error(`Expected result ok, got ${JSON.stringify(failure)}`);
      }
    },

    uploadPhoto(photo, bytes) {
      photoBytesById.set(photo.id, bytes);
      return api.uploadPhoto(photo);
    },
  };
}
