import { useState } from 'react';

/** Returns the memoized `value` or, while `isHeld` is true, the last one from before. */
export function useHeldValue<Value>(value: Value, isHeld: boolean): Value {
  const [heldValue, setHeldValue] = useState(value);
  if (!isHeld && heldValue !== value) setHeldValue(value);
  return isHeld ? heldValue : value;
}
