import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { useOptionalSyncClient, useSyncState } from '../../state/SyncProvider';
import { Button } from '../../ui/Button';
import type { MappedShot } from '../../ui/charts/buildShotMapOption';
import { ShotMap } from '../../ui/charts/ShotMap';
import { Header } from '../../ui/Header';
import { Column } from '../../ui/layout';
import { Screen, ScrollContent } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { InvitationCards } from '../account/sharing/InvitationCards';
import { SyncChip } from '../account/SyncChip';
import { SyncProgressCard } from '../account/SyncProgressCard';
import { RestoreBackupButton } from '../backup/RestoreBackupButton';
import { SampleTeamButton } from './SampleTeamButton';

/** Decoration: shots that fan out from the net. */
const ILLUSTRATION_SHOTS = Array.from({ length: 24 }, (_, index): MappedShot => {
  const distance = 0.04 + index ** 1.5 * 0.0019;
  const angle = Math.sin(index * 2.4) * 0.8;
  const isGoal = [1, 4, 10].includes(index);
  return {
    x: 0.93 - distance * Math.cos(angle),
    y: 0.5 + 2 * distance * Math.sin(angle),
    side: 'us',
    actionId: isGoal ? 'goal' : 'shot_on_goal',
    isGoal,
  };
});

/** Home while there is no team. */
export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation(['teams', 'account']);
  const hasServer = useOptionalSyncClient() !== null;
  const username = useSyncState((state) => state.account?.username);
  const hasInvitations = useSyncState((state) => state.invitations.length > 0);
  const hasLargeText = useHasLargeText();
  const navigation = useAppNavigation();
  return (
    <Screen
      header={
        <Header
          leading="menu"
          trailing={username ? <SyncChip /> : <RestoreBackupButton isLink />}
        />
      }
      footer={
        <>
          <Button label={t('welcome.create')} onPress={() => navigation.navigate('TeamEdit', {})} />
          <SampleTeamButton />
          {username ? <RestoreBackupButton isLink /> : null}
          {hasServer && !username && (
            <Button
              label={t('account:signInToTeam')}
              tone="link"
              onPress={() => navigation.navigate('SignIn')}
            />
          )}
        </>
      }
    >
      <ScrollContent>
        <SyncProgressCard />
        <InvitationCards />
        <Column gap="md" style={styles.content}>
          {!hasInvitations && !hasLargeText && (
            <ShotMap shots={ILLUSTRATION_SHOTS} label={t('welcome.illustration')} />
          )}
          <Text role="heading" variant="display" align="center" style={styles.title}>
            {t('welcome.title')}
          </Text>
          <Text color="textMuted" align="center">
            {username ? t('welcome.signedIn', { username }) : t('welcome.message')}
          </Text>
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
  title: { marginTop: SPACING.lg, fontSize: 27 },
});
