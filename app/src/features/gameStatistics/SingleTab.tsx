import { isMissingPlayer } from '@hockey/core/game/eventPlayers';
import type { GameDetail } from '@hockey/core/game/gameDetail';
import { isActionEnabled } from '@hockey/core/game/teamActions';
import type { BoxScore } from '@hockey/core/statistics/boxScore';
import { listGameNotes } from '@hockey/core/statistics/describeGame';
import type { ReactNode } from 'react';
import { useReportTranslator } from '../../state/SettingsProvider';
import { Notice } from '../../ui/Notice';
import { PlayerTables } from '../statistics/PlayerTables';

interface SingleTabProps {
  detail: GameDetail;
  boxScore: BoxScore;
  onShowIncomplete: () => void;
}

export function SingleTab({
  detail: { events, players, actions },
  boxScore,
  onShowIncomplete,
}: SingleTabProps): ReactNode {
  const translator = useReportTranslator();
  const incompleteCount = events.filter(
    (event) => isMissingPlayer(event) && isActionEnabled(actions, event.actionTypeId),
  ).length;
  return (
    <PlayerTables
      span="single_game"
      playerRows={boxScore.players}
      players={players}
      actions={actions}
      notes={listGameNotes(boxScore, actions, translator)}
      header={
        incompleteCount > 0 && (
          <Notice
            tone="warningTint"
            message={translator.t('game.missingPlayers', { count: incompleteCount })}
            onPress={onShowIncomplete}
          />
        )
      }
    />
  );
}
