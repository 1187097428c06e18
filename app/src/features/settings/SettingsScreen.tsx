import { joinLabels } from '@hockey/core/locales/gameLabels';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { APP_VERSION } from '../../appVersion';
import { listTeams } from '../../data/teams';
import type { ScreenProps } from '../../navigation/routes';
import { useScreenQuery } from '../../state/useScreenQuery';
import { IconBadge } from '../../ui/Badge';
import { Card, RowCard } from '../../ui/Card';
import { Header } from '../../ui/Header';
import { ListRow } from '../../ui/ListRow';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { Screen, ScrollContent } from '../../ui/Screen';
import { SectionHeading } from '../../ui/SectionHeading';
import { Text } from '../../ui/Text';
import { AccountSection } from '../account/AccountSection';
import { RestoreBackupButton } from '../backup/RestoreBackupButton';
import { TeamAvatar } from '../teams/TeamAvatar';
import { DeleteLocalDataButton } from './DeleteLocalDataButton';
import { DisplaySection } from './DisplaySection';
import { GameDefaultsSection } from './GameDefaultsSection';
import { LanguageSection } from './LanguageSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation('settings');
  const query = useScreenQuery(['teams'], listTeams);
  if (!query.data) return <QueryFallbackScreen query={query} />;
  const teams = query.data;

  return (
    <Screen header={<Header title={t('title')} />}>
      <ScrollContent>
        {teams.length > 0 && (
          <>
            <SectionHeading title={t('teams')} />
            <RowCard>
              {teams.map((team, index) => (
                <ListRow
                  key={team.id}
                  title={team.name}
                  subtitle={joinLabels([team.category, t('teamHint')])}
                  leading={<TeamAvatar name={team.name} index={index} size={36} />}
                  onPress={() => navigation.navigate('TeamSettings', { teamId: team.id })}
                />
              ))}
            </RowCard>
          </>
        )}
        <LanguageSection />
        <GameDefaultsSection />
        <DisplaySection />
        <AccountSection />
        <SectionHeading title={t('data')} />
        <Card>
          <Text color="textMuted">{t('backup.restoreHint')}</Text>
          <RestoreBackupButton />
        </Card>
        <DeleteLocalDataButton />
        <SectionHeading title={t('app')} />
        <RowCard>
          <ListRow
            title={t('about.title')}
            subtitle={t('about.version', { version: APP_VERSION })}
            leading={<IconBadge icon={Info} tone="neutral" />}
            onPress={() => navigation.navigate('About')}
          />
        </RowCard>
      </ScrollContent>
    </Screen>
  );
}
