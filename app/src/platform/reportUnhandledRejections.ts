import type { ErrorReporter } from '../api/createErrorReporter';

/** React Native declares this in flow/HermesInternalType.js, but not in its TypeScript types. */
declare const HermesInternal: {
  enablePromiseRejectionTracker: (options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, reason: unknown) => void;
  }) => void;
};

/**
 * Reports a rejection that has no handler after 2 s, or after 100 ms for a `TypeError`, `RangeError`
 * or `ReferenceError`. Hermes has one tracker, so this replaces any earlier one.
 */
export function reportUnhandledRejections(reportError: ErrorReporter): void {
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, reason) => void reportError(reason),
  });
}
