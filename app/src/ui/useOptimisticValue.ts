import { useState } from 'react';

/** A handler that stores `value` returns a promise, which resolves to false when the write fails. */
export type ChangeHandler<Value> = (value: Value) => unknown;

/**
 * Returns the value that a control shows, and the function that changes it. A query is stale for a
 * while after a commit, so the latest change is shown until it is saved and `storedValue` equals it.
 */
export function useOptimisticValue<Value>(
  storedValue: Value,
  onChange: ChangeHandler<Value>,
): [Value, (value: Value) => void] {
  const [latestChange, setLatestChange] = useState<{ value: Value; isSaved: boolean } | null>(null);
  if (latestChange?.isSaved && latestChange.value === storedValue) setLatestChange(null);

  function changeValue(value: Value): void {
    const result = onChange(value);
    if (!(result instanceof Promise)) return;
    const change = { value, isSaved: false };
    setLatestChange(change);
    void result.then((isSaved: boolean) =>
      setLatestChange((current) => {
        if (current !== change) return current;
        return isSaved ? { value, isSaved } : null;
      }),
    );
  }

  return [latestChange ? latestChange.value : storedValue, changeValue];
}
