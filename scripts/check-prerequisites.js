// Prints one line for each prerequisite of `npm test` that is missing.

import { findChromiumPath } from "../test-support/chromium.js";
import { queryDatabase, SERVER_DATABASE_URL } from "../test-support/database.js";

async function checkPostgres() {
  // Without the credentials and the query string, either of which can hold a password.
  const address = SERVER_DATABASE_URL.replace(/\/\/.*@/, "//").replace(/\?.*/, "");
  const [role] = await queryDatabase(
    SERVER_DATABASE_URL,
    `SELECT rolname AS name, rolcreatedb OR rolsuper AS "canCreateDatabase"
     FROM pg_roles WHERE rolname = current_user`,
  ).catch((error) => {
    const cause = error.message || error.code;
    throw new Error(
      `Cannot connect to PostgreSQL at ${address} (${cause}). Start it or set DATABASE_URL.`,
    );
  });
  if (!role.canCreateDatabase) {
    throw new Error(`PostgreSQL role ${role.name} in DATABASE_URL needs the CREATEDB privilege.`);
  }
}

for (const checkPrerequisite of [checkPostgres, findChromiumPath]) {
  try {
    await checkPrerequisite();
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
