import { randomBytes, randomUUID } from "node:crypto";

import { createFakeCamera, createFakeImages } from "./camera.js";
import { createEmitter } from "./emitter.js";
import { createFakeFileSystem } from "./file-system.js";
import { createFakeGps } from "./gps.js";
import { createFakeKeyValueStore } from "./key-value-store.js";
import { createFakeNetwork } from "./network.js";

function createOutputServices({ fileSystem, outputs }) {
  return {
    sharing: {
      shareFile: async (file) =>
        outputs.sharedFiles.push({ ...file, text: fileSystem.readBytes(file.path).toString() }),
      shareText: async (text) => outputs.sharedTexts.push(text),
    },
    printing: { printToPdf: async ({ html }) => ({ uri: fileSystem.writeCacheFile(html) }) },
    haptics: {
      notifySuccess: () => outputs.haptics.push("success"),
      notifyError: () => outputs.haptics.push("error"),
      notifySelection: () => outputs.haptics.push("selection"),
    },
    system: {
      openSettings: async () => outputs.systemCalls.push("openSettings"),
      restartApp: async () => outputs.systemCalls.push("restartApp"),
    },
  };
}

/** Creates the hardware and storage of a phone, which persist across launches of the app. */
export function createFakePhone({ apiUrl, platform = "android", createId = randomUUID }) {
  // `isFull` becomes true when the phone's `callCount` reaches `fullAtCallCount`.
  const disk = { isFull: false, fullAtCallCount: null, freeBytes: 8e9, writtenByteCount: 0 };
  const clock = { offsetMs: 0, getNowMs: () => Date.now() + clock.offsetMs };
  const fileSystem = createFakeFileSystem(disk);
  let currentProcess = null;

  const phone = {
    disk,
    clock,
    fileSystem,
    keyValueStore: createFakeKeyValueStore(disk),
    network: createFakeNetwork(fileSystem),
    camera: createFakeCamera(fileSystem),
    gps: createFakeGps(clock),
    appState: createEmitter(),
    outputs: { sharedFiles: [], sharedTexts: [], haptics: [], systemCalls: [] },
    /** The storage and network calls of every launch so far. */
    callCount: 0,

    /**
     * Kills the app after `callCount` more storage or network calls: no later call has any effect
     * or returns. Resolves when the first such call is made.
     */
    killApp(callCount = 0) {
      currentProcess.remainingCallCount = callCount;
      return new Promise((resolve) => {
        currentProcess.onKilled = resolve;
      });
    },

    /** Starts a new app process, and returns the services that its entry point would pass in. */
    createServices() {
      const ownProcess = { remainingCallCount: Infinity };
      currentProcess = ownProcess;

      async function enterCall() {
        ownProcess.remainingCallCount -= 1;
        if (ownProcess.remainingCallCount < 0) {
          ownProcess.onKilled();
          await new Promise(() => {});
        }
        phone.callCount += 1;
        if (phone.callCount === disk.fullAtCallCount) disk.isFull = true;
      }

      return {
        config: { apiUrl, platform, appVersion: "1.0.0" },
        clock,
        random: { createId, getRandomBytes: randomBytes },
        keyValueStore: phone.keyValueStore.createService(enterCall),
        files: fileSystem.createService(enterCall),
        http: phone.network.createHttpService(enterCall),
        connectivity: phone.network.connectivity,
        appState: phone.appState,
        camera: phone.camera.service,
        images: createFakeImages(fileSystem),
        location: phone.gps.service,
        ...createOutputServices(phone),
      };
    },
  };
  return phone;
}
