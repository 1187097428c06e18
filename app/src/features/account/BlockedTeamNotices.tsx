import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncState } from '../../state/SyncProvider';
import { Notice } from '../../ui/Notice';

/** Names each other account whose unsent work on this phone prevents a team's download. */
export function BlockedTeamNotices(): ReactNode {
  const { t } = useTranslation('sync');
  const blockingUsernames = useSyncState((state) => state.blockingUsernames);
  return [...new Set(blockingUsernames)].map((username) => (
    <Notice key={username} tone="warningTint" message={t('blocked', { username })} />
  ));
}
