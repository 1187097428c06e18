import { formatClock } from '@hockey/core/game/clockText';
import { isMissingPlayer } from '@hockey/core/game/eventPlayers';
import type { GameDetail } from '@hockey/core/game/gameDetail';
import { SHOOTOUT_PERIOD } from '@hockey/core/game/gameTime';
import { formatScore } from '@hockey/core/game/score';
import type { Translator } from '@hockey/core/locales/translator';
import { describeEvent } from '@hockey/core/statistics/describeEvent';
import type { ScoreSheetEntry } from '@hockey/core/statistics/scoreSheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconBadge, Tag } from '../../ui/Badge';
import { layout, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { GRID_FONT_SCALE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { getActionAppearance } from './getActionAppearance';

interface EventRowProps {
  entry: ScoreSheetEntry;
  detail: Pick<GameDetail, 'players' | 'actions'>;
  translator: Translator;
  isScoreVisible: boolean;
  /** Shown under the time, in a list that mixes periods. */
  periodLabel?: string;
  onEdit: () => void;
}

export function EventRow({
  entry,
  detail,
  translator,
  isScoreVisible,
  periodLabel,
  onEdit,
}: EventRowProps): ReactNode {
  const { t } = useTranslation('events');
  const { event, strength } = entry;
  const description = describeEvent(entry, detail, translator);
  const time =
    event.period === SHOOTOUT_PERIOD
      ? translator.t('periods.shootoutAbbreviation')
      : formatClock(event.clockSeconds);
  const score = formatScore(entry);
  return (
    <Touchable
      role="button"
      aria-label={[time, description.title, ...description.tags, description.detail, score]
        .filter(Boolean)
        .join(', ')}
      accessibilityActions={[{ name: 'longpress', label: t('edit') }]}
      onAccessibilityAction={onEdit}
      onPress={onEdit}
      onLongPress={onEdit}
      style={styles.row}
    >
      <View style={styles.time}>
        <Text variant="caption" color="textMuted" isTabular maxFontSizeMultiplier={GRID_FONT_SCALE}>
          {time}
        </Text>
        {periodLabel ? (
          <Text variant="small" color="textMuted" maxFontSizeMultiplier={GRID_FONT_SCALE}>
            {periodLabel}
          </Text>
        ) : null}
      </View>
      <IconBadge {...getActionAppearance(event.actionTypeId)} size={34} />
      <View style={layout.fill}>
        <Row gap="xs">
          <Text
            variant="bodyStrong"
            numberOfLines={1}
            style={layout.shrink}
            maxFontSizeMultiplier={GRID_FONT_SCALE}
          >
            {description.title}
          </Text>
          {description.tags.map((tag) => (
            <Tag key={tag} label={tag} />
          ))}
        </Row>
        {description.detail ? (
          <Text
            variant="caption"
            color={isMissingPlayer(event) ? 'warning' : 'textMuted'}
            numberOfLines={1}
            maxFontSizeMultiplier={GRID_FONT_SCALE}
          >
            {description.detail}
          </Text>
        ) : null}
      </View>
      {isScoreVisible && (
        <Text
          variant={strength ? 'digits' : 'digitsSmall'}
          color={strength ? 'text' : 'textMuted'}
          maxFontSizeMultiplier={GRID_FONT_SCALE}
        >
          {score}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  time: { minWidth: 38 },
});
