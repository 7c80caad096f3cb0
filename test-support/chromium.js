import { accessSync, constants, statSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome", "chrome.exe"];

function isExecutableFile(filePath) {
  try {
    accessSync(filePath, constants.X_OK);
    return statSync(filePath).isFile();
  } catch {
    return false;
  }
}

/**
 * Returns the Chromium executable: CHROMIUM_PATH if it is set, or else the first one on PATH.
 *
 * @throws {Error} With a one-line message if there is none.
 */
export function findChromiumPath({ CHROMIUM_PATH, PATH = "" } = process.env) {
  if (CHROMIUM_PATH) {
    if (isExecutableFile(CHROMIUM_PATH)) return CHROMIUM_PATH;
    throw new Error(`CHROMIUM_PATH must be the Chromium executable, got ${CHROMIUM_PATH}`);
  }
  const chromiumPath = EXECUTABLE_NAMES.flatMap((name) =>
    PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
  ).find(isExecutableFile);
  if (!chromiumPath) throw new Error("Chromium is not on PATH. Install it or set CHROMIUM_PATH.");
  return chromiumPath;
}
