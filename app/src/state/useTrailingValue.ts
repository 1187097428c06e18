import { startTransition, useEffect, useState } from 'react';

/**
 * Returns `value` one background render late. A second `useDeferredValue` would not do, because it
 * updates in the same render as the first.
 */
export function useTrailingValue<Value>(value: Value): Value {
  const [trailingValue, setTrailingValue] = useState(value);
  useEffect(() => startTransition(() => setTrailingValue(value)), [value]);
  return trailingValue;
}
