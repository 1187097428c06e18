import type { Session } from '@hockey/core/sync/accounts';
import { listUnlinkedTeams } from '../../../data/sync/teamSharing';
import { useAppNavigation } from '../../../navigation/routes';
import { useDatabase } from '../../../state/DatabaseProvider';
import { useSyncClient } from '../../../state/SyncProvider';
import type { LeaveGuard } from '../../../ui/forms/useLeaveGuard';

/** Returns the function that stores a session and opens Home, after offering to upload local teams. */
export function useCompleteSignIn(guard: LeaveGuard): (session: Session) => Promise<void> {
  const client = useSyncClient();
  const database = useDatabase();
  const navigation = useAppNavigation();
  return async (session) => {
    const isRenewal = client.store.getState().account?.id === session.user.id;
    await client.signIn(session);
    const shouldOfferUpload = !isRenewal && (await listUnlinkedTeams(database)).length > 0;
    guard.leaveScreen(() =>
      navigation.reset({
        routes: shouldOfferUpload
          ? [{ name: 'Home' }, { name: 'UploadTeams' }]
          : [{ name: 'Home' }],
      }),
    );
  };
}
