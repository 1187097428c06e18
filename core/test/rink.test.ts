import { expect, test } from 'vitest';
import { convertToHalfRinkPoint, convertToRinkLocation } from '../src/game/rink';

test('our shot near the top of the half rink is stored near x = 1', () => {
  expect(convertToRinkLocation({ left: 0.25, top: 0.2 }, 'us')).toEqual({ x: 0.9, y: 0.25 });
});

test('a shot against from the centre line is stored in our half', () => {
  expect(convertToRinkLocation({ left: 0.25, top: 1 }, 'opponent')).toEqual({ x: 0.499, y: 0.75 });
});

test.each(['us', 'opponent'])('a location stored for %s is drawn where it was tapped', (side) => {
  const point = { left: 0.25, top: 0.5 };

  expect(convertToHalfRinkPoint(convertToRinkLocation(point, side), side)).toEqual(point);
});
