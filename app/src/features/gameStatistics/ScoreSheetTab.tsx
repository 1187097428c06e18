import { getPenalizedSide, getScoringSide } from '@hockey/core/game/builtInActions';
import { isMissingPlayer } from '@hockey/core/game/eventPlayers';
import type { GameDetail } from '@hockey/core/game/gameDetail';
import { formatScore } from '@hockey/core/game/score';
import { getPeriodName } from '@hockey/core/locales/gameLabels';
import { getGameKey } from '@hockey/core/records/game';
import type { GameEvent } from '@hockey/core/records/gameEvent';
import type { GameAnalysis } from '@hockey/core/statistics/analyzeGame';
import { computeScoreSheet, groupByPeriod } from '@hockey/core/statistics/scoreSheet';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScoreSheetFilter } from '../../navigation/routes';
import { useReportTranslator } from '../../state/SettingsProvider';
import { Chip } from '../../ui/Chip';
import { ChipGroup } from '../../ui/ChipGroup';
import { EmptyState } from '../../ui/EmptyState';
import { GroupedList } from '../../ui/GroupedList';
import { Column, layout, Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { EventRow } from '../events/EventRow';
import { useEventEditor } from './useEventEditor';

const FILTERS: Record<ScoreSheetFilter, (event: GameEvent) => boolean> = {
  all: () => true,
  goals: (event) => getScoringSide(event.actionTypeId) !== null,
  penalties: (event) => getPenalizedSide(event.actionTypeId) !== null,
  incomplete: isMissingPlayer,
};

interface ScoreSheetTabProps {
  detail: GameDetail;
  analysis: GameAnalysis;
  isReadOnly: boolean;
  filter: ScoreSheetFilter;
  onFilterChange: (filter: ScoreSheetFilter) => void;
}

export function ScoreSheetTab({
  detail,
  analysis,
  isReadOnly,
  filter,
  onFilterChange,
}: ScoreSheetTabProps): ReactNode {
  const { t } = useTranslation('events');
  const translator = useReportTranslator();
  const { editEvent, confirmationSheet } = useEventEditor({
    isFinished: detail.result !== null,
    isReadOnly,
  });
  const gameKey = getGameKey(detail.game);

  const entries = computeScoreSheet(analysis, detail.actions);
  const sections = groupByPeriod(entries).map((group) => ({
    key: String(group.period),
    title: getPeriodName(detail.game, group.period, translator),
    detail: formatScore(group),
    data: group.entries.filter(({ event }) => FILTERS[filter](event)),
  }));
  const filters: ScoreSheetFilter[] =
    filter === 'incomplete' ? ['all', 'incomplete'] : ['all', 'goals', 'penalties'];
  const incompleteCount = entries.filter(({ event }) => isMissingPlayer(event)).length;

  return (
    <>
      <GroupedList
        sections={sections}
        getKey={({ event }) => event.id}
        renderItem={(entry) => (
          <EventRow
            entry={entry}
            detail={detail}
            translator={translator}
            isScoreVisible
            onEdit={() => editEvent({ ...gameKey, eventId: entry.event.id })}
          />
        )}
        header={
          <Column gap="md">
            <Row style={[layout.spaceBetween, layout.wrap]}>
              <ChipGroup
                label={t('action')}
                options={filters.map((value) => ({
                  value,
                  label: translator.t(`scoreSheet.filters.${value}`),
                }))}
                value={filter}
                onChange={onFilterChange}
              />
              {!isReadOnly && (
                <Chip
                  label={t('add')}
                  icon={Plus}
                  tone="primaryTint"
                  onPress={() => editEvent(gameKey)}
                />
              )}
            </Row>
            {incompleteCount > 0 && filter !== 'incomplete' && (
              <Notice
                tone="warningTint"
                message={translator.t('game.missingPlayers', { count: incompleteCount })}
                onPress={() => onFilterChange('incomplete')}
              />
            )}
          </Column>
        }
        empty={
          <EmptyState
            icon={ClipboardList}
            tone="neutral"
            title={translator.t('scoreSheet.empty')}
          />
        }
      />
      {confirmationSheet}
    </>
  );
}
