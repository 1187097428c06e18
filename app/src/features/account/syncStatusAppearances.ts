import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { SyncStatus } from '../../sync/syncStore';
import type { Tone } from '../../ui/theme';

export const SYNC_STATUS_APPEARANCES: Record<SyncStatus, { icon: LucideIcon; tone: Tone }> = {
  synced: { icon: CloudCheck, tone: 'positiveTint' },
  syncing: { icon: RefreshCw, tone: 'primaryTint' },
  failed: { icon: CloudOff, tone: 'warningTint' },
  incomplete: { icon: CloudAlert, tone: 'warningTint' },
  signInRequired: { icon: CloudAlert, tone: 'warningTint' },
  upgradeRequired: { icon: CloudAlert, tone: 'warningTint' },
};
