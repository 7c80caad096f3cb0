// Usage: node test-support/browser/export-web-app.js
// Builds the dev entry point for the browser tests and the screenshots.

import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";

import { WEB_APP_DIRECTORY } from "./browser-phone.js";

const expoPath = createRequire(import.meta.url).resolve("expo/bin/cli");
execFileSync(
  process.execPath,
  [expoPath, "export", "--platform", "web", "--output-dir", WEB_APP_DIRECTORY],
  {
    cwd: path.dirname(WEB_APP_DIRECTORY),
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: ["ignore", "ignore", "inherit"],
  },
);
