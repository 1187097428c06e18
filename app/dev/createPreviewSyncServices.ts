import { ApiError } from '@hockey/core/sync/ApiError';
import { createApolloApi } from '../src/api/createApolloApi';
import type { Services } from '../src/services/Services';
import { isSwitchOn } from './previewSwitches';
import { createStorageTokenStore } from './standIns/createStorageTokenStore';
import { createFakeApi } from './standIns/fakeServer/createFakeApi';
import { createFakeServerState, type FakeServerState } from './standIns/fakeServer/FakeServerState';

/** Empty unless `npm run dev` has started the real server. */
export const SERVER_URL: string = import.meta.env.VITE_SERVER_URL;

const FAKE_STATE_KEY = 'fakeServerState';

export function createPreviewSyncServices(
  deviceName: string,
): Pick<Services, 'createServerApi' | 'tokenStore' | 'subscribeToReconnect'> {
  return {
    createServerApi: (tokenStore) =>
      SERVER_URL
        ? createApolloApi({ serverUrl: SERVER_URL, fetch: fetchWhileOnline }, tokenStore)
        : createFakeApi(withFakeServerState, tokenStore),
    tokenStore: createStorageTokenStore(localStorage, `tokens-${deviceName}`),
    subscribeToReconnect(listener) {
      const handleStorage = ({ key }: StorageEvent): void => {
        if (key === 'isOffline' && !isSwitchOn('isOffline')) listener();
      };
      addEventListener('online', listener);
      addEventListener('storage', handleStorage);
      return () => {
        removeEventListener('online', listener);
        removeEventListener('storage', handleStorage);
      };
    },
  };
}

export function readFakeServerState(): FakeServerState {
  const json = localStorage.getItem(FAKE_STATE_KEY);
  return json ? (JSON.parse(json) as FakeServerState) : createFakeServerState();
}

/** Local storage lets every tab, and so every preview device, reach the same fake server. */
export function withFakeServerState(work: (state: FakeServerState) => object): Promise<object> {
  assertOnline();
  if (isSwitchOn('isUpgradeRequired')) throw new ApiError('upgrade_required');
  return navigator.locks.request(FAKE_STATE_KEY, () => {
    const state = readFakeServerState();
    const previousJson = JSON.stringify(state);
    const output = work(state);
    const json = JSON.stringify(state);
    if (json !== previousJson) localStorage.setItem(FAKE_STATE_KEY, json);
    return output;
  });
}

function fetchWhileOnline(url: string, init: RequestInit): Promise<Response> {
  assertOnline();
  return fetch(url, init);
}

function assertOnline(): void {
  if (isSwitchOn('isOffline')) throw new ApiError('unreachable');
}
