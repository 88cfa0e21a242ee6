import type { StoreApi } from 'zustand/vanilla';

/** Replaces the store's value. Zustand's default would merge it, and turn an array into an object. */
export function updateStore<Value>(
  store: StoreApi<Value>,
  getNextValue: (value: Value) => Value,
): void {
  store.setState(getNextValue, true);
}
