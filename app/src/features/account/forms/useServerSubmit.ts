import { getErrorCode, type ApiErrorCode } from '@hockey/core/sync/ApiError';
import { useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../../services/ServicesContext';
import { useExclusiveTask } from '../../../ui/useExclusiveTask';
import { describeRequestError, type UnreachableKey } from '../describeRequestError';

export interface ServerSubmission {
  submitForm: () => Promise<void>;
  /** A failure that belongs to no single field. */
  errorMessage: string | null;
}

interface SubmitOptions<Values extends FieldValues, Output> {
  send: (values: Output) => Promise<void>;
  /** The field beside which each of these errors is shown. */
  errorFields?: Partial<Record<ApiErrorCode, FieldPath<Values>>>;
  unreachableKey?: UnreachableKey;
}

/** Validates `form` and sends it to the server, one request at a time. */
export function useServerSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  { send, errorFields = {}, unreachableKey }: SubmitOptions<Values, Output>,
): ServerSubmission {
  const { reportError } = useServices();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { runTask } = useExclusiveTask<'submit'>();

  function showError(error: unknown): void {
    const code = getErrorCode(error);
    if (!code) reportError(error);
    const message = describeRequestError(error, unreachableKey);
    const fieldName = code && errorFields[code];
    if (fieldName) form.setError(fieldName, { type: 'conflict', message }, { shouldFocus: true });
    else setErrorMessage(message);
    AccessibilityInfo.announceForAccessibility(message);
  }

  function submitForm(): Promise<void> {
    return runTask('submit', () => {
      setErrorMessage(null);
      return form.handleSubmit(send)().catch(showError);
    });
  }

  return { submitForm, errorMessage };
}
