import { randomUUID } from "node:crypto";

import {
  passwordChangeSchema,
  signInSchema,
  signUpSchema,
} from "../../../domain/account-schemas.js";
import { toTimestamp } from "../../../domain/time.js";
import { parseInput } from "../../../domain/validation.js";
import { HttpError } from "../errors.js";
import { hashPassword, verifyPassword } from "../passwords.js";
import { startSession } from "../sessions.js";

/** Fastify plugin for sign-up, sign-in, sign-out and password change. */
export async function registerAuthRoutes(app, context) {
  const { repositories, clock, rateLimiter, scryptParameters } = context;
  const { accounts } = repositories;

  function verifyCredentials({ request, reply, email, password }) {
    const secretName = `password ${email}`;
    return rateLimiter.limitGuesses({ request, reply, secretName }, async () => {
      const { passwordHash, ...user } = (await accounts.findUser(email)) ?? {};
      if (passwordHash && (await verifyPassword(password, passwordHash))) return user;
      // An unknown address takes as long to refuse as a wrong password.
      if (!passwordHash) await hashPassword(password, scryptParameters);
      throw new HttpError("invalid_credentials", "email and password match no account");
    });
  }

  app.post("/auth/signup", { config: { isPublic: true } }, async (request, reply) => {
    const { email, password, displayName } = parseInput(signUpSchema, request.body);
    await rateLimiter.countRequest("signUpsPerAddress", request, reply);

    const user = { id: randomUUID(), email, displayName, createdAt: toTimestamp(clock.getNowMs()) };
    const passwordHash = await hashPassword(password, scryptParameters);
    if (!(await accounts.createUser({ ...user, passwordHash }))) {
      throw new HttpError("duplicate_email", `email ${email} already has an account`);
    }
    return { token: await startSession({ repositories, clock, userId: user.id }), user };
  });

  app.post("/auth/signin", { config: { isPublic: true } }, async (request, reply) => {
    const { email, password } = parseInput(signInSchema, request.body);
    const user = await verifyCredentials({ request, reply, email, password });
    return { token: await startSession({ repositories, clock, userId: user.id }), user };
  });

  app.post("/auth/signout", async (request, reply) => {
    await accounts.deleteSession(request.session.tokenHash);
    return reply.status(204).send();
  });

  app.post("/auth/password", async (request, reply) => {
    const { currentPassword, newPassword } = parseInput(passwordChangeSchema, request.body);
    const { user, tokenHash } = request.session;
    await verifyCredentials({ request, reply, email: user.email, password: currentPassword });

    const passwordHash = await hashPassword(newPassword, scryptParameters);
    await accounts.setPassword({ userId: user.id, passwordHash, keptTokenHash: tokenHash });
    return reply.status(204).send();
  });
}
