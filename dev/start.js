// Usage: node dev/start.js [--fake]
// Starts a backend with the demo data, and Metro. Ctrl-C stops both.

import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { networkInterfaces } from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";

import { DEMO_ACCOUNTS } from "./demo/accounts.js";
import { ensureContourTiles } from "./demo/contour-tiles.js";
import { seedDemo } from "./demo/seed-demo.js";
import { startFakeApi } from "./fake-api/index.js";
import { startDevBackend } from "./start-backend.js";

const API_PORT = Number(process.env.PORT ?? 3000);
const METRO_PORT = Number(process.env.METRO_PORT ?? 8081);
const DATA_DIRECTORY = path.join(import.meta.dirname, ".data");

/** Returns the address at which a phone on the same network reaches this computer. */
function getLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanInterface?.address ?? "localhost";
}

function printInstructions(apiUrl) {
  console.log(
    `\nBackend:         ${apiUrl}\nBrowser preview: http://localhost:${METRO_PORT}\n\nTest logins:`,
  );
  for (const { email, password, role } of Object.values(DEMO_ACCOUNTS))
    console.log(`  ${email.padEnd(22)} ${password}  (${role})`);
  console.log();
}

async function runMetro(apiUrl) {
  const expoPath = createRequire(import.meta.url).resolve("expo/bin/cli");
  const metro = spawn(
    process.execPath,
    [expoPath, "start", import.meta.dirname, "--port", String(METRO_PORT)],
    {
      stdio: "inherit",
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_PUBLIC_API_URL: apiUrl,
      },
    },
  );
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => metro.kill(signal));
  const [exitCode] = await once(metro, "exit");
  process.exitCode = exitCode ?? 0;
}

async function runDevelopment({ fake }) {
  console.log("Preparing the demo project…");
  const options = { host: "0.0.0.0", port: API_PORT, tileDirectory: await ensureContourTiles() };
  const backend = fake
    ? await startFakeApi(options)
    : await startDevBackend({ ...options, dataDirectory: DATA_DIRECTORY });
  try {
    await seedDemo({ url: `http://127.0.0.1:${API_PORT}`, repositories: backend.repositories });
    const apiUrl = `http://${getLanAddress()}:${API_PORT}`;
    printInstructions(apiUrl);
    await runMetro(apiUrl);
  } finally {
    await backend.close();
  }
}

try {
  await runDevelopment(parseArgs({ options: { fake: { type: "boolean" } } }).values);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
