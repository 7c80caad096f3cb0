// SIMULATION_SEEDS selects one seed ("17") or a range ("1-200").

import { test } from "node:test";

import { startTestBackend } from "../../test-support/backend.js";
import { connectToDatabase } from "../../test-support/database.js";
import { runSimulation } from "./run-simulation.js";

const DEFAULT_SEEDS = "1-5";
// Small pages make most downloads span several requests, between which faults can occur.
const PAGE_LIMITS = { maxRows: 25, maxBytes: 1_000_000 };

function parseSeeds(text) {
  const [, first, last = first] = /^(\d+)(?:-(\d+))?$/.exec(text) ?? [];
  const seedCount = Number(last) - Number(first) + 1;
  if (!(seedCount >= 1))
    throw new Error(`SIMULATION_SEEDS must be a seed or a range such as 1-200, got ${text}`);
  return Array.from({ length: seedCount }, (_, index) => Number(first) + index);
}

test("five devices keep every confirmed save through random faults", async (t) => {
  const seeds = parseSeeds(process.env.SIMULATION_SEEDS || DEFAULT_SEEDS);
  const backend = await startTestBackend(t, { pageLimits: PAGE_LIMITS });
  const database = await connectToDatabase(backend.databaseUrl);
  t.after(() => database.end());

  const totals = {};
  function incrementCount(name, count = 1) {
    totals[name] = (totals[name] ?? 0) + count;
  }

  for (const seed of seeds)
    await t.test(`seed ${seed}`, () => runSimulation({ seed, backend, database, incrementCount }));
  for (const name of Object.keys(totals).sort()) t.diagnostic(`${name}: ${totals[name]}`);
});
