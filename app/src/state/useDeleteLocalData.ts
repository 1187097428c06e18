import { deleteLocalData } from '../data/deleteLocalData';
import { useDatabase } from './DatabaseProvider';
import { useOptionalSyncClient } from './SyncProvider';
import { useShowWriteError } from './useWrite';

/** Returns the function that empties this phone and signs out. It resolves to false on failure. */
export function useDeleteLocalData(): () => Promise<boolean> {
  const database = useDatabase();
  const client = useOptionalSyncClient();
  const showWriteError = useShowWriteError();
  return async () => {
    try {
      await (client ? client.signOut(deleteLocalData) : deleteLocalData(database));
      return true;
    } catch (error) {
      showWriteError(error);
      return false;
    }
  };
}
