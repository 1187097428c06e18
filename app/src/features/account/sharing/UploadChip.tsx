import type { Team } from '@hockey/core/records/team';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestTeamUpload } from '../../../data/sync/teamSharing';
import { useWrite } from '../../../state/useWrite';
import { Chip } from '../../../ui/Chip';

export function UploadChip({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation('sync');
  const runWrite = useWrite();
  return (
    <Chip
      label={t('sharing.upload')}
      accessibilityLabel={t('sharing.uploadTeam', { name: team.name })}
      icon={CloudUpload}
      tone="primaryTint"
      onPress={() => runWrite((database) => requestTeamUpload(database, team.id))}
    />
  );
}
