import cors from "@fastify/cors";

/** Options of `createApp` that let tests and demo data create many accounts quickly. */
export const FAST_SIGN_UP_OPTIONS = {
  scryptParameters: { N: 16, r: 8, p: 1 },
  rateLimits: { signUpsPerAddress: 1_000_000 },
};

/** The `registerPlugins` option of `createApp` that lets the browser preview call the API. */
export async function registerCors(app) {
  await app.register(cors, { origin: "*", methods: ["GET", "POST", "DELETE"], maxAge: 3600 });
}
