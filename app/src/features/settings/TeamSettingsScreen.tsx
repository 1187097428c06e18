import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findTeam } from '../../data/teams';
import type { ScreenProps } from '../../navigation/routes';
import { useIsTeamReadOnly } from '../../state/useIsTeamReadOnly';
import { useScreenQuery } from '../../state/useScreenQuery';
import { IconBadge } from '../../ui/Badge';
import { Card, RowCard } from '../../ui/Card';
import { Header } from '../../ui/Header';
import { ListRow } from '../../ui/ListRow';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { Screen, ScrollContent } from '../../ui/Screen';
import { SectionHeading } from '../../ui/SectionHeading';
import { Text } from '../../ui/Text';
import { TeamNotice } from '../account/sharing/TeamNotice';
import { TeamSharingSection } from '../account/sharing/TeamSharingSection';
import { ExportBackupButton } from '../backup/ExportBackupButton';

export function TeamSettingsScreen({ route, navigation }: ScreenProps<'TeamSettings'>): ReactNode {
  const { teamId } = route.params;
  const { t } = useTranslation(['settings', 'teams']);
  const isReadOnly = useIsTeamReadOnly(teamId);
  const query = useScreenQuery(['team', teamId], (database) => findTeam(database, teamId));
  if (!query.data) return <QueryFallbackScreen query={query} />;
  const team = query.data;

  return (
    <Screen header={<Header title={t('team.title')} subtitle={team.name} />}>
      <ScrollContent>
        {isReadOnly ? (
          <TeamNotice teamId={teamId} />
        ) : (
          <>
            <RowCard>
              <ListRow
                title={t('teams:editTeam')}
                subtitle={t('team.editHint')}
                leading={<IconBadge icon={Pencil} />}
                onPress={() => navigation.navigate('TeamEdit', { teamId })}
              />
              <ListRow
                title={t('actions.title')}
                subtitle={t('team.actionsHint')}
                leading={<IconBadge icon={LayoutGrid} />}
                onPress={() => navigation.navigate('Actions', { teamId })}
              />
            </RowCard>
            <TeamSharingSection teamId={teamId} />
          </>
        )}
        <SectionHeading title={t('backup.title')} />
        <Card>
          <Text color="textMuted">{t('backup.exportHint')}</Text>
          <ExportBackupButton team={team} />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
