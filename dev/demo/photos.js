import sharp from "sharp";

const LEAF_COLORS = ["#35562c", "#4a7038", "#628a45", "#2b4426", "#7c9a52"];
const LITTER_COLORS = ["#6d5434", "#8a6b3d", "#4d3b26", "#9b8350"];

function drawLeaves(random, { count, colors, minY, maxY }) {
  return Array.from({ length: count }, () => {
    const transform = `translate(${random.getInteger(0, 1200)} ${random.getInteger(minY, maxY)}) rotate(${random.getInteger(0, 180)})`;
    return `<ellipse rx="${random.getInteger(22, 70)}" ry="${random.getInteger(8, 20)}" fill="${random.pickItem(colors)}" transform="${transform}"/>`;
  }).join("");
}

/** Resolves to a drawn JPEG of a trap box on the forest floor. */
export function createDemoPhoto(random) {
  const trunkX = random.getInteger(120, 950);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <rect width="1200" height="900" fill="#24391f"/>
    ${drawLeaves(random, { count: 320, colors: LEAF_COLORS, minY: 0, maxY: 500 })}
    <rect y="500" width="1200" height="400" fill="#56432b"/>
    <path d="M${trunkX} 0h130l25 560h-180z" fill="#5e4c3a"/>
    <path d="M${trunkX + 65} 130l36 90h-72z" fill="#f0701e"/>
    ${drawLeaves(random, { count: 300, colors: LITTER_COLORS, minY: 500, maxY: 900 })}
    <g transform="translate(${random.getInteger(280, 400)} 470) rotate(${random.getInteger(-5, 5)})">
      <path d="M0 60 330 0l210 30-330 70z" fill="#d2b27c"/>
      <path d="M210 100 540 30v180l-330 100z" fill="#a98853"/>
      <path d="M0 60l210 40v210L0 255z" fill="#bf9f69"/>
      <path d="M22 88l166 32v162L22 238z" fill="#2a2419"/>
      <path d="M55 94v153M88 101v155M121 107v158M154 114v159M22 126l166 35M22 163l166 38M22 200l166 42" stroke="#a9aca5" stroke-width="3"/>
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 70 }).toBuffer();
}
