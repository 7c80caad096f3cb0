/** Returns `runExclusively(key, operation)`, which runs the operations of one key in call order. */
export function createKeyedMutex() {
  const lastOperationsByKey = new Map();

  return async function runExclusively(key, operation) {
    const previous = lastOperationsByKey.get(key) ?? Promise.resolve();
    const current = previous.then(operation, operation);
    lastOperationsByKey.set(key, current);
    try {
      return await current;
    } finally {
      if (lastOperationsByKey.get(key) === current) lastOperationsByKey.delete(key);
    }
  };
}
