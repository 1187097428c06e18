import { createRequire } from 'node:module';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { reportUncaughtErrors } from '../../src/platform/reportUncaughtErrors';
import { reportUnhandledRejections } from '../../src/platform/reportUnhandledRejections';

const error = new Error('Save failed');
let reportError;

beforeEach(() => {
  reportError = vi.fn(async () => undefined);
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

describe('an uncaught error', () => {
  let defaultHandler, globalHandler;

  beforeEach(() => {
    defaultHandler = vi.fn();
    vi.stubGlobal('ErrorUtils', {
      getGlobalHandler: () => defaultHandler,
      setGlobalHandler: (handler) => (globalHandler = handler),
    });
    reportUncaughtErrors(reportError);
  });

  test('is reported', () => {
    globalHandler(error, true);

    expect(reportError.mock.calls).toEqual([[error]]);
  });

  test('reaches React Native’s handler even when the report never completes', async () => {
    reportError.mockReturnValue(new Promise(() => undefined));

    globalHandler(error, true);
    await vi.advanceTimersByTimeAsync(2000);

    expect(defaultHandler.mock.calls).toEqual([[error, true]]);
  });
});

describe('a rejected promise', () => {
  // Hermes builds its Promise and its tracker from the `promise` package, which React Native installs.
  const loadModule = createRequire(import.meta.url);
  const HermesPromise = loadModule('promise/setimmediate/es6-extensions');
  const tracker = loadModule('promise/setimmediate/rejection-tracking');

  beforeEach(() => {
    vi.stubGlobal('HermesInternal', { enablePromiseRejectionTracker: tracker.enable });
    reportUnhandledRejections(reportError);
  });

  test('is reported when it has no handler', async () => {
    HermesPromise.reject(error);

    await vi.advanceTimersByTimeAsync(2000);

    expect(reportError.mock.calls).toEqual([[error]]);
  });

  test('is not reported when it has a handler', async () => {
    HermesPromise.reject(error).catch(() => undefined);

    await vi.advanceTimersByTimeAsync(2000);

    expect(reportError.mock.calls).toEqual([]);
  });
});
