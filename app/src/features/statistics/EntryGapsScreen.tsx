import { getPeriodAbbreviation } from '@hockey/core/locales/gameLabels';
import { getGameKey } from '@hockey/core/records/game';
import { describeOpponent } from '@hockey/core/statistics/describeGame';
import { isEventGap, listGapEntries } from '@hockey/core/statistics/entryNotes';
import { describeScope } from '@hockey/core/statistics/scope';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findEntryGapGames } from '../../data/entryGaps';
import type { ScreenProps } from '../../navigation/routes';
import { useReportTranslator } from '../../state/SettingsProvider';
import { useIsTeamReadOnly } from '../../state/useIsTeamReadOnly';
import { useStatisticsQuery } from '../../state/useScreenQuery';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { GroupedList } from '../../ui/GroupedList';
import { Header } from '../../ui/Header';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { EventRow } from '../events/EventRow';
import { GameRow } from '../games/GameRow';
import { useEventEditor } from '../gameStatistics/useEventEditor';

const GAMES_PER_PAGE = 15;

/** The events or games behind a note about incomplete entry. */
export function EntryGapsScreen({ route, navigation }: ScreenProps<'EntryGaps'>): ReactNode {
  const { gap } = route.params;
  const { t } = useTranslation(['seasonStatistics', 'common']);
  const translator = useReportTranslator();
  const isReadOnly = useIsTeamReadOnly(route.params.teamId);
  const { editEvent, confirmationSheet } = useEventEditor({ isFinished: true, isReadOnly });
  const [detailCount, setDetailCount] = useState(GAMES_PER_PAGE);
  const query = useStatisticsQuery([route.params, detailCount], (database, options) =>
    findEntryGapGames(database, { ...route.params, detailCount }, options),
  );
  if (!query.data) return <QueryFallbackScreen query={query} />;
  const { scope, games, details } = query.data;
  const header = (
    <Header title={t(`gaps.titles.${gap}`)} subtitle={describeScope(scope, translator)} />
  );
  const emptyState = (
    <EmptyState
      icon={CircleCheck}
      tone="positiveTint"
      title={t('gaps.emptyTitle')}
      message={t('gaps.emptyMessage')}
    >
      <Button label={t('common:goBack')} onPress={() => navigation.goBack()} />
    </EmptyState>
  );

  if (!isEventGap(gap)) {
    return (
      <Screen header={header}>
        <GroupedList
          sections={[{ key: 'games', data: games }]}
          getKey={({ game }) => game.id}
          empty={emptyState}
          renderItem={({ game, boxScore: { status, ending, scoreFor, scoreAgainst } }) => (
            <GameRow game={{ ...game, status, ending, scoreFor, scoreAgainst }} />
          )}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <GroupedList
        sections={details.map((detail) => ({
          key: detail.game.id,
          title: describeOpponent(detail.game, translator),
          detail: translator.formatDate(detail.game.startsAt, 'full'),
          data: listGapEntries(gap, detail).map((entry) => ({ entry, detail })),
        }))}
        getKey={({ entry }) => entry.event.id}
        renderItem={({ entry, detail }) => (
          <EventRow
            entry={entry}
            detail={detail}
            translator={translator}
            isScoreVisible
            periodLabel={getPeriodAbbreviation(detail.game, entry.event.period, translator)}
            onEdit={() => editEvent({ ...getGameKey(detail.game), eventId: entry.event.id })}
          />
        )}
        empty={emptyState}
        footer={
          details.length < games.length ? (
            <Button
              label={t('gaps.showMore')}
              tone="primaryTint"
              onPress={() => setDetailCount(detailCount + GAMES_PER_PAGE)}
            />
          ) : undefined
        }
      />
      {confirmationSheet}
    </Screen>
  );
}
