import { getEffectiveTime } from "../../../../domain/checks.js";
import { hasGpsFix, isFarFromAsset } from "../../../../domain/position.js";
import { describeBait, describeEventDistance, getEventTitle } from "../../events/event-text.js";
import { formatFullDate, formatTime } from "../../shared/format-time.js";
import { formatAccuracy, formatCoordinates } from "../../shared/format.js";
import { getMemberName } from "../../shared/labels.js";
import { buildHtml } from "./html.js";

function buildPosition(event, asset) {
  if (!hasGpsFix(event)) return buildHtml`<span class="flag">No GPS fix</span>`;
  return buildHtml`${describeEventDistance(event, asset) ?? formatCoordinates(event)}
    <span class="muted accuracy">${formatAccuracy(event.accuracyM)}</span>
    ${asset && isFarFromAsset(event, asset) && buildHtml`<span class="flag">Far from asset</span>`}`;
}

function buildThumbnail(base64) {
  return base64
    ? buildHtml`<img alt="Photo" src="data:image/jpeg;base64,${base64}">`
    : buildHtml`<span class="flag">Photo not on this phone</span>`;
}

function buildRow({ project, thumbnailsById }, event) {
  const asset = project.assets.get(event.assetId);
  // moment takes a number many times faster than it parses a timestamp.
  const time = Date.parse(getEffectiveTime(event));
  return buildHtml`<tr>
    <td>${formatFullDate(time)}<div class="muted">${formatTime(time)}</div></td>
    <td><b>${asset?.code ?? "–"}</b></td>
    <td>${getMemberName(project, event.userId)}</td>
    <td>
      <b>${getEventTitle(event)}</b>
      <div class="muted">${describeBait(event)}</div>
      <div class="notes">${event.notes}${event.editedAt && " (edited)"}</div>
      ${event.photoIds.map((id) => buildThumbnail(thumbnailsById.get(id)))}
    </td>
    <td>${buildPosition(event, asset)}</td>
  </tr>`;
}

/** Returns the table of every visit. `thumbnailsById` holds base64 JPEGs. */
export function buildVisitTable({ events, ...context }) {
  return buildHtml`<table class="visits">
    <thead><tr>
      <th style="width: 13%">Time</th><th style="width: 12%">Asset</th><th style="width: 17%">Member</th>
      <th>Result</th><th style="width: 18%">Position</th>
    </tr></thead>
    <tbody>${events.map((event) => buildRow(context, event))}</tbody>
  </table>`;
}
