import { expect, test } from 'vitest';
import { parseBuildSettings } from '../../src/api/parseBuildSettings';

const HTTP_SETTINGS = { serverUrl: 'http://localhost:3000/', rollbarAccessToken: null };

test('a release refuses a server without HTTPS', () => {
  expect(() => parseBuildSettings(HTTP_SETTINGS, { isRelease: true })).toThrow('must use https://');
});

test('a debug build accepts a local server', () => {
  expect(parseBuildSettings(HTTP_SETTINGS, { isRelease: false }).serverUrl).toBe(
    'http://localhost:3000',
  );
});
