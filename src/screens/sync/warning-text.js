import moment from "moment";

import { getWriteAction } from "../../../domain/write-schemas.js";
import { MAX_PHOTO_ATTEMPTS } from "../../sync/photo-upload.js";
import { REFUSAL_MESSAGES } from "../shared/error-messages.js";
import { formatCount, formatNameList, joinParts } from "../shared/format.js";
import { EVENT_KIND_LABELS, FIELD_LABELS } from "../shared/labels.js";

const PHOTO_FAILURE_CAUSES = {
  unreachable: "server unreachable",
  missing_file: "file missing from this phone",
  payload_too_large: "too large",
  unsupported_media_type: "file damaged",
  permission_denied: "permission revoked",
};

const WRITE_NOUNS = {
  "project.create": "project",
  "project.update": "project change",
  "asset.update": "edit",
  "event.update": "note edit",
  "event.void": "void",
  "photo.remove": "photo removal",
  "assignment.create": "assignment",
  "assignment.update": "assignment change",
  "invite.create": "invite",
  "invite.remove": "invite withdrawal",
  "membership.update": "role change",
  "membership.remove": "removal",
};

/** Returns the name of a queued write, such as "RR-13 catch". */
function describeEntry({ labels, write }) {
  const noun =
    WRITE_NOUNS[getWriteAction(write)] ?? EVENT_KIND_LABELS[write.payload.kind]?.toLowerCase();
  return [labels.recordName || "Your", noun].filter(Boolean).join(" ");
}

function describeAttempts({ failureCode, photos }) {
  if (failureCode === "missing_file") return "the record itself is safe";
  return photos.every((photo) => photo.uploadState === "failed")
    ? `tried ${MAX_PHOTO_ATTEMPTS} times`
    : "trying again soon";
}

const DESCRIBERS = {
  permission_revoked: ({ projectName, entries }) => ({
    title: `Permission revoked for project ${projectName}`,
    message: `Not sent: ${formatNameList(entries, describeEntry)}. This work stays on your phone, and syncs if an admin gives your role back.`,
  }),
  access_removed: ({ projectName }) => ({
    title: `Permission revoked for project ${projectName}`,
    message: "You are no longer in this project. The copy on this phone is read-only.",
  }),
  write_refused: ({ entries: [entry] }) => ({
    title: `${describeEntry(entry)} was not accepted`,
    message: `${REFUSAL_MESSAGES[entry.refusalReason] ?? REFUSAL_MESSAGES.invalid} It stays on this phone until you discard it.`,
  }),
  photos_failed: (warning) => ({
    title: `${formatCount(warning.photos.length, "photo")} failed: ${PHOTO_FAILURE_CAUSES[warning.failureCode] ?? "not accepted"}`,
    message: joinParts([formatNameList(warning.entries, describeEntry), describeAttempts(warning)]),
  }),
  duplicate_code: ({ recordName, assignedCode, projectName }) => ({
    title: `${recordName} is now ${assignedCode}`,
    message: `Someone else in ${projectName} used that code first.`,
  }),
  stale_write: ({ recordName, staleFields = [] }) => ({
    title: `A newer edit to ${recordName} replaced yours`,
    message: `Someone changed its ${[...new Set(staleFields.map((field) => FIELD_LABELS[field]))].join(" and ") || "details"} after you did.`,
  }),
  wrong_clock: ({ clockOffsetMs }) => ({
    title: `This phone's clock is ${moment.duration(clockOffsetMs).humanize()} ${clockOffsetMs > 0 ? "fast" : "slow"}`,
    message:
      "Your records take their time from it. Turn on automatic date and time in the phone's settings.",
  }),
  storage_failed: () => ({
    title: "This phone's storage is full",
    message: "Your team's new records can't be saved. Free up some storage, then retry.",
  }),
  sync_failed: () => ({
    title: "Sync stopped unexpectedly",
    message: "Retry now. If it keeps happening, restart or update TrapTally.",
  }),
};

/** Returns the `{ title, message }` of a result of `listSyncWarnings`. */
export function describeWarning(warning) {
  const { title, message } = DESCRIBERS[warning.code](warning);
  const heldText = formatNameList(warning.heldEntries ?? [], describeEntry);
  return { title, message: heldText ? `${message} Also waiting for it: ${heldText}.` : message };
}
