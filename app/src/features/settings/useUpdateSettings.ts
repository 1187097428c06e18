import { updateSettings, type Settings } from '../../data/settings';
import { useWrite } from '../../state/useWrite';

/** Returns the function that stores `changes`. It resolves to false when the write fails. */
export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<boolean> {
  const runWrite = useWrite();
  return (changes) => runWrite((database) => updateSettings(database, changes));
}
