import type { ReactNode } from 'react';
import { ConfirmationPage, type Confirmation } from './ConfirmationPage';
import { Sheet } from './Sheet';

/** A `Sheet` whose only page is a `ConfirmationPage`. It is open while it is mounted. */
export function ConfirmationSheet({
  onClose,
  ...confirmation
}: Confirmation & { onClose: () => void }): ReactNode {
  return (
    <Sheet onClose={onClose}>
      <ConfirmationPage {...confirmation} />
    </Sheet>
  );
}
