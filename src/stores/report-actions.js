import { sortEventsNewestFirst } from "../../domain/checks.js";
import { formatCsvHeader } from "../../domain/csv.js";
import { formatEventRows, FULL_COLUMNS, STANDARD_COLUMNS } from "../../domain/event-csv.js";
import { selectReportEvents } from "../../domain/report.js";
import { ignoreApiError } from "../sync/api-error.js";
import { createCsvFile, createExportFile } from "./export-files.js";

// The time of a step is proportional to its cells, so the full export takes fewer rows at once.
const CELLS_PER_STEP = 4000;

function getFileTitle(project, kind, { startDate, endDate }) {
  return `${project.name} ${kind} ${startDate} to ${endDate}`;
}

function waitForNextTask() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Builds the CSV of a report, oldest event first, in short steps so that the screen stays
 * responsive.
 */
export async function buildEventCsv({ project, filters, isFull, onProgress }) {
  const columns = isFull ? FULL_COLUMNS : STANDARD_COLUMNS;
  const columnNames = Object.keys(columns);
  const eventsByDay = selectReportEvents(project, filters);
  const parts = [formatCsvHeader(columnNames)];
  let batch = [];

  for (const [dayIndex, dayEvents] of eventsByDay.entries()) {
    for (const event of sortEventsNewestFirst(dayEvents).reverse()) {
      if (isFull || !event.voided) batch.push(event);
      if (batch.length * columnNames.length < CELLS_PER_STEP) continue;
      parts.push(formatEventRows(project, batch, columns));
      batch = [];
      onProgress(dayIndex / eventsByDay.length);
      await waitForNextTask();
    }
  }
  return parts.concat(formatEventRows(project, batch, columns)).join("");
}

/** Opens the share sheet with the result of `buildEventCsv`. */
export async function shareEventCsv(workspace, options) {
  const title = getFileTitle(
    options.project,
    options.isFull ? "full export" : "records",
    options.filters,
  );
  await workspace.services.sharing.shareFile(
    await createCsvFile(workspace, { title, text: await buildEventCsv(options) }),
  );
}

/**
 * Resolves to base64 thumbnails by photo id. One that is not on the phone and cannot be downloaded
 * is left out.
 */
export async function readThumbnails({ photoCache, services }, { photos, onProgress }) {
  const thumbnailsById = new Map();
  let isServerReachable = true;
  for (const [index, photo] of photos.entries()) {
    onProgress(index / photos.length);
    try {
      const path = await (isServerReachable ? photoCache.fetchPath : photoCache.findPath)(
        photo,
        "thumbnail",
      );
      if (path) thumbnailsById.set(photo.id, await services.files.readBase64(path));
    } catch (error) {
      ignoreApiError(error);
      // One timeout is enough. The remaining photos do not each wait for their own.
      isServerReachable = error.code === "not_found";
    }
  }
  return thumbnailsById;
}

/** Prints `html` to a PDF and opens the share sheet with it. */
export async function shareProofPdf(workspace, { project, filters, html }) {
  const { printing, files, sharing } = workspace.services;
  const { uri } = await printing.printToPdf({ html });
  await sharing.shareFile(
    await createExportFile(workspace, {
      title: getFileTitle(project, "proof of work", filters),
      extension: "pdf",
      writeFile: (path) => files.importFile(uri, path),
    }),
  );
}
