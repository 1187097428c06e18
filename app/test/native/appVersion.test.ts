import { expect, test } from 'vitest';
import { version } from '../../package.json';
import { APP_VERSION } from '../../src/appVersion';

test('the app shows the version that Rollbar receives', () => {
  expect(APP_VERSION).toBe(version);
});
