const FORMAT_VERSION = 1;

/** The store was written by a later release. Opening it could damage it. */
export class FormatVersionError extends Error {
  constructor(storedVersion) {
    super(`formatVersion must be ${FORMAT_VERSION}, got ${storedVersion}`);
    this.name = "FormatVersionError";
  }
}

/** Refuses a store of any other version. A new store has no version yet. */
export async function assertFormatVersion(storage) {
  const storedVersion = (await storage.readValue("formatVersion")) ?? FORMAT_VERSION;
  if (storedVersion !== FORMAT_VERSION) throw new FormatVersionError(storedVersion);
}

/** Records the format version. Sign-in calls this, because a launch must work on a full disk. */
export function writeFormatVersion(storage) {
  return storage.writeValue("formatVersion", FORMAT_VERSION);
}
