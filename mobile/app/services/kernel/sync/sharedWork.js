/** Returns `share(key, work)`: callers that ask for a key while its work runs get that one result. */
export function createSharedWork() {
  const running = new Map();
  return function share(key, work) {
    if (!running.has(key)) {
      const result = work().finally(() => running.delete(key));
      running.set(key, result);
    }
    return running.get(key);
  };
}
