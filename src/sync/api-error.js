/** A failed request. `code` is the backend's error code, or "unreachable". */
export class ApiError extends Error {
  /**
   * @param {object} options
   * @param {string} options.code
   * @param {string} options.message
   * @param {number | null} [options.status] Null if no response arrived.
   */
  constructor({ code, message, status = null }) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.status = status;
  }
}

/** Returns whether `error` means that the session can make no further request. */
export function isSessionError(error) {
  return error instanceof ApiError && ["invalid_session", "device_revoked"].includes(error.code);
}

/** Rejection handler for an optional request. Any other error is thrown again. */
export function ignoreApiError(error) {
  if (!(error instanceof ApiError)) throw error;
}
