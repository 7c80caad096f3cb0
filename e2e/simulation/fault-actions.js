// What the network and the phone do to the app.

import { DAY_MS, HOUR_MS } from "../../domain/time.js";
import { NETWORK_FAULTS } from "./request-queue.js";

const NETWORK_FAULT_PROBABILITY = 0.15;
const CLOCK_OFFSETS_MS = [0, 0, -HOUR_MS, HOUR_MS, 2 * DAY_MS, -730 * DAY_MS, 365 * DAY_MS];
// About the number of storage calls in a launch, a sync cycle, or a save with a photo.
const MAX_CALLS_BEFORE_FAULT = 25;

/** Delivers the next few requests of the device's cycle, starting a cycle if none is running. */
export async function deliverRequests({ random, device, incrementCount }) {
  const { requestQueue, killCount } = device;
  if (!requestQueue.hasRequests()) device.syncNow();

  for (let count = random.getInteger(1, 10); count > 0; count -= 1) {
    await device.waitUntilIdle();
    if (device.killCount > killCount || !requestQueue.hasRequests()) return;
    const faultName = random.getBoolean(NETWORK_FAULT_PROBABILITY)
      ? random.pickItem(Object.keys(NETWORK_FAULTS))
      : undefined;
    incrementCount(faultName ? "networkFaults" : "faultlessRequests");
    await requestQueue.deliverRequest(NETWORK_FAULTS[faultName]);
  }
}

/** Switches the connection on or off. */
export async function changeConnectivity({ random, device }) {
  device.phone.network.setConnected(random.getBoolean(0.7));
}

/** Sets the phone's clock, which is often wrong. */
export async function changeClock({ random, device }) {
  device.phone.clock.offsetMs = random.pickItem(CLOCK_OFFSETS_MS);
}

/** Kills the app between two of its next storage or network calls. */
export async function scheduleKill({ random, device }) {
  device.scheduleKill(random.getInteger(0, MAX_CALLS_BEFORE_FAULT));
}

/** Restarts the app, and kills it again during or soon after the launch. */
export async function interruptLaunch({ random, device }) {
  await device.relaunchApp({ killCallCount: random.getInteger(0, MAX_CALLS_BEFORE_FAULT) });
}

/** Fills the disk between two of the app's next storage or network calls. */
export async function fillDisk({ random, device: { phone } }) {
  phone.disk.fullAtCallCount = phone.callCount + random.getInteger(1, MAX_CALLS_BEFORE_FAULT);
}

/** Makes room on a full disk. */
export async function freeDisk({ device }) {
  device.phone.disk.isFull = false;
}

/** Restarts the app with an empty AsyncStorage. Its files remain. */
export async function resetAsyncStorage({ ledger, device, incrementCount }) {
  const saves = ledger.saves.filter((save) => save.device === device);
  // A save that takes the last free space is confirmed without its mirror file.
  if (saves.some((save) => save.hasFilledDisk)) return;

  incrementCount("storageResets");
  for (const save of saves) save.isCopyRemoved = true;
  device.phone.keyValueStore.values.clear();
  await device.relaunchApp();
}
