// Usage: node scripts/run-node-tests.js [--concurrency=N] DIRECTORY...
// Node 20's test runner has no glob option, so this script lists the *.test.js files for it.

import { spawnSync } from "node:child_process";
import { readdirSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

function listTestFiles(directory) {
  return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    const entryPath = path.join(directory, entry.name);
    if (entry.name === "node_modules" || entry.name.startsWith(".")) return [];
    if (entry.isDirectory()) return listTestFiles(entryPath);
    return entry.name.endsWith(".test.js") ? [entryPath] : [];
  });
}

const { values, positionals: directories } = parseArgs({
  options: { concurrency: { type: "string" } },
  allowPositionals: true,
});
const testFiles = directories.flatMap(listTestFiles);
if (testFiles.length === 0) {
  throw new Error(`Expected *.test.js files in ${directories.join(", ")}, found none`);
}

const flags = ["--test", "--test-reporter=spec"];
if (values.concurrency) flags.push(`--test-concurrency=${values.concurrency}`);
const { status } = spawnSync(process.execPath, [...flags, ...testFiles], { stdio: "inherit" });
process.exitCode = status ?? 1;
