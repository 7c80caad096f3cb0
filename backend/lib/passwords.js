import { randomBytes, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";

/** Takes 32 MB per hash. Each hash records its parameters, so these can be raised later. */
const DEFAULT_SCRYPT_PARAMETERS = { N: 2 ** 15, r: 8, p: 3 };
const MAX_MEMORY_BYTES = 256 * 1024 * 1024;
const SALT_BYTES = 16;
const KEY_BYTES = 32;

function deriveKey(password, salt, parameters) {
  // Keyboards differ in whether they compose a letter with its macron or accent.
  const normalizedPassword = password.normalize("NFKC");
  const options = { ...parameters, maxmem: MAX_MEMORY_BYTES };
  return promisify(scrypt)(normalizedPassword, salt, KEY_BYTES, options);
}

/** Resolves to "scrypt$N$r$p$salt$key". */
export async function hashPassword(password, parameters = DEFAULT_SCRYPT_PARAMETERS) {
  const salt = randomBytes(SALT_BYTES).toString("hex");
  const key = await deriveKey(password, salt, parameters);
  return ["scrypt", parameters.N, parameters.r, parameters.p, salt, key.toString("hex")].join("$");
}

/** Resolves to whether `passwordHash` was made from `password`. */
export async function verifyPassword(password, passwordHash) {
  const [, N, r, p, salt, expectedKey] = passwordHash.split("$");
  const key = await deriveKey(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(key, Buffer.from(expectedKey, "hex"));
}
