import { setTimeout as sleep } from "node:timers/promises";

/** Resolves once `isSatisfied()` returns true. */
export async function waitUntil(isSatisfied, timeoutMs = 20_000) {
  const deadline = Date.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (Date.now() > deadline)
      throw new Error(`Condition not met within ${timeoutMs} ms: ${isSatisfied}`);
    await sleep(5);
  }
}
