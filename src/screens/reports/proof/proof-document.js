import { sortAssets } from "../../../../domain/asset-queries.js";
import { FAR_DISTANCE_M } from "../../../../domain/position.js";
import { buildReport, splitVisitedAssets } from "../../../../domain/report.js";
import { formatFullDateTime } from "../../shared/format-time.js";
import { formatNumber, joinParts } from "../../shared/format.js";
import { ASSET_TYPE_LABELS, getMemberName } from "../../shared/labels.js";
import { buildBaitTable, buildMemberTable, formatDateRange, formatHours } from "../report-text.js";
import { buildAssetPlot } from "./asset-plot.js";
import { buildHtml } from "./html.js";
import { PROOF_STYLE } from "./proof-style.js";
import { buildVisitTable } from "./visit-table.js";

function buildHeader(project, filters) {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const scope = joinParts([
    formatDateRange(filters),
    `Times are ${timeZone}`,
    filters.assetType && `Asset type: ${ASSET_TYPE_LABELS[filters.assetType]}`,
    filters.userId && `Work by ${getMemberName(project, filters.userId)}`,
  ]);
  return buildHtml`<header><b>PROOF OF WORK</b><h1>${project.name}</h1>${scope}</header>`;
}

function buildStat(label, value) {
  return buildHtml`<div class="stat"><b>${value}</b>${label}</div>`;
}

function buildTotalsTable(title, { columns, rows }) {
  if (rows.length === 0) return null;
  return buildHtml`<div><h2>${title}</h2><table class="totals">
    <tr>${columns.map((column) => buildHtml`<th>${column}</th>`)}</tr>
    ${rows.map((cells) => buildHtml`<tr>${cells.map((cell) => buildHtml`<td>${cell}</td>`)}</tr>`)}
  </table></div>`;
}

function buildAssetSection({ visitedAssets, missedAssets }) {
  if (visitedAssets.length + missedAssets.length === 0) return null;
  const missedCodes = sortAssets(missedAssets, "code").map((asset) => asset.code);
  return buildHtml`<section><h2>Assets visited and missed</h2>${buildAssetPlot({ visitedAssets, missedAssets })}</section>
    <p><b>● ${formatNumber(visitedAssets.length)} visited</b> &ensp;
    <b class="missed">✕ ${formatNumber(missedAssets.length)} missed</b> (no check in this report) &ensp; ${missedCodes.join(", ")}</p>`;
}

function buildVisitSection(options) {
  if (options.events.length === 0)
    return buildHtml`<h2>No visits were recorded in this period</h2>`;
  return buildHtml`<h2 class="new-page">Visits</h2>
    <p class="muted">Position is how far the phone was from the asset, with its GPS accuracy.
    “Far from asset” is over ${FAR_DISTANCE_M} m beyond that accuracy. Voided records are left out.</p>
    ${buildVisitTable(options)}`;
}

/** Returns the HTML of the proof of work for `events`, the standing events that match `filters`. */
export function buildProofDocument({
  project,
  filters,
  events,
  thumbnailsById,
  coverage,
  authorName,
  nowMs,
}) {
  const report = buildReport(project, filters);
  const { visitedAssets, missedAssets } = splitVisitedAssets(project.assets, events, filters);
  const speciesTable = {
    columns: ["Species", "Caught"],
    rows: report.species.map(({ name, total }) => [name, formatNumber(total)]),
  };
  const visitedText = `${formatNumber(visitedAssets.length)} of ${formatNumber(visitedAssets.length + missedAssets.length)}`;

  return buildHtml`<!doctype html><html lang="en">
    <head><meta charset="utf-8"><title>${project.name}: proof of work</title>${PROOF_STYLE}</head>
    <body>
      ${buildHeader(project, filters)}
      ${coverage.caveats.map((caveat) => buildHtml`<p><span class="flag">${caveat}</span></p>`)}
      <div class="columns">
        ${buildStat("Checks", formatNumber(report.checkCount))}
        ${buildStat("Catches", formatNumber(report.catchCount))}
        ${buildStat("Assets visited", visitedText)}
        ${buildStat("Hours logged", formatHours(report.durationMinutes))}
      </div>
      <div class="columns">
        ${buildTotalsTable("Catches", speciesTable)}
        ${buildTotalsTable("Team", buildMemberTable(project, report))}
        ${buildTotalsTable("Bait used", buildBaitTable(report))}
      </div>
      ${buildAssetSection({ visitedAssets, missedAssets })}
      <p class="muted">Prepared with TrapTally by ${authorName} on ${formatFullDateTime(nowMs)}. ${coverage.syncNote}.</p>
      ${buildVisitSection({ project, events, thumbnailsById })}
    </body></html>`.text;
}
