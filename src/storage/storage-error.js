/** A failed read or write on the phone, most often because its storage is full. */
export class StorageError extends Error {
  constructor(operation, cause) {
    super(`Storage operation failed: ${operation}`, { cause });
    this.name = "StorageError";
  }
}

/** Runs `task` and reports its failure as a StorageError that names `operation`. */
export async function runStorageOperation(operation, task) {
  try {
    return await task();
  } catch (error) {
    throw new StorageError(operation, error);
  }
}

/** Rejection handler for a write whose loss is harmless. Any other error is thrown again. */
export function ignoreStorageError(error) {
  if (!(error instanceof StorageError)) throw error;
}
