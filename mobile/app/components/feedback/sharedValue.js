import { useSyncExternalStore } from 'react';

/** A value that plain functions set and components watch. */
export function sharedValue(initial) {
  let value = initial;
  const listeners = new Set();
  return {
    get: () => value,
    update(change) {
      value = change(value);
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export const useSharedValue = (shared) => useSyncExternalStore(shared.subscribe, shared.get);
