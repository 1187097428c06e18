export interface ComparedValue {
  path: string;
  expected: unknown;
  actual: unknown;
}

/**
 * Pairs every leaf of `expected` with the value at the same path in `actual`. `period` labels a row
 * and is not a statistic.
 */
export function compareValues(
  expected: unknown,
  actual: unknown,
  path: string = 'expected',
): ComparedValue[] {
  if (!isObject(expected)) return [{ path, expected, actual }];
  return Object.entries(expected)
    .filter(([key]) => key !== 'period')
    .flatMap(([key, value]) =>
      compareValues(value, isObject(actual) ? actual[key] : undefined, `${path}.${key}`),
    );
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}
