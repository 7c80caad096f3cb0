export const MAP_SCENES = {
  "find assets": {
    account: "manager",
    async runScene({ captureScreen, pressControls, typeText, waitForText }) {
      await pressControls(/^Rimu Ridge/);
      await captureScreen("map-overview");
      await pressControls("Follow my position");
      await captureScreen("map");
      await pressControls(/^Status/);
      await captureScreen("map-filter");
      await pressControls("Close sheet", "Save map for offline", "Download map");
      await waitForText(/^Map saved/);
      await captureScreen("map-offline");

      await pressControls("Close sheet", "Add asset");
      await captureScreen("asset-new");
      await pressControls("Close", "List", "Nearest");
      await captureScreen("asset-list");
      await pressControls(/^RR-13/, "Show on map");
      await captureScreen("asset-on-map");
      await pressControls("Back", "Back");
      await typeText("Search code or notes", "zzz");
      await captureScreen("asset-list-no-match");
    },
  },

  "map without tiles or location": {
    account: "workerA",
    position: null,
    async runScene({ context, captureScreen, pressControls }) {
      await context.setOffline(true);
      await pressControls(/^Rimu Ridge/);
      await captureScreen("map-grid");
      await pressControls("Add asset");
      await captureScreen("asset-new-no-location");
    },
  },
};
