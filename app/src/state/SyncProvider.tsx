import { useFocusEffect } from '@react-navigation/native';
import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { createStore, useStore } from 'zustand';
import { useServices } from '../services/ServicesContext';
import { createSyncScheduler, type SyncScheduler } from '../sync/createSyncScheduler';
import type { SyncClient } from '../sync/openSyncClient';
import { getInitialSyncState, type SyncState } from '../sync/syncStore';
import { useDatabase } from './DatabaseProvider';

const SIGNED_OUT_STORE = createStore(() => getInitialSyncState(null));

const SyncContext = createContext<{ client: SyncClient; scheduler: SyncScheduler } | null>(null);

/** Runs sync while it is mounted. `client` is null in a build without a server address. */
export function SyncProvider({
  client,
  children,
}: {
  client: SyncClient | null;
  children: ReactNode;
}): ReactNode {
  const { subscribeToReconnect } = useServices();
  const database = useDatabase();
  const [sync] = useState(
    () => client && { client, scheduler: createSyncScheduler(client, database) },
  );

  useEffect(() => {
    if (!sync) return undefined;
    const { scheduler } = sync;
    const stopScheduler = scheduler.start();
    const unsubscribeFromReconnect = subscribeToReconnect(scheduler.requestSync);
    const appStateSubscription = AppState.addEventListener('change', (state) =>
      scheduler.setIsForeground(state !== 'background'),
    );
    return () => {
      stopScheduler();
      unsubscribeFromReconnect();
      appStateSubscription.remove();
    };
  }, [sync, subscribeToReconnect]);

  return <SyncContext value={sync}>{children}</SyncContext>;
}

/** Returns null in a build without a server address. */
export function useOptionalSyncClient(): SyncClient | null {
  return use(SyncContext)?.client ?? null;
}

export function useSyncClient(): SyncClient {
  const client = useOptionalSyncClient();
  if (!client) throw new Error('useSyncClient was called in a build without serverUrl');
  return client;
}

export function useSyncState<Value>(select: (state: SyncState) => Value): Value {
  return useStore(useOptionalSyncClient()?.store ?? SIGNED_OUT_STORE, select);
}

/** Polls the server every few seconds while `isLive` is true and the calling screen is focused. */
export function useLiveSync(isLive: boolean): void {
  const scheduler = use(SyncContext)?.scheduler;
  useFocusEffect(
    useCallback(() => (isLive ? scheduler?.watchLiveGame() : undefined), [isLive, scheduler]),
  );
}
