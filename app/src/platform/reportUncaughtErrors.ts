import type { ErrorReporter } from '../api/createErrorReporter';

const REPORT_TIMEOUT_MS = 2000;

/** React Native's own handler ends a release build, so it runs after the report or its timeout. */
export function reportUncaughtErrors(reportError: ErrorReporter): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    const timeout = new Promise<void>((resolve) => setTimeout(resolve, REPORT_TIMEOUT_MS));
    void Promise.race([reportError(error), timeout]).then(() => defaultHandler(error, isFatal));
  });
}
