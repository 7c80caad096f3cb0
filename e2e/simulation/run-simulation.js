import { createSeededRandom } from "../../dev/demo/seeded-random.js";
import { addMember } from "../../dev/fake-api/add-member.js";
import { ValidationError } from "../../domain/validation.js";
import { StorageError } from "../../src/storage/storage-error.js";
import { createProject } from "../../src/stores/project-actions.js";
import { WriteRefusedError } from "../../src/stores/save-write.js";
import { buildAccount } from "../../test-support/device.js";
import { finishSimulation } from "./finish-simulation.js";
import { createLedger } from "./ledger.js";
import { pickAction } from "./pick-action.js";
import { createServerAccess } from "./server-access.js";
import { startSimulatedDevice } from "./simulated-device.js";
import { assertDeviceConsistent } from "./step-checks.js";

const STEP_COUNT = 600;
const INITIAL_ROLES = ["admin", "admin", "editor", "editor", "viewer"];
const REPORTED_STEP_COUNT = 30;

/** Signs up one user on each device, and makes them the members of one project. */
async function createUsers({ repositories }, devices) {
  const users = [];
  for (const device of devices) {
    device.account = buildAccount(`Owner of ${device.name}`);
    await device.session.signUp(device.account);
    users.push({ ...device.workspace.user, account: device.account });
    device.users.add(users.at(-1));
  }

  const [creator, ...otherDevices] = devices;
  const projectId = await createProject(creator.workspace, { name: "Rimu Ridge" });
  await creator.syncWithoutFaults();
  for (const [index, device] of otherDevices.entries()) {
    const { user } = device.workspace;
    await addMember({ repositories, projectId, user, role: INITIAL_ROLES[index + 1] });
    await device.syncWithoutFaults();
  }
  return users;
}

async function runStep(context, runAction) {
  const { device, incrementCount } = context;

  // A screen shows these errors and confirms nothing.
  function handleActionError(error) {
    const isRefusal = error instanceof ValidationError || error instanceof WriteRefusedError;
    const isDiskFull = error instanceof StorageError && device.phone.disk.isFull;
    if (!isRefusal && !isDiskFull) throw error;
    incrementCount(isDiskFull ? "fullDiskErrors" : "formErrors");
  }

  await device.runTask(() => runAction(context).catch(handleActionError));
  await assertDeviceConsistent(context);
}

function addTotals({ ledger: { saves, discardedIds }, devices, incrementCount }) {
  for (const { killCount } of devices) incrementCount("appKills", killCount);
  for (const { write, photos } of saves) {
    incrementCount("savesConfirmed");
    incrementCount("photosConfirmed", photos.length);
    const isDiscarded = discardedIds.has(write.id);
    if (isDiscarded) incrementCount("savesDiscardedByUser");
    const removedPhotos = photos.filter(({ id }) => isDiscarded || discardedIds.has(id));
    incrementCount("photosRemovedByUser", removedPhotos.length);
  }
}

/**
 * Runs the random steps of one seed on five devices, then the final checks.
 *
 * @param {object} options
 * @param {number} options.seed
 * @param {object} options.backend The result of `startTestBackend`.
 * @param {import("pg").Client} options.database A connection to the backend's database.
 * @param {(name: string, count?: number) => void} options.incrementCount Adds to a reported total.
 */
export async function runSimulation({ seed, backend, database, incrementCount }) {
  const random = createSeededRandom(seed);
  const ledger = createLedger();
  const devices = [];
  const stepNames = [];
  try {
    for (const index of INITIAL_ROLES.keys()) {
      const { createId } = createSeededRandom(-(seed * INITIAL_ROLES.length + index + 1));
      devices.push(
        await startSimulatedDevice({ name: `device ${index + 1}`, apiUrl: backend.url, createId }),
      );
    }
    const users = await createUsers(backend, devices);
    const server = createServerAccess({ backend, database, userIds: users.map(({ id }) => id) });
    const simulation = { random, ledger, server, users, devices, incrementCount };

    for (let step = 1; step <= STEP_COUNT; step += 1) {
      const context = { ...simulation, device: random.pickItem(devices) };
      const runAction = pickAction(context);
      stepNames.push(`${step}: ${context.device.name} ${runAction.name}`);
      await runStep(context, runAction);
    }
    addTotals(simulation);
    stepNames.push("final checks");
    await finishSimulation(simulation);
  } catch (error) {
    const lastSteps = stepNames.slice(-REPORTED_STEP_COUNT).join("\n");
    throw new Error(`Seed ${seed} failed after these steps:\n${lastSteps}`, { cause: error });
  } finally {
    for (const device of devices) device.killApp();
  }
}
