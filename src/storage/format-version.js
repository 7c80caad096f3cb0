export const FORMAT_VERSION = 1;

/** The store was written by a later release. Opening it could damage it. */
export class FormatVersionError extends Error {
  constructor(storedVersion) {
    super(`formatVersion must be ${FORMAT_VERSION}, got ${storedVersion}`);
    this.name = "FormatVersionError";
  }
}

/** Records the format version in a new store, and refuses a store of any other version. */
export async function ensureFormatVersion(storage) {
  const storedVersion = await storage.readValue("formatVersion");
  if (storedVersion === null) await storage.writeValue("formatVersion", FORMAT_VERSION);
  else if (storedVersion !== FORMAT_VERSION) throw new FormatVersionError(storedVersion);
}
