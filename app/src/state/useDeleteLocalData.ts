import { deleteLocalData } from '../data/deleteLocalData';
import { useWrite } from './useWrite';

/** Returns the function that empties this phone. It resolves to false when the write fails. */
export function useDeleteLocalData(): () => Promise<boolean> {
  const runWrite = useWrite();
  return () => runWrite(deleteLocalData);
}
