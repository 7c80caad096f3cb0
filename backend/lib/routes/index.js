import { HttpError } from "../errors.js";
import { authenticateSession } from "../sessions.js";
import { registerAuthRoutes } from "./auth-routes.js";
import { registerDeviceRoutes } from "./device-routes.js";
import { registerPhotoRoutes } from "./photo-routes.js";
import { registerProjectRoutes } from "./project-routes.js";
import { registerSyncRoutes } from "./sync-routes.js";
import { registerTileRoutes } from "./tile-routes.js";

/**
 * Adds every route. A route requires a session with a registered device unless its `config` sets
 * `isPublic` or `isDeviceOptional`. The check runs before the body is read.
 */
export function registerRoutes(app, context) {
  const { repositories, clock, rateLimiter } = context;

  app.decorateRequest("session", null);
  app.addHook("onRequest", async (request, reply) => {
    const { isPublic, isDeviceOptional, rateLimitName } = request.routeOptions.config;
    if (isPublic || request.is404) return;

    const { authorization } = request.headers;
    request.session = await authenticateSession({ repositories, clock, authorization });
    await rateLimiter.countRequest(rateLimitName ?? "requestsPerSession", request, reply);
    if (request.session.deviceId === null && !isDeviceOptional) {
      throw new HttpError("device_required", "The session has no device; call POST /devices first");
    }
  });

  app.get("/health", { config: { isPublic: true }, logLevel: "warn" }, async () => {
    await repositories.checkHealth();
    return { status: "ok" };
  });
  app.register(registerAuthRoutes, context);
  app.register(registerDeviceRoutes, context);
  app.register(registerSyncRoutes, context);
  app.register(registerProjectRoutes, context);
  app.register(registerPhotoRoutes, context);
  app.register(registerTileRoutes, context);
}
