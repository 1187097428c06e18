import { useTranslation } from 'react-i18next';
import { runWriteTransaction, type Database } from '../data/database/database';
import { isStorageFullError } from '../data/database/fullStorage';
import { NotTeamOwnerError, ReadOnlyTeamError } from '../data/sync/teamLinks';
import { useServices } from '../services/ServicesContext';
import { useShowToast } from '../ui/overlayStore';
import { useDatabase } from './DatabaseProvider';

/**
 * After the commit it passes the result of `work` to `onCommit`, and resolves to true. On failure it
 * tells the user and resolves to false.
 */
export type RunWrite = <Result>(
  work: (database: Database) => Promise<Result>,
  onCommit?: (result: Result) => void,
) => Promise<boolean>;

/** Returns the function through which screens write. Each call is one transaction. */
export function useWrite(): RunWrite {
  const database = useDatabase();
  const showWriteError = useShowWriteError();

  return (work, onCommit) =>
    runWriteTransaction(database, work).then(
      (result) => {
        onCommit?.(result);
        return true;
      },
      (error: unknown) => {
        showWriteError(error);
        return false;
      },
    );
}

export function useShowWriteError(): (error: unknown) => void {
  const { t } = useTranslation('common');
  const { reportError, playHaptic } = useServices();
  const showToast = useShowToast();

  return (error) => {
    const kind = getWriteErrorKind(error);
    if (kind === 'storageFull' || kind === 'other') reportError(error);
    playHaptic('error');
    showToast('error', t(`writeError.${kind}`));
  };
}

function getWriteErrorKind(error: unknown): 'readOnly' | 'notOwner' | 'storageFull' | 'other' {
  if (error instanceof ReadOnlyTeamError) return 'readOnly';
  if (error instanceof NotTeamOwnerError) return 'notOwner';
  return isStorageFullError(error) ? 'storageFull' : 'other';
}
