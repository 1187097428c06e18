import { useTranslation } from 'react-i18next';
import { runWriteTransaction, type Database } from '../data/database/database';
import { useServices } from '../services/ServicesContext';
import { useShowToast } from '../ui/overlayStore';
import { useDatabase } from './DatabaseProvider';

/** Resolves to true after the commit. On failure it tells the user and resolves to false. */
type RunWrite = (work: (database: Database) => Promise<unknown>) => Promise<boolean>;

/** Returns the function through which screens write. Each call is one transaction. */
export function useWrite(): RunWrite {
  const { t } = useTranslation('common');
  const { reportError, playHaptic } = useServices();
  const database = useDatabase();
  const showToast = useShowToast();

  return async (work) => {
    try {
      await runWriteTransaction(database, work);
      return true;
    } catch (error) {
      reportError(error);
      playHaptic('error');
      showToast(
        'error',
        t(isStorageFullError(error) ? 'writeError.storageFull' : 'writeError.other'),
      );
      return false;
    }
  };
}

/** Matches SQLite's own text for SQLITE_FULL, which every driver passes on. */
function isStorageFullError(error: unknown): boolean {
  return String(error).includes('database or disk is full');
}
