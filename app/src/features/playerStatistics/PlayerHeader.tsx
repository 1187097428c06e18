import { joinLabels } from '@hockey/core/locales/gameLabels';
import { getFullName } from '@hockey/core/records/player';
import { buildPlayerReport } from '@hockey/core/reports/buildPlayerReport';
import { NO_VALUE } from '@hockey/core/statistics/formatStatistic';
import type { PlayerDetail, PlayerSummary } from '@hockey/core/statistics/playerSummary';
import { describeScope } from '@hockey/core/statistics/scope';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { useReportTranslator } from '../../state/SettingsProvider';
import { useIsTeamReadOnly } from '../../state/useIsTeamReadOnly';
import { FigureStrip } from '../../ui/FigureStrip';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { layout, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { GRID_FONT_SCALE, RADII, SPACING, TEAM_COLORS } from '../../ui/theme';
import { ReportButtons } from '../reports/ReportButtons';

export function PlayerHeader({
  detail,
  summary,
}: {
  detail: PlayerDetail;
  summary: PlayerSummary;
}): ReactNode {
  const { player, scope } = detail;
  const { t } = useTranslation('seasonStatistics');
  const translator = useReportTranslator();
  const navigation = useAppNavigation();
  const isReadOnly = useIsTeamReadOnly(player.teamId);
  return (
    <Header
      isScoreboard
      subtitle={describeScope(scope, translator)}
      trailing={
        <View style={layout.row}>
          {summary.gameLog.length > 0 && (
            <ReportButtons buildReport={() => buildPlayerReport(detail, summary, translator)} />
          )}
          {!player.deleted && !isReadOnly && (
            <IconButton
              label={t('editPlayer')}
              icon={Pencil}
              color="onScoreboard"
              onPress={() =>
                navigation.navigate('PlayerEdit', { teamId: player.teamId, playerId: player.id })
              }
            />
          )}
        </View>
      }
    >
      <Row gap="md" style={styles.identity}>
        <View style={[layout.center, styles.number]}>
          <Text variant="digitsLarge" color="onScoreboard" maxFontSizeMultiplier={1}>
            {player.number ?? NO_VALUE}
          </Text>
        </View>
        <View style={layout.fill}>
          <Text
            role="heading"
            variant="title"
            color="onScoreboard"
            numberOfLines={2}
            maxFontSizeMultiplier={GRID_FONT_SCALE}
          >
            {getFullName(player)}
          </Text>
          <Text color="onScoreboardMuted" numberOfLines={1} maxFontSizeMultiplier={GRID_FONT_SCALE}>
            {joinLabels([translator.t(`positions.${player.position}`), scope.team.name])}
          </Text>
        </View>
      </Row>
      <FigureStrip figures={summary.headline} />
    </Header>
  );
}

const styles = StyleSheet.create({
  identity: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  number: { width: 56, height: 56, borderRadius: RADII.button, backgroundColor: TEAM_COLORS[0] },
});
