// expo-file-system has no atomic operation that replaces a file: `write` truncates in place, and
// `move` with `overwrite` deletes the target before it renames the source. These functions stage
// the new file so that a killed app leaves the old content or the new. They are synchronous, so
// two calls cannot interleave.

import { Directory, File } from "expo-file-system";

import { getDocumentUri } from "./document-uri.js";

const STAGING_DIRECTORY = ".staging";
/** Holds the file being written, which may be incomplete. */
const PARTIAL_PATH = `${STAGING_DIRECTORY}/partial`;
/** Holds each complete replacement under its target's path until the target is replaced. */
const REPLACEMENT_DIRECTORY = `${STAGING_DIRECTORY}/replacements`;

function prepareFile(path) {
  const uri = getDocumentUri(path);
  const parentUri = uri.slice(0, uri.lastIndexOf("/"));
  new Directory(parentUri).create({ intermediates: true, idempotent: true });
  return new File(uri);
}

/** Moves the file at `sourceUri` to `path`, replacing any file there. */
export function moveFileAtomically(sourceUri, path) {
  const source = new File(sourceUri);
  // Android's picker returns the user's original, as a content URI, for an item of unknown type.
  if (!sourceUri.startsWith("file:") || !source.exists) {
    throw new Error(`sourceUri must be the file URI of an existing file, got ${sourceUri}`);
  }

  const target = prepareFile(path);
  // moveSync points `source` at the new location.
  if (target.exists) {
    source.moveSync(prepareFile(`${REPLACEMENT_DIRECTORY}/${path}`), { overwrite: true });
  }
  source.moveSync(target, { overwrite: true });
}

/** Writes a Uint8Array to `path`, replacing any file there. */
export function writeFileAtomically(path, bytes) {
  const partialFile = prepareFile(PARTIAL_PATH);
  partialFile.write(bytes);
  moveFileAtomically(partialFile.uri, path);
}

function restoreMissingTargets(directory, pathPrefix) {
  for (const entry of directory.list()) {
    const path = pathPrefix + entry.name;
    if (entry instanceof Directory) {
      restoreMissingTargets(entry, `${path}/`);
    } else {
      const target = prepareFile(path);
      if (!target.exists) entry.moveSync(target);
    }
  }
}

/** Completes a replacement that the last run left half done, and deletes its temporary files. */
export function recoverStagedFiles() {
  const replacementDirectory = new Directory(getDocumentUri(REPLACEMENT_DIRECTORY));
  if (replacementDirectory.exists) restoreMissingTargets(replacementDirectory, "");

  const stagingDirectory = new Directory(getDocumentUri(STAGING_DIRECTORY));
  if (stagingDirectory.exists) stagingDirectory.delete();
}
