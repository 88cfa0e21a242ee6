interface ReplaceableStore<Value> {
  getState(): Value;
  setState(value: NoInfer<Value>, shouldReplace: true): void;
}

/** Replaces the store's value. Zustand's default would merge it, and turn an array into an object. */
export function updateStore<Value>(
  store: ReplaceableStore<Value>,
  getNextValue: (value: Value) => Value,
): void {
  store.setState(getNextValue(store.getState()), true);
}
