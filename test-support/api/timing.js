import http from "node:http";
import { setTimeout } from "node:timers/promises";

import { connectToDatabase, queryDatabase } from "../database.js";

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 15_000;

/** Resolves once `checkCondition` resolves to true. */
export async function waitUntil(checkCondition) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await checkCondition())) {
    if (Date.now() > deadlineMs) throw new Error(`Timeout while waiting for ${checkCondition}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Resolves once `queryCount` queries on the database are waiting for a lock. */
export function waitForBlockedQueries({ databaseUrl }, queryCount) {
  const sql =
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
  return waitUntil(async () => (await queryDatabase(databaseUrl, sql)).length >= queryCount);
}

/** Stops every push inside its transaction, just before it saves, until `release` is called. */
export async function blockSaves({ databaseUrl }) {
  const connection = await connectToDatabase(databaseUrl);
  await connection.query("BEGIN; LOCK audit_log IN SHARE MODE");

  return {
    waitForBlockedQueries: (queryCount) => waitForBlockedQueries({ databaseUrl }, queryCount),
    release: () => connection.end(),
  };
}

/** Sends the start of a POST body and leaves the request open, for the caller to destroy. */
export function sendPartialRequest({ url, headers, body }) {
  const request = http.request(url, { method: "POST", headers });
  request.on("error", () => {});
  request.write(body);
  return request;
}
