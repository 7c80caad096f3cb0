import { ValidationError } from "../../domain/validation.js";

const STATUS_BY_CODE = {
  invalid_request: 400,
  invalid_credentials: 401,
  invalid_session: 401,
  device_required: 403,
  device_revoked: 403,
  permission_denied: 403,
  not_found: 404,
  duplicate_email: 409,
  duplicate_id: 409,
  parent_not_found: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  service_unavailable: 503,
};

const FRAMEWORK_CODES_BY_STATUS = { 413: "payload_too_large", 415: "unsupported_media_type" };
const MAX_FIELD_MESSAGE_LENGTH = 200;

/** An error that is answered as `{ code, message }`, with the HTTP status of `code`. */
export class HttpError extends Error {
  constructor(code, message) {
    super(message);
    this.name = "HttpError";
    this.code = code;
    this.statusCode = STATUS_BY_CODE[code];
  }
}

/** Names each invalid field. A schema's message can quote the input, so its length is bounded. */
export function formatValidationMessage({ fieldErrors }) {
  return Object.entries(fieldErrors)
    .map(([field, message]) => `${field}: ${message.slice(0, MAX_FIELD_MESSAGE_LENGTH)}`)
    .join("; ");
}

function convertToHttpError(error) {
  if (error instanceof HttpError) return error;
  if (error instanceof ValidationError) {
    return new HttpError("invalid_request", formatValidationMessage(error));
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const code = FRAMEWORK_CODES_BY_STATUS[error.statusCode] ?? "invalid_request";
    return new HttpError(code, error.message);
  }
  return new HttpError(
    "service_unavailable",
    "The request failed on the server and can be retried",
  );
}

/** Fastify error handler. An unexpected error is logged and answered 503, which a phone retries. */
export function handleError(error, request, reply) {
  const { statusCode, code, message } = convertToHttpError(error);
  // Only the code and the stack: the other properties of a pg error can quote a whole row.
  if (statusCode >= 500) request.log.error({ code: error.code, stack: error.stack }, error.message);
  reply.status(statusCode).type("application/json").send({ code, message });
}
