import { compactDatabase } from '../data/database/compactDatabase';
import { deleteLocalData } from '../data/deleteLocalData';
import { useServices } from '../services/ServicesContext';
import { useDatabase } from './DatabaseProvider';
import { useOptionalSyncClient } from './SyncProvider';
import { useShowWriteError } from './useWrite';

/** Returns the function that empties this phone and signs out. It resolves to false on failure. */
export function useDeleteLocalData(): () => Promise<boolean> {
  const database = useDatabase();
  const { deleteCacheFiles, reportError } = useServices();
  const client = useOptionalSyncClient();
  const showWriteError = useShowWriteError();
  return async () => {
    try {
      await deleteCacheFiles();
      await (client ? client.signOut(deleteLocalData) : deleteLocalData(database));
      await compactDatabase(database).catch(reportError);
      return true;
    } catch (error) {
      showWriteError(error);
      return false;
    }
  };
}
