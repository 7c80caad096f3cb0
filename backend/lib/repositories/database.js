import pg from "pg";

const POOL_SIZE = 20;
const CONNECTION_TIMEOUT_MS = 10_000;
const MAX_TRANSACTION_ATTEMPTS = 5;

// unique_violation and deadlock_detected: another transaction created the same id first. The next
// attempt loads that row and answers accordingly.
const RETRYABLE_ERROR_CODES = ["23505", "40P01"];

/**
 * Creates a connection pool that replaces lost connections.
 *
 * @param {object} options
 * @param {string} options.databaseUrl
 * @param {number} [options.timeoutMs] Bounds a statement, and the time for which a stalled instance
 *   can hold a project's lock. 0 disables it.
 * @param {(error: Error) => void} [options.onConnectionError]
 */
export function createDatabase({ databaseUrl, timeoutMs = 20_000, onConnectionError = () => {} }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    query_timeout: timeoutMs,
    statement_timeout: timeoutMs,
    idle_in_transaction_session_timeout: timeoutMs,
  });
  // An "error" event without a listener ends the process. The pool emits those of idle clients.
  pool.on("error", onConnectionError);

  async function runOnce(beginSql, callback) {
    const client = await pool.connect();
    client.on("error", onConnectionError);
    let rollbackError;
    try {
      await client.query(beginSql);
      const result = await callback(client);
      await client.query("COMMIT");
      return result;
    } catch (error) {
      await client.query("ROLLBACK").catch((cause) => (rollbackError = cause));
      throw error;
    } finally {
      client.off("error", onConnectionError);
      // With an error, the pool closes the connection instead of reusing it.
      client.release(rollbackError);
    }
  }

  /** Runs `callback(client)` in a transaction, and again if it loses a race. */
  async function runTransaction(callback) {
    for (let attempt = 1; ; attempt += 1) {
      try {
        return await runOnce("BEGIN ISOLATION LEVEL READ COMMITTED", callback);
      } catch (error) {
        const isRetryable = RETRYABLE_ERROR_CODES.includes(error.code);
        if (!isRetryable || attempt === MAX_TRANSACTION_ATTEMPTS) throw error;
      }
    }
  }

  return {
    runTransaction,
    readSnapshot: (callback) =>
      runOnce("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY", callback),
    query: (sql, values) => pool.query(sql, values),
    close: () => pool.end(),
  };
}
