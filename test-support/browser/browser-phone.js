import path from "node:path";

import { chromium } from "playwright-core";

import { DOUBLE_TAP_MS } from "../../src/components/double-tap.js";
import { findChromiumPath } from "../chromium.js";
import { DEFAULT_POSITION } from "../fakes/gps.js";

export const WEB_APP_DIRECTORY = path.join(import.meta.dirname, "../../dev/dist");
export const PHONE_VIEWPORT = { width: 390, height: 844 };

// No server listens here. Playwright answers from the export, so the app also starts offline.
const APP_ORIGIN = "http://localhost:8099";
const CONTROL_ROLES = ["button", "radio", "checkbox", "tab"];

/** Starts headless Chromium. */
export function launchBrowser() {
  return chromium.launch({ executablePath: findChromiumPath(), args: ["--disable-quic"] });
}

function serveWebApp(route) {
  const isDocument = route.request().resourceType() === "document";
  const filePath = isDocument
    ? "index.html"
    : decodeURIComponent(new URL(route.request().url()).pathname);
  return route.fulfill({ path: path.join(WEB_APP_DIRECTORY, filePath) }).catch(() => route.abort());
}

function createUserActions(page) {
  function getControl(name) {
    const locators = CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact: true }));
    return locators.reduce((combined, locator) => combined.or(locator)).last();
  }

  async function pressControls(...names) {
    for (const name of names) {
      await getControl(name).tap();
      // The app ignores a quicker tap at the same position on a different control.
      await page.waitForTimeout(DOUBLE_TAP_MS);
    }
  }

  function typeText(label, text) {
    return page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
  }

  function waitForText(text) {
    return page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();
  }

  return {
    getControl,
    pressControls,
    typeText,
    waitForText,

    /** @param {(string | { name: string, mimeType: string, buffer: Buffer })[]} files */
    async attachPhotos(files) {
      const [chooser] = await Promise.all([
        page.waitForEvent("filechooser"),
        pressControls("Library"),
      ]);
      await chooser.setFiles(files);
    },

    async signIn({ email, password }) {
      await typeText("Email", email);
      await typeText("Password", password);
      await pressControls("Sign in");
      await waitForText(/All synced/);
    },
  };
}

/**
 * Opens the app on a new touch device with its own storage.
 *
 * @param {import("playwright-core").Browser} browser
 * @param {object} options
 * @param {object | null} [options.position] Null denies the location permission.
 */
export async function openBrowserPhone(
  browser,
  { apiUrl, position = DEFAULT_POSITION, ...contextOptions },
) {
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    isMobile: true,
    permissions: [
      "local-network-access",
      "clipboard-read",
      "clipboard-write",
      ...(position ? ["geolocation"] : []),
    ],
    geolocation: position
      ? { latitude: position.lat, longitude: position.lng, accuracy: position.accuracyM }
      : undefined,
    ...contextOptions,
  });
  await context.route(`${APP_ORIGIN}/**`, serveWebApp);
  await context.addInitScript(
    (url) => Object.assign(globalThis, { TRAPTALLY_API_URL: url }),
    apiUrl,
  );

  const page = await context.newPage();
  const errors = [];
  page.setDefaultTimeout(60_000);
  page.on("pageerror", (error) => errors.push(error));

  const phone = {
    context,
    page,
    errors,
    ...createUserActions(page),

    /** Starts the app afresh at `route`, with the storage that it had. */
    launchApp: (route = "/") => page.goto(APP_ORIGIN + route),
  };
  await phone.launchApp();
  return phone;
}
