import { runStorageOperation } from "../storage/storage-error.js";

const MIME_TYPES = { csv: "text/csv", pdf: "application/pdf" };
const MAX_NAME_LENGTH = 120;

function getExportDirectory(workspace) {
  return `${workspace.directory}/exports`;
}

// Project names are user text, so the file name keeps only characters that are safe everywhere.
function toFileName(title) {
  return title
    .normalize("NFD")
    .replace(/[\u0300-\u036F]/g, "")
    .replace(/[^A-Za-z0-9]+/g, "-")
    .slice(-MAX_NAME_LENGTH)
    .replace(/^-|-$/g, "");
}

/**
 * Writes a file for sharing, by calling `writeFile(path)`.
 *
 * @returns {Promise<{ path: string, mimeType: string, title: string }>} For `sharing.shareFile`.
 */
export async function createExportFile(workspace, { title, extension, writeFile }) {
  const path = `${getExportDirectory(workspace)}/${toFileName(title)}.${extension}`;
  await runStorageOperation(`write ${path}`, () => writeFile(path));
  return { path, mimeType: MIME_TYPES[extension], title };
}

/** `createExportFile` for CSV text. */
export function createCsvFile(workspace, { title, text }) {
  return createExportFile(workspace, {
    title,
    extension: "csv",
    writeFile: (path) => workspace.services.files.writeText(path, text),
  });
}

/** Removes the exports of earlier launches. Another app may still be reading a newer one. */
export function removeExportFiles(workspace) {
  const directory = getExportDirectory(workspace);
  return runStorageOperation(`remove ${directory}`, () =>
    workspace.services.files.removePath(directory),
  );
}
