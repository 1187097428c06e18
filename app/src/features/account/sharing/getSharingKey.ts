import { isReadOnlyLink } from '../../../data/sync/teamLinks';
import type { TeamSharing } from '../../../data/sync/teamSharing';

/** Returns the key of the text that describes how a team is shared. */
export function getSharingKey({
  link,
  isLocalOnly,
}: TeamSharing): 'localOnly' | 'readOnly' | 'pending' | 'owner' | 'member' {
  if (!link || isLocalOnly) return 'localOnly';
  if (isReadOnlyLink(link)) return 'readOnly';
  return link.state === 'pending' ? 'pending' : link.role;
}
