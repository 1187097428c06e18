import { isMissingPlayer } from '@hockey/core/game/eventPlayers';
import type { GameDetail } from '@hockey/core/game/gameDetail';
import { isActionEnabled } from '@hockey/core/game/teamActions';
import type { BoxScore } from '@hockey/core/statistics/boxScore';
import { PLAYER_GROUPS, type PlayerGroup } from '@hockey/core/statistics/columnDefinitions';
import { listGameNotes } from '@hockey/core/statistics/describeGame';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { useReportTranslator } from '../../state/SettingsProvider';
import { Notice } from '../../ui/Notice';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { ReassignNotice } from '../events/ReassignNotice';
import { PlayerTable } from '../statistics/PlayerTable';

interface SingleTabProps {
  detail: GameDetail;
  boxScore: BoxScore;
  onShowIncomplete: () => void;
}

export function SingleTab({ detail, boxScore, onShowIncomplete }: SingleTabProps): ReactNode {
  const { events, players, actions, tournament } = detail;
  const translator = useReportTranslator();
  const { t } = translator;
  const navigation = useAppNavigation();
  const [group, setGroup] = useState<PlayerGroup>('skaters');
  const incompleteCount = events.filter(
    (event) => isMissingPlayer(event) && isActionEnabled(actions, event.actionTypeId),
  ).length;
  return (
    <PlayerTable
      group={group}
      span="single_game"
      playerRows={boxScore.players}
      players={players}
      actions={actions}
      notes={listGameNotes(boxScore, actions, translator).map((note) => (
        <Notice key={note} message={note} />
      ))}
      onPlayerPress={(playerId) =>
        navigation.navigate('Player', {
          teamId: tournament.teamId,
          playerId,
          group,
          filter: { seasonId: tournament.seasonId },
        })
      }
      header={
        <>
          {incompleteCount > 0 && (
            <Notice
              tone="warningTint"
              message={t('game.missingPlayers', { count: incompleteCount })}
              onPress={onShowIncomplete}
            />
          )}
          <ReassignNotice detail={detail} />
          <SegmentedControl
            label={t('table.player')}
            options={PLAYER_GROUPS.map((value) => ({ value, label: t(`table.${value}`) }))}
            value={group}
            onChange={setGroup}
          />
        </>
      }
    />
  );
}
