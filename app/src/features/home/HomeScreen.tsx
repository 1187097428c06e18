import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listTeamOverviews } from '../../data/teamOverviews';
import type { ScreenProps } from '../../navigation/routes';
import { useLiveSync } from '../../state/SyncProvider';
import { useScreenQuery } from '../../state/useScreenQuery';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { QueryFallback } from '../../ui/QueryFallback';
import { Screen, ScrollContent } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { InvitationCards } from '../account/sharing/InvitationCards';
import { SyncChip } from '../account/SyncChip';
import { SyncProgressCard } from '../account/SyncProgressCard';
import { LiveGameCard } from './LiveGameCard';
import { TeamCard } from './TeamCard';
import { WelcomeScreen } from './WelcomeScreen';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
  const { t } = useTranslation('teams');
  const query = useScreenQuery(['teams'], listTeamOverviews);
  const overviews = query.data;
  useLiveSync(overviews?.some(({ liveGames }) => liveGames.length > 0) ?? false);
  if (!overviews) {
    return (
      <Screen header={<Header leading="menu" />}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  if (overviews.length === 0) return <WelcomeScreen />;

  return (
    <Screen
      header={
        <Header
          leading="menu"
          trailing={
            <>
              <SyncChip />
              <IconButton
                label={t('newTeam')}
                icon={Plus}
                onPress={() => navigation.navigate('TeamEdit', {})}
              />
            </>
          }
        />
      }
    >
      <ScrollContent>
        <Text role="heading" variant="display" style={styles.title}>
          {t('title')}
        </Text>
        <SyncProgressCard />
        <InvitationCards />
        {overviews.flatMap(({ team, liveGames }) =>
          liveGames.map((liveGame) => (
            <LiveGameCard key={liveGame.game.id} teamName={team.name} {...liveGame} />
          )),
        )}
        {overviews.map((overview, index) => (
          <TeamCard key={overview.team.id} overview={overview} index={index} />
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { marginTop: -SPACING.md } });
