import fs from "node:fs/promises";

import { purgeProjects, resetPassword } from "./lib/operator-commands.js";
import { createPhotoStore } from "./lib/photo-store.js";
import { readConfig } from "./lib/read-config.js";
import { createPostgresRepositories } from "./lib/repositories/index.js";

const USAGE = `Usage: npm run backend:admin -- <command>

  reset-password <email>  Print a new random password for an account and end its sessions
  purge-projects          Delete the projects whose deletion was requested over 30 days ago`;

async function runResetPassword({ repositories, operands: [email] }) {
  console.log(`New password for ${email}: ${await resetPassword({ repositories, email })}`);
}

async function runPurgeProjects({ repositories, photoDirectory }) {
  // With a mistyped directory, the rows would be deleted and the photos would stay.
  await fs.access(photoDirectory).catch(() => {
    throw new Error(`PHOTO_DIRECTORY must exist, got ${photoDirectory}`);
  });
  const photoStore = createPhotoStore({ directory: photoDirectory });
  let projectCount = 0;
  for await (const { id, name } of purgeProjects({ repositories, photoStore, nowMs: Date.now() })) {
    console.log(`Purged ${id} ${JSON.stringify(name)}`);
    projectCount += 1;
  }
  console.log(`Projects purged: ${projectCount}`);
}

const COMMANDS = new Map([
  ["reset-password", { operandCount: 1, runCommand: runResetPassword }],
  ["purge-projects", { operandCount: 0, runCommand: runPurgeProjects }],
]);

async function runCli([commandName, ...operands]) {
  const command = COMMANDS.get(commandName);
  if (command?.operandCount !== operands.length) throw new Error(USAGE);

  const { databaseUrl, photoDirectory } = readConfig(process.env);
  const repositories = createPostgresRepositories({ databaseUrl, timeoutMs: 0 });
  try {
    await command.runCommand({ repositories, photoDirectory, operands });
  } finally {
    await repositories.close();
  }
}

try {
  await runCli(process.argv.slice(2));
} catch (error) {
  console.error(error.message || error.code);
  process.exitCode = 1;
}
