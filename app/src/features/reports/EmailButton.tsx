import type { Report } from '@hockey/core/reports/report';
import { createReportSnapshot } from '@hockey/core/reports/reportSnapshot';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useReportTranslator } from '../../state/SettingsProvider';
import { layout, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { GRID_FONT_SCALE, MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useExclusiveTask } from '../../ui/useExclusiveTask';
import { useReportDelivery } from './useReportDelivery';

/** For a scoreboard-coloured header. `buildReport` runs only on a press. */
export function EmailButton({ buildReport }: { buildReport: () => Report }): ReactNode {
  const { t } = useTranslation('reports');
  const { colors } = useTheme();
  const translator = useReportTranslator();
  const { sendReport } = useReportDelivery();
  const { pendingTask, runTask } = useExclusiveTask<'mail'>();
  return (
    <Touchable
      role="button"
      aria-label={t('email')}
      aria-busy={pendingTask !== null}
      onPress={() =>
        runTask('mail', () => sendReport(createReportSnapshot(buildReport(), translator), 'mail'))
      }
      style={styles.button}
    >
      <Row gap="xs" style={[styles.pill, { backgroundColor: colors.scoreboardRaised }]}>
        <View style={[styles.icon, layout.center]}>
          {pendingTask ? (
            <ActivityIndicator aria-hidden size="small" color={colors.onScoreboard} />
          ) : (
            <Mail size={16} color={colors.onScoreboard} />
          )}
        </View>
        <Text variant="captionStrong" color="onScoreboard" maxFontSizeMultiplier={GRID_FONT_SCALE}>
          {t('email')}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: { minHeight: 34, paddingLeft: 10, paddingRight: SPACING.md, borderRadius: RADII.pill },
  icon: { width: 20, height: 20 },
});
