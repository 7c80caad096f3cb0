// Usage: node scripts/generate-icons.js
// Draws the logo into the launcher icons and the splash image that app.json names.

import { fileURLToPath } from "node:url";

import sharp from "sharp";

const OUTPUT_DIRECTORY = new URL("../assets/icons/", import.meta.url);
const ICON_SIZE_PX = 1024;
const PRIMARY_COLOR = "#1D4A35";
const ACCENT_COLOR = "#F0701E";

// The logo is centred on the origin of a 100-unit square.
const PIN_PATH = "M0 44C-10 30-34 14-34-10a34 34 0 0 1 68 0C34 14 10 30 0 44Z";
const BARS_PATH = "M-14.4-24v28M-4.8-24v28M4.8-24v28M14.4-24v28";
const DIAGONAL_PATH = "M-22.5-1.5 22.5-18.5";

// Android may crop an adaptive icon to a circle of 61% of its width.
const ADAPTIVE_SCALE = 0.54;

const ICONS = [
  { fileName: "icon.png", scale: 0.8, hasBackground: true },
  { fileName: "adaptive-icon.png", scale: ADAPTIVE_SCALE },
  { fileName: "monochrome-icon.png", scale: ADAPTIVE_SCALE, isMonochrome: true },
  { fileName: "splash-icon.png", scale: 1 },
];

/** The tally is cut out of the pin, because a themed Android icon keeps only the alpha channel. */
function buildLogoSvg({ scale, isMonochrome }) {
  const cutoutPath = isMonochrome ? BARS_PATH + DIAGONAL_PATH : BARS_PATH;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100"
         width="${ICON_SIZE_PX}" height="${ICON_SIZE_PX}" stroke-width="5" stroke-linecap="round">
      <mask id="tally">
        <path d="${PIN_PATH}" fill="white" />
        <path d="${cutoutPath}" stroke="black" />
      </mask>
      <g transform="scale(${scale})">
        <path d="${PIN_PATH}" fill="white" mask="url(#tally)" />
        <path d="${DIAGONAL_PATH}" stroke="${isMonochrome ? "none" : ACCENT_COLOR}" />
      </g>
    </svg>`;
}

for (const icon of ICONS) {
  const image = sharp(Buffer.from(buildLogoSvg(icon)));
  // The App Store refuses an icon that has an alpha channel.
  if (icon.hasBackground) image.flatten({ background: PRIMARY_COLOR });
  await image.png().toFile(fileURLToPath(new URL(icon.fileName, OUTPUT_DIRECTORY)));
}
