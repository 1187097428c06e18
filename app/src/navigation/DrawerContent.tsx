import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import type { NavigatorScreenParams } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import House from 'lucide-react-native/icons/house';
import Mail from 'lucide-react-native/icons/mail';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { listTeams } from '../data/teams';
import { AccountRow } from '../features/account/AccountRow';
import { TeamAvatar } from '../features/teams/TeamAvatar';
import { useDatabase } from '../state/DatabaseProvider';
import { IconBadge } from '../ui/Badge';
import { Divider } from '../ui/Card';
import { layout } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { GRID_FONT_SCALE, SPACING, useTheme } from '../ui/theme';
import type { Routes } from './routes';

/** Memoized, because the drawer's navigator renders again whenever a screen opens or closes. */
export const DrawerContent = memo(function DrawerContent({
  navigation,
}: Pick<DrawerContentComponentProps, 'navigation'>): ReactNode {
  const { t } = useTranslation(['teams', 'common']);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const database = useDatabase();
  const isOpen = useDrawerStatus() === 'open';
  const { data: teams = [] } = useQuery({
    queryKey: ['drawerTeams'],
    queryFn: () => listTeams(database),
  });

  function openScreen(params: NavigatorScreenParams<Routes>): void {
    navigation.navigate('Main', params);
    navigation.closeDrawer();
  }

  return (
    <View aria-hidden={!isOpen} style={layout.fill}>
      {isOpen && <StatusBar barStyle="light-content" />}
      <View
        style={[
          styles.header,
          { paddingTop: insets.top + SPACING.xl, backgroundColor: colors.scoreboard },
        ]}
      >
        <Text variant="digitsLarge" color="onScoreboard" maxFontSizeMultiplier={GRID_FONT_SCALE}>
          {t('common:appName')}
        </Text>
        <Text variant="caption" color="onScoreboardMuted">
          {t('drawer.subtitle')}
        </Text>
      </View>
      <ScrollView
        contentContainerStyle={[styles.rows, { paddingBottom: insets.bottom + SPACING.sm }]}
      >
        <ListRow
          title={t('drawer.home')}
          leading={<IconBadge icon={House} />}
          onPress={() => openScreen({ screen: 'Home', pop: true })}
        />
        <Divider />
        {teams.map((team, index) => (
          <ListRow
            key={team.id}
            title={team.name}
            subtitle={team.category}
            leading={<TeamAvatar name={team.name} index={index} size={36} />}
            onPress={() => openScreen({ screen: 'TeamDetail', params: { teamId: team.id } })}
          />
        ))}
        <ListRow
          title={t('newTeam')}
          leading={<IconBadge icon={Plus} tone="neutral" />}
          onPress={() => openScreen({ screen: 'TeamEdit', params: {} })}
        />
        <Divider />
        <ListRow
          title={t('drawer.sentReports')}
          leading={<IconBadge icon={Mail} tone="neutral" />}
          onPress={() => openScreen({ screen: 'SentReports' })}
        />
        <AccountRow onPress={() => openScreen({ screen: 'Account' })} />
        <ListRow
          title={t('drawer.settings')}
          leading={<IconBadge icon={Settings} tone="neutral" />}
          onPress={() => openScreen({ screen: 'Settings' })}
        />
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { padding: SPACING.lg + 2 },
  rows: { padding: SPACING.xs },
});
