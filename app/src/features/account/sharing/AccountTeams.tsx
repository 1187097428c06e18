import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listTeamSharing } from '../../../data/sync/teamSharing';
import { useAppNavigation } from '../../../navigation/routes';
import { useScreenQuery } from '../../../state/useScreenQuery';
import { RowCard } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { SectionHeading } from '../../../ui/SectionHeading';
import { SPACING } from '../../../ui/theme';
import { TeamAvatar } from '../../teams/TeamAvatar';
import { getSharingKey } from './getSharingKey';
import { TeamNotice } from './TeamNotice';
import { UploadChip } from './UploadChip';

export function AccountTeams(): ReactNode {
  const { t } = useTranslation('sync');
  const navigation = useAppNavigation();
  const { data: sharings = [] } = useScreenQuery(['teamSharings'], listTeamSharing);
  if (sharings.every(({ team }) => team.isSample)) return null;
  return (
    <>
      <SectionHeading title={t('teams')} />
      <RowCard>
        {sharings.map((sharing, index) => {
          const { team, link, isLocalOnly } = sharing;
          if (team.isSample) return null;
          return (
            <View key={team.id}>
              <ListRow
                title={team.name}
                subtitle={t(`sharing.${getSharingKey(sharing)}`)}
                leading={<TeamAvatar name={team.name} index={index} size={36} />}
                trailing={isLocalOnly && <UploadChip team={team} />}
                onPress={
                  link?.state === 'active'
                    ? () => navigation.navigate('Members', { teamId: team.id })
                    : undefined
                }
              />
              <TeamNotice teamId={team.id} style={styles.notice} />
            </View>
          );
        })}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({ notice: { padding: SPACING.md, paddingTop: 0 } });
