import { randomBytes } from "node:crypto";

import { encodeInviteCode } from "../../domain/invite-codes.js";
import { DAY_MS, toTimestamp } from "../../domain/time.js";
import { DELETION_DELAY_DAYS } from "../../domain/writes/project-writes.js";
import { hashPassword } from "./passwords.js";

const GENERATED_PASSWORD_LENGTH = 16;

/** Gives an account a random password, ends its sessions, and resolves to the password. */
export async function resetPassword({ repositories, email }) {
  const user = await repositories.accounts.findUser(email.trim().toLowerCase());
  if (!user) throw new Error(`No account has the email address ${email}`);

  // The alphabet of invite codes has no characters that look alike.
  const password = encodeInviteCode(randomBytes(GENERATED_PASSWORD_LENGTH)).toLowerCase();
  const passwordHash = await hashPassword(password);
  await repositories.accounts.setPassword({ userId: user.id, passwordHash });
  return password;
}

/** Deletes each project whose deletion delay has passed, photos included, and yields it. */
export async function* purgeProjects({ repositories, photoStore, nowMs }) {
  const requestedBefore = toTimestamp(nowMs - DELETION_DELAY_DAYS * DAY_MS);
  const removeFiles = photoStore.removeProjectPhotos;
  for (;;) {
    const project = await repositories.projects.purgeNextProject({ requestedBefore, removeFiles });
    if (!project) return;
    yield project;
  }
}
