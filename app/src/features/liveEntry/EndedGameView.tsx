import type { GameDetail } from '@hockey/core/game/gameDetail';
import { computeScore } from '@hockey/core/game/score';
import { describeGameStatus } from '@hockey/core/statistics/describeGame';
import { getGameKey } from '@hockey/core/records/game';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { UI_TRANSLATOR } from '../../i18n/i18n';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen, ScrollContent } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { GRID_FONT_SCALE, SPACING } from '../../ui/theme';
import { Scoreboard } from '../games/Scoreboard';

/** Replaces Live entry when another phone ends the game. */
export function EndedGameView({ detail }: { detail: GameDetail }): ReactNode {
  const { t } = useTranslation('liveEntry');
  const navigation = useAppNavigation();
  const header = (
    <Header isScoreboard subtitle={detail.tournament.name}>
      <View style={styles.scoreboard}>
        <Scoreboard detail={detail} translator={UI_TRANSLATOR}>
          <Text
            variant="label"
            color="onScoreboard"
            align="center"
            maxFontSizeMultiplier={GRID_FONT_SCALE}
          >
            {describeGameStatus({ status: 'finished', ...computeScore(detail) }, UI_TRANSLATOR)}
          </Text>
        </Scoreboard>
      </View>
    </Header>
  );
  return (
    <Screen header={header}>
      <ScrollContent>
        <EmptyState icon={Flag} title={t('finished.title')} message={t('finished.message')}>
          <Button
            label={t('finished.action')}
            onPress={() => navigation.replace('GameStatistics', getGameKey(detail.game))}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ scoreboard: { paddingBottom: SPACING.lg } });
