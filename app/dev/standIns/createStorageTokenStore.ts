import type { Tokens, TokenStore } from '../../src/api/ServerApi';

interface TextStorage {
  getItem: (key: string) => string | null | undefined;
  setItem: (key: string, value: string) => unknown;
}

/** The keychain's stand-in. */
export function createStorageTokenStore(storage: TextStorage, key: string): TokenStore {
  return {
    readTokens: async () => JSON.parse(storage.getItem(key) ?? 'null') as Tokens | null,
    async writeTokens(tokens) {
      storage.setItem(key, JSON.stringify(tokens));
    },
  };
}

export function createMemoryTokenStore(): TokenStore {
  const items = new Map<string, string>();
  return createStorageTokenStore(
    { getItem: (key) => items.get(key), setItem: (key, value) => items.set(key, value) },
    'tokens',
  );
}
