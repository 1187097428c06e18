import { useSyncExternalStore, type ReactNode } from 'react';
import { readFakeServerState, SERVER_URL } from './createPreviewSyncServices';

/** Says which server the preview uses, and opens another device. */
export function SyncPanel(): ReactNode {
  const nextDevice = (Number(new URLSearchParams(location.search).get('device')) || 1) + 1;
  const lastMailText = useSyncExternalStore(
    subscribeToStorage,
    () => readFakeServerState().mails.at(-1)?.text,
  );
  return (
    <>
      <h2>Sync</h2>
      <p>
        {SERVER_URL
          ? 'Accounts and sync use the real server on PostgreSQL.'
          : 'Accounts and sync use a fake server inside this browser. Set DATABASE_URL to use the real one.'}
      </p>
      {!SERVER_URL && lastMailText && <p>Last email: {lastMailText}</p>}
      <a href={`?device=${nextDevice}`} target="_blank" rel="noopener">
        Open device {nextDevice}
      </a>
    </>
  );
}

function subscribeToStorage(listener: () => void): () => void {
  addEventListener('storage', listener);
  return () => removeEventListener('storage', listener);
}
