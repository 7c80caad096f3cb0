import { File } from "expo-file-system";

import { getDocumentUri } from "./document-uri.js";

/** The platform's part of the API client. */
export const http = {
  // Expo's global fetch rejects a { uri } form part. XMLHttpRequest reads the file natively.
  adapter: "xhr",

  /**
   * Returns the body that sends `text` with `Content-Encoding: gzip`. React Native compresses a
   * text body that has this header. On Android it removes the header from a binary body.
   */
  createGzipBody: (text) => text,

  /** Builds a multipart body: `fields` in order, then the JPEG at `path` as `file`. */
  async createPhotoForm({ fields, path }) {
    const file = new File(getDocumentUri(path));
    // Android would report a missing file as a network error.
    if (!file.exists) throw new Error(`path must be an existing file, got ${path}`);

    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append("file", { uri: file.uri, name: "photo.jpg", type: "image/jpeg" });
    return form;
  },
};
