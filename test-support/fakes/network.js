import { gzipSync } from "node:zlib";

import axios from "axios/dist/node/axios.cjs";

import { createEmitter } from "./emitter.js";

const sendHttpRequest = axios.getAdapter("http");

/** Creates a network connection that sends real HTTP requests and can be switched off. */
export function createFakeNetwork(fileSystem) {
  const changes = createEmitter();
  const requests = [];
  let isConnected = true;

  async function createPhotoForm({ fields, path }) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append(
      "file",
      new Blob([fileSystem.readBytes(path)], { type: "image/jpeg" }),
      "photo.jpg",
    );
    return form;
  }

  const network = {
    /** The requests that were sent, such as "POST /sync/push". */
    requests,

    /** Replaceable: receives each axios request config, and the function that sends it. */
    interceptRequest: (config, sendRequest) => sendRequest(config),

    setConnected(value) {
      isConnected = value;
      changes.emitValue(value);
    },

    connectivity: {
      subscribe(listener) {
        listener(isConnected);
        return changes.subscribe(listener);
      },
    },

    /** @param {() => Promise<void>} enterCall Awaited before each request. */
    createHttpService(enterCall) {
      return {
        createGzipBody: gzipSync,
        createPhotoForm,
        async adapter(config) {
          await enterCall();
          if (!isConnected) throw new Error("Network Error");
          requests.push(`${config.method.toUpperCase()} ${config.url}`);
          return network.interceptRequest({ ...config, proxy: false }, sendHttpRequest);
        },
      };
    },
  };
  return network;
}
