import { getErrorCode } from '@hockey/core/sync/ApiError';
import Rollbar from 'rollbar/src/react-native/rollbar';
import { version } from '../../package.json';

const ROLLBAR_ENDPOINT = 'https://api.rollbar.com/api/1/item/';

/** Resolves when the report was sent or dropped. It never rejects. */
export type ErrorReporter = (error: unknown) => Promise<void>;

/** Reports to Rollbar. Without `accessToken` it sends nothing. */
export function createErrorReporter(
  accessToken: string | null,
  endpoint: string = ROLLBAR_ENDPOINT,
): ErrorReporter {
  if (!accessToken) return () => Promise.resolve();
  const rollbar = new Rollbar({
    accessToken,
    endpoint,
    codeVersion: version,
    itemsPerMinute: 10,
    includeItemsInTelemetry: false,
  });
  return (error) => new Promise((resolve) => rollbar.error(redactError(error), () => resolve()));
}

/** Keeps the class, the API error code and the stack frames. Any message could quote a player's name. */
function redactError(error: unknown): Error {
  const { name, message, stack = '' } = error instanceof Error ? error : new Error();
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  const redactedError = new Error(getErrorCode(error) ?? 'redacted');
  redactedError.name = name;
  redactedError.stack = [`${name}: ${redactedError.message}`, ...frames].join('\n');
  return redactedError;
}
