import { createDemoPhoto } from "../../dev/demo/photos.js";
import { createSeededRandom } from "../../dev/demo/seeded-random.js";

/** Attaches two generated photos to the open form. */
export async function attachDemoPhotos({ attachPhotos, getControl }) {
  const buffers = await Promise.all(
    [1, 2].map((seed) => createDemoPhoto(createSeededRandom(seed))),
  );
  await attachPhotos(
    buffers.map((buffer) => ({ name: "photo.jpg", mimeType: "image/jpeg", buffer })),
  );
  await getControl("Preview photo 2").waitFor();
}

export const RECORDING_SCENES = {
  "log a catch offline": {
    account: "workerA",
    async runScene(phone) {
      const { context, captureScreen, openAsset, pressControls, typeText } = phone;
      await captureScreen("projects");
      await openAsset("RR-13");
      await captureScreen("asset-detail");
      await context.setOffline(true);

      await pressControls("Log check");
      await captureScreen("log-check");
      await pressControls("Catch", "Save catch");
      await captureScreen("log-catch-error");
      await pressControls("Species: more choices");
      await captureScreen("log-species-sheet");
      await pressControls("Stoat", "Rebaited");
      await typeText("Notes", "Adult male. Reset with a fresh egg.");
      await attachDemoPhotos(phone);
      await captureScreen("log-catch");
      await pressControls("Close");
      await captureScreen("log-keep-draft");

      await pressControls("Carry on editing", "Save catch");
      await captureScreen("asset-detail-offline");
      await pressControls(/^Catch • 1 stoat.*waiting to upload/);
      await captureScreen("event-detail");
      await pressControls(/^Photo 2/);
      await captureScreen("photo-viewer");
      await pressControls("Close", "Fix notes");
      await captureScreen("event-notes");
      await pressControls("Close", "Void", "Wrong asset");
      await captureScreen("event-void");
      await pressControls("Close sheet", "Show on map");
      await captureScreen("event-on-map");
      await pressControls("Back", "Back", "Photos");
      await captureScreen("gallery");
      await pressControls(/^Sync status/);
      await captureScreen("sync-offline");
    },
  },

  "resume a draft": {
    account: "workerA",
    async runScene(
      { captureScreen, openAsset, openProject, pressControls, typeText },
      { projectId, pushWrite },
    ) {
      await openAsset("RR-13");
      await pressControls("Log check");
      await typeText("Notes", "Lid was loose.");
      await pressControls("Close", "Keep draft");
      await pushWrite("project.update", { id: projectId, archived: true });
      await openProject();
      await captureScreen("map-banners");
      await pressControls(/^Unfinished/);
      await captureScreen("log-resumed-draft");
    },
  },

  "edit an asset": {
    account: "workerA",
    async runScene({ captureScreen, openAsset, pressControls, typeText }) {
      await openAsset("RR-13");
      await pressControls("Edit notes");
      await captureScreen("asset-notes");
      await pressControls("Close", "Retire");
      await captureScreen("asset-retire");
      await pressControls("Cancel", "Edit");
      await typeText("Code", "RR-12");
      await pressControls("Save trap");
      await captureScreen("asset-edit-error");
    },
  },

  "failed photos": {
    account: "workerA",
    async runScene(phone, { faults }) {
      faults.enable("photoStoreError");
      await phone.openAsset("RR-13", "log");
      await attachDemoPhotos(phone);
      await phone.pressControls("Save check", /2 photos failed/);
      await phone.captureScreen("sync-failed-photos");
    },
  },
};
