import { expect, test } from 'vitest';
import { computeShotDensity } from '../src/statistics/shotMap';

const SLOT = { x: 0.875, y: 0.5 };
const POINT = { x: 0.625, y: 0.25 };

test('density is relative to the bin with the most shots', () => {
  const bins = computeShotDensity([SLOT, SLOT, SLOT, SLOT, POINT]);

  expect(bins).toEqual([
    { ...SLOT, density: 1 },
    { ...POINT, density: 0.25 },
  ]);
});

test('a first shot has a third of the full density', () => {
  expect(computeShotDensity([SLOT])).toEqual([{ ...SLOT, density: 1 / 3 }]);
});
