import { roundPosition } from "../../domain/position.js";
import { getRidgeOffset, getStreamOffset, fromOffset } from "./area.js";

const LABELS = [
  "Gate",
  "Old fence",
  "Tōtara",
  "",
  "Clearing",
  "Windfall",
  "Rock step",
  "",
  "Mānuka flat",
  "Spur",
  "Stile",
  "Slip",
  "Big rimu",
  "Saddle",
  "Trig",
  "Ponga grove",
  "",
  "Lookout",
];
const NOTES = [
  "Five steps uphill of the orange triangle.",
  "",
  "",
  "Steep bank. Use the rope when wet.",
  "",
  "",
];

/**
 * Each line is walked by one worker every `intervalDays`. `skippedNumbers` missed the last walk.
 */
export const DEMO_LINES = [
  {
    name: "Ridge line",
    prefix: "RR",
    type: "trap",
    count: 24,
    getOffset: (index) => getRidgeOffset(index / 23),
    worker: "workerA",
    intervalDays: 14,
    lastWalkDaysAgo: 3,
    skippedNumbers: [13, 14, 20, 21, 22, 23, 24],
    baitType: "Egg",
  },
  {
    name: "Stream line",
    prefix: "ST",
    type: "trap",
    count: 17,
    getOffset: (index) => getStreamOffset(index / 16),
    worker: "workerB",
    intervalDays: 14,
    lastWalkDaysAgo: 1,
    skippedNumbers: [],
    baitType: "Peanut butter",
  },
  {
    name: "Gully bait stations",
    prefix: "B",
    type: "bait_station",
    count: 16,
    getOffset: (index) => [-760 + (index % 4) * 120, 220 + Math.floor(index / 4) * 130],
    worker: "workerB",
    intervalDays: 28,
    lastWalkDaysAgo: 20,
    skippedNumbers: [16],
    baitType: "Diphacinone",
  },
];

const MARKERS = [
  {
    type: "marker",
    code: "Ford",
    label: "Stream crossing",
    notes: "Do not cross when the flat rock is under water.",
    offset: [30, -900],
  },
  {
    type: "marker",
    code: "Wasps",
    label: "Nest in the bank",
    notes: "Keep to the uphill side of the track.",
    offset: [-60, -190],
  },
  { type: "other", code: "CAM-1", label: "Trail camera", notes: "", offset: [220, 330] },
];

/**
 * Returns the fields of the demo's 60 assets, each with its `line` and `number` if it is on one.
 */
export function buildDemoAssets(random) {
  function buildAsset({ offset, ...fields }) {
    return {
      id: random.createId(),
      ...fields,
      ...roundPosition({ ...fromOffset(offset), accuracyM: random.getInteger(3, 9) }),
    };
  }

  const lineAssets = DEMO_LINES.map((line, lineIndex) =>
    Array.from({ length: line.count }, (_, index) =>
      buildAsset({
        line,
        number: index + 1,
        type: line.type,
        code: `${line.prefix}-${String(index + 1).padStart(2, "0")}`,
        label: LABELS[(index + lineIndex * 7) % LABELS.length],
        notes: NOTES[index % NOTES.length],
        checkIntervalDays: line.intervalDays,
        offset: line.getOffset(index),
      }),
    ),
  );
  return [
    ...MARKERS.map((marker) => buildAsset({ ...marker, checkIntervalDays: 365 })),
    ...lineAssets.reverse().flat(),
  ];
}
