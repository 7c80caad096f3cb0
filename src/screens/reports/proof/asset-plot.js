import { toWorldPoint } from "../../../../domain/mercator.js";
import { colors } from "../../../components/theme.js";
import { FIELD_ZOOM, fitCamera, getScale, toScreenPoint } from "../../map/camera.js";
import { formatDistance } from "../../shared/format.js";
import { buildHtml } from "./html.js";

const SIZE = { width: 700, height: 400 };

// A page has no map controls to keep clear of, so the assets fill more of it.
const EXTRA_ZOOM = 0.45;
const MAX_LARGE_SYMBOL_COUNT = 300;

/** Returns an SVG plot with a dot for each visited asset and a cross for each missed one. */
export function buildAssetPlot({ visitedAssets, missedAssets }) {
  const assets = [...visitedAssets, ...missedAssets];
  const fittedCamera = fitCamera(assets.map(toWorldPoint), SIZE, FIELD_ZOOM);
  const camera = { ...fittedCamera, zoom: fittedCamera.zoom + EXTRA_ZOOM };
  const scale = getScale(camera);
  const radius = assets.length > MAX_LARGE_SYMBOL_COUNT ? 2 : 4.5;

  function buildSymbols(group, symbol) {
    return group.map((asset) => {
      const { x, y } = toScreenPoint(toWorldPoint(asset), camera, SIZE);
      return buildHtml`<g transform="translate(${x.toFixed(1)} ${y.toFixed(1)})">${symbol}</g>`;
    });
  }

  return buildHtml`<svg class="plot" viewBox="0 0 ${SIZE.width} ${SIZE.height}" font-size="12">
    ${buildSymbols(visitedAssets, buildHtml`<circle r="${radius}" fill="${colors.primary}"/>`)}
    ${buildSymbols(missedAssets, buildHtml`<path d="M-1-1 1 1M-1 1 1-1" transform="scale(${radius})" stroke="${colors.overdue}" stroke-width="0.5"/>`)}
    <path d="M16 378v6h${scale.width.toFixed(1)}v-6" fill="none" stroke="${colors.text}"/>
    <text x="20" y="378">${formatDistance(scale.metres)}</text>
    <path d="M672 52V30l-5 8m5-8 5 8" fill="none" stroke="${colors.text}"/>
    <text x="672" y="24" text-anchor="middle">N</text>
  </svg>`;
}
