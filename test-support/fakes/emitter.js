/** Creates a list of listeners. */
export function createEmitter() {
  const listeners = new Set();
  return {
    listeners,
    emitValue: (value) => [...listeners].forEach((listener) => listener(value)),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
