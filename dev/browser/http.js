import { gzipSync, strToU8 } from "fflate";

/** Creates the HTTP service for a browser, whose form parts are Blobs and not file URIs. */
export function createHttp({ files }) {
  return {
    adapter: "xhr",
    createGzipBody: (text) => gzipSync(strToU8(text)),

    async createPhotoForm({ fields, path }) {
      const form = new FormData();
      for (const [name, value] of Object.entries(fields)) form.append(name, value);
      form.append(
        "file",
        new File([await files.readBlob(path)], "photo.jpg", { type: "image/jpeg" }),
      );
      return form;
    },
  };
}
