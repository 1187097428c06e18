import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { openDatabase, type Database } from '../../data/database/database';
import { NewerDatabaseError } from '../../data/database/migrateDatabase';
import { getSettings, type Settings } from '../../data/settings';
import { useServices } from '../../services/ServicesContext';
import type { SqlConnection } from '../../services/SqlConnection';
import { DatabaseProvider } from '../../state/DatabaseProvider';
import { SettingsProvider } from '../../state/SettingsProvider';
import { SyncProvider } from '../../state/SyncProvider';
import { openSyncClient, type SyncClient } from '../../sync/openSyncClient';
import { FailureScreen, type FailureKind } from './FailureScreen';

type LoadResult =
  | { database: Database; settings: Settings; syncClient: SyncClient | null }
  | { failure: FailureKind };

/** Opens the database and renders `children` with it. A file that fails to open is left as it is. */
export function DatabaseLoader({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [result, setResult] = useState<LoadResult | null>(null);
  // A retry reuses the connection, because the phone's driver refuses to open a file twice.
  const connectionRef = useRef<SqlConnection>(null);

  const loadDatabase = useCallback(async (): Promise<LoadResult> => {
    try {
      connectionRef.current ??= await services.openSqlConnection();
      const database = await openDatabase(connectionRef.current, services);
      const { createServerApi, tokenStore, reportError } = services;
      const syncClient =
        createServerApi &&
        (await openSyncClient({ database, createServerApi, tokenStore, reportError }));
      return { database, syncClient, settings: await getSettings(database) };
    } catch (error) {
      if (error instanceof NewerDatabaseError) return { failure: 'newerDatabase' };
      services.reportError(error);
      return { failure: 'unreadableDatabase' };
    }
  }, [services]);

  useEffect(() => {
    void loadDatabase().then(setResult);
  }, [loadDatabase]);

  if (!result) return null;
  if ('failure' in result) {
    return <FailureScreen kind={result.failure} onRetry={() => loadDatabase().then(setResult)} />;
  }
  return (
    <DatabaseProvider database={result.database}>
      <SettingsProvider initialSettings={result.settings}>
        <SyncProvider client={result.syncClient}>{children}</SyncProvider>
      </SettingsProvider>
    </DatabaseProvider>
  );
}
