import type { ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import type { Tone } from '../../../ui/theme';
import type { ServerSubmission } from './useServerSubmit';

/** Shows a failure directly above the button, where the keyboard cannot cover it. */
export function SubmitButton({
  label,
  tone,
  submission,
}: {
  label: string;
  tone?: Tone;
  submission: ServerSubmission;
}): ReactNode {
  return (
    <>
      {submission.errorMessage !== null && (
        <Notice tone="negativeTint" message={submission.errorMessage} />
      )}
      <Button label={label} tone={tone} onPress={submission.submitForm} />
    </>
  );
}
