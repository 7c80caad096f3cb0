import { HttpError } from "../../backend/lib/errors.js";
import { buildPushResponse } from "../../backend/lib/routes/sync-routes.js";

const ERROR_CODES_BY_FAULT = {
  serverError: "service_unavailable",
  invalidSession: "invalid_session",
  deviceRevoked: "device_revoked",
};
const FAULT_NAMES = [
  ...Object.keys(ERROR_CODES_BY_FAULT),
  "timeout",
  "lostRequest",
  "lostResponse",
  "captivePortal",
  "itemRejection",
  "photoStoreError",
];
const PORTAL_HTML = "<!doctype html><title>Wi-Fi</title><p>Sign in to use this network.</p>";

/**
 * Creates the fault switches of the fake API.
 *
 * `faults.enable(name, { route, count, ...options })` applies a fault to the next `count` requests
 * (default: all) on `route` (such as "POST /sync/push"; default: every route).
 *
 * - `timeout`: the request is never answered.
 * - `lostRequest`, `lostResponse`: the socket is destroyed before, or after, the request commits.
 * - `serverError`, `invalidSession`, `deviceRevoked`: 503, 401 and 403.
 * - `captivePortal`: HTML with `status` (default 200).
 * - `itemRejection`: the push items for which `matchItem(item)` is true (default: all) are not
 *   applied, and get `outcome` (default: rejected for permission).
 * - `photoStoreError`: saving or opening a photo file fails. It takes no `route`.
 */
export function createFaultInjector() {
  const faultsByName = new Map();

  function enableFault(name, options = {}) {
    if (!FAULT_NAMES.includes(name)) {
      throw new Error(`name must be one of ${FAULT_NAMES.join(", ")}, got ${name}`);
    }
    faultsByName.set(name, { count: Infinity, ...options });
  }

  function consumeFault(name, request) {
    const fault = faultsByName.get(name);
    const route = request && `${request.method} ${request.routeOptions.url}`;
    if (!fault || fault.count === 0 || (fault.route && fault.route !== route)) return undefined;
    fault.count -= 1;
    return fault;
  }

  async function interceptRequest(request, reply) {
    if (consumeFault("timeout", request)) return reply.hijack();
    if (consumeFault("lostRequest", request)) {
      request.socket.destroy();
      return reply.hijack();
    }
    const portal = consumeFault("captivePortal", request);
    if (portal)
      return reply
        .status(portal.status ?? 200)
        .type("text/html")
        .send(PORTAL_HTML);

    for (const [name, code] of Object.entries(ERROR_CODES_BY_FAULT)) {
      if (consumeFault(name, request)) throw new HttpError(code, `Fault ${name} is enabled`);
    }
    return undefined;
  }

  async function withholdRejectedItems(request) {
    const items = request.body?.items;
    const fault = Array.isArray(items) && consumeFault("itemRejection", request);
    if (!fault) return;
    const { matchItem = () => true, outcome = { result: "rejected:permission" } } = fault;
    request.rejections = items.map((item) =>
      matchItem(item) ? { id: item.id, ...outcome } : null,
    );
    request.body.items = items.filter((item, index) => !request.rejections[index]);
  }

  async function insertRejections(request, reply, payload) {
    if (!request.rejections || !payload.results) return payload;
    const results = request.rejections.map((rejection) => rejection ?? payload.results.shift());
    const { status, body } = buildPushResponse({ serverTime: payload.serverTime, results });
    reply.status(status);
    return body;
  }

  async function dropResponse(request) {
    const isPreflight = request.method === "OPTIONS";
    if (!isPreflight && consumeFault("lostResponse", request)) request.socket.destroy();
  }

  function registerHooks(app) {
    app.decorateRequest("rejections", null);
    app.addHook("onRequest", interceptRequest);
    app.addHook("preHandler", withholdRejectedItems);
    app.addHook("preSerialization", insertRejections);
    app.addHook("onSend", dropResponse);
  }

  function wrapPhotoStore(photoStore) {
    const wrapMethod =
      (method) =>
      async (...parameters) => {
        if (consumeFault("photoStoreError")) throw new Error("Fault photoStoreError is enabled");
        return method(...parameters);
      };
    const { savePhoto, openPhoto } = photoStore;
    return { ...photoStore, savePhoto: wrapMethod(savePhoto), openPhoto: wrapMethod(openPhoto) };
  }

  const faults = {
    enable: enableFault,
    disable: (name) => void faultsByName.delete(name),
    reset: () => faultsByName.clear(),
  };
  return { faults, registerHooks, wrapPhotoStore };
}
