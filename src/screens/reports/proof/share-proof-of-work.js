import { sortEventsNewestFirst } from "../../../../domain/checks.js";
import { LIMITS } from "../../../../domain/limits.js";
import { listEventPhotos } from "../../../../domain/photos.js";
import { selectReportEvents } from "../../../../domain/report.js";
import { ValidationError } from "../../../../domain/validation.js";
import { readThumbnails, shareProofPdf } from "../../../stores/report-actions.js";
import { formatCount, formatNumber } from "../../shared/format.js";
import { buildProofDocument } from "./proof-document.js";

// The phone lays the whole document out in memory.
function assertPrintable(count, limit, noun) {
  if (count <= limit) return;
  throw new ValidationError({
    range: `This period has ${formatCount(count, noun)}, and a proof of work holds ${formatNumber(limit)}. Choose a shorter period, or export CSV.`,
  });
}

/** Builds the proof of work for the report `filters`, and opens the share sheet with its PDF. */
export async function shareProofOfWork(workspace, { project, filters, coverage, onProgress }) {
  const matchingEvents = selectReportEvents(project, filters)
    .flat()
    .filter((event) => !event.voided);
  assertPrintable(matchingEvents.length, LIMITS.eventsPerProof, "record");
  const events = sortEventsNewestFirst(matchingEvents).reverse();
  const photos = events.flatMap((event) => listEventPhotos(project, event));
  assertPrintable(photos.length, LIMITS.photosPerProof, "photo");

  const thumbnailsById = await readThumbnails(workspace, { photos, onProgress });
  const html = buildProofDocument({
    project,
    filters,
    events,
    thumbnailsById,
    coverage,
    authorName: workspace.user.displayName,
    nowMs: workspace.services.clock.getNowMs(),
  });
  await shareProofPdf(workspace, { project, filters, html });
}
