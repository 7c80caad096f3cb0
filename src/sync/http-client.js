import axios from "axios";
import { strFromU8 } from "fflate";

import { ApiError, isSessionError } from "./api-error.js";

const DEFAULT_TIMEOUT_MS = 30_000;

function readErrorBody({ data, config }) {
  if (config.responseType !== "arraybuffer") return data;
  try {
    return JSON.parse(strFromU8(new Uint8Array(data)));
  } catch {
    return null;
  }
}

// Only the backend's own error body is trusted. A captive portal or a proxy can answer with any
// status, and must not end the session or refuse a write.
function toApiError(response) {
  const { status, config } = response;
  const body = readErrorBody(response);
  const isRefusal = status >= 400 && status < 500 && typeof body?.code === "string";
  if (isRefusal) return new ApiError({ code: body.code, message: body.message, status });
  return new ApiError({
    code: "unreachable",
    message: `Unexpected response to ${config.method} ${config.url} with status ${status}`,
    status,
  });
}

/**
 * Creates an axios instance that rejects only with ApiError. Each request passes
 * `isExpected(response)`, which recognizes the backend's successful response.
 *
 * @param {object} options
 * @param {object} options.services
 * @param {string} [options.token]
 * @param {AbortSignal} [options.signal]
 * @param {(error: ApiError) => void} [options.onSessionError]
 */
export function createHttpClient({ services, token, signal, onSessionError }) {
  const client = axios.create({
    baseURL: services.config.apiUrl,
    adapter: services.http.adapter,
    timeout: DEFAULT_TIMEOUT_MS,
    validateStatus: null,
    signal,
  });

  client.interceptors.request.use((config) => {
    if (token) config.headers.set("Authorization", `Bearer ${token}`);
    return config;
  });

  client.interceptors.response.use(
    (response) => {
      if (response.config.isExpected(response)) return response.data;
      const error = toApiError(response);
      if (isSessionError(error)) onSessionError?.(error);
      throw error;
    },
    (error) => {
      // The axios error is not kept as the cause, because its config holds the token.
      throw new ApiError({ code: "unreachable", message: error.message });
    },
  );

  return client;
}
