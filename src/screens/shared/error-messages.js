import { ValidationError } from "../../../domain/validation.js";
import { StorageError } from "../../storage/storage-error.js";
import { WriteRefusedError } from "../../stores/save-write.js";
import { ApiError } from "../../sync/api-error.js";

const FALLBACK_MESSAGE = "That didn't work. Please try again.";

const API_MESSAGES = {
  unreachable: "This needs a connection to the server. Try again when you have signal.",
  invalid_credentials: "That email and password don't match. Check them and try again.",
  duplicate_email: "There is already an account for that email. Sign in instead.",
  rate_limited: "Too many tries. Wait a few minutes, then try again.",
  permission_denied: "Your role in this project doesn't allow that.",
};

/** Why a write is refused, by `reason`, in the user's words. */
export const REFUSAL_MESSAGES = {
  permission: API_MESSAGES.permission_denied,
  invalid: "Something in it no longer fits the project.",
  duplicate_id: "The server already has a record like it.",
  record_not_found: "The record that it changes isn't on the server.",
  parent_not_found: "Its asset isn't on the server.",
  edit_window_expired: "Notes can only be fixed for 24 hours after saving.",
  last_admin_required: "A project needs at least one admin. Make someone else an admin first.",
};

/** Returns what to tell the user about a failed action. */
export function getErrorMessage(error) {
  if (error instanceof ValidationError) return Object.values(error.fieldErrors)[0];
  if (error instanceof StorageError)
    return "Couldn't save on this phone. Free up some storage, then try again.";
  if (error instanceof ApiError) return API_MESSAGES[error.code] ?? FALLBACK_MESSAGE;
  if (error instanceof WriteRefusedError) return REFUSAL_MESSAGES[error.reason] ?? FALLBACK_MESSAGE;
  console.error(error);
  return FALLBACK_MESSAGE;
}
