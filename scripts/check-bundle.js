// Usage: node scripts/check-bundle.js [EXPORT_DIRECTORY]
// Fails if the Android or iOS bundle from `expo export --source-maps` has a development module.

import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const PLATFORMS = ["android", "ios"];
const ENTRY_MODULE = "/index.js";
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test-support|e2e|benchmarks)\/|\.test\.jsx?$/;

/** Returns the bundled modules' paths, in which "/" is the project root. */
function listModules(bundleDirectory) {
  const fileNames = existsSync(bundleDirectory) ? readdirSync(bundleDirectory) : [];
  return fileNames
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName))).sources);
}

function listProblems(modules, bundleDirectory) {
  // Without this, missing source maps or another path format would pass as a clean bundle.
  if (!modules.includes(ENTRY_MODULE)) {
    return [`expected a source map in ${bundleDirectory} that lists ${ENTRY_MODULE}`];
  }
  return modules
    .filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath))
    .map((modulePath) => `the bundle must not contain ${modulePath}`);
}

const exportDirectory = process.argv[2] ?? "dist";
for (const platform of PLATFORMS) {
  const bundleDirectory = path.join(exportDirectory, "_expo/static/js", platform);
  const modules = listModules(bundleDirectory);
  const problems = listProblems(modules, bundleDirectory);
  for (const problem of problems) console.error(`${platform}: ${problem}`);

  if (problems.length > 0) process.exitCode = 1;
  else console.log(`${platform}: ${modules.length} modules, none for development or tests`);
}
