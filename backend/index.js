import { readConfig } from "./lib/read-config.js";
import { startServer } from "./lib/start-server.js";

// The listeners stay, so a repeated signal (npm forwards Ctrl-C) does not interrupt the drain.
const stopSignal = new Promise((resolve) => {
  process.on("SIGTERM", resolve);
  process.on("SIGINT", resolve);
});

try {
  const { logLevel, ...config } = readConfig(process.env);
  const server = await startServer({ ...config, logger: { level: logLevel } });
  await stopSignal;
  await server.close();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
