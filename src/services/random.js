import { getRandomValues, randomUUID } from "expo-crypto";

/** Cryptographically random ids and bytes. */
export const random = {
  createId: () => randomUUID(),
  // expo-crypto's own getRandomBytes can fall back to Math.random in development.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
