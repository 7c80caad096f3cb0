import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

const ENTRY_PATH = fileURLToPath(new URL("../backend/index.js", import.meta.url));
const HEAP_LIMIT_MB = 256;

/**
 * Runs backend/index.js as a child process with a capped heap, on a free loopback port.
 * `stop(signal)` resolves to the exit code, and `getOutput()` returns what the process has logged.
 */
export async function spawnBackend({ databaseUrl, photoDirectory }) {
  const child = spawn(process.execPath, [`--max-old-space-size=${HEAP_LIMIT_MB}`, ENTRY_PATH], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PHOTO_DIRECTORY: photoDirectory,
      TILE_DIRECTORY: "",
      HOST: "127.0.0.1",
      PORT: "0",
      LOG_LEVEL: "info",
    },
  });
  const exit = once(child, "close");

  let output = "";
  child.stderr.on("data", (chunk) => (output += chunk));
  child.stdout.on("data", (chunk) => (output += chunk));
  const url = await new Promise((resolve, reject) => {
    child.stdout.on("data", () => {
      const match = /Server listening at ([^"]+)"/.exec(output);
      if (match) resolve(match[1]);
    });
    exit.then(() => reject(new Error(`The backend exited before it listened: ${output}`)));
  });

  async function stopProcess(signal = "SIGKILL") {
    child.kill(signal);
    return (await exit)[0];
  }

  return { url, stop: stopProcess, getOutput: () => output };
}
