import { isGoalieAction } from '@hockey/core/game/builtInActions';
import { listDressedPlayers, type GameDetail } from '@hockey/core/game/gameDetail';
import type { GameTime } from '@hockey/core/game/gameTime';
import { getNetState } from '@hockey/core/game/goalies';
import type { EventDetails } from '@hockey/core/records/gameEvent';
import type { Player } from '@hockey/core/records/player';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconBadge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { SheetPage } from '../../ui/Sheet';
import { getActionAppearance } from './getActionAppearance';
import { PlayerGrid } from './PlayerGrid';

export type PlayerChoice = Pick<EventDetails, 'playerId' | 'isBenchPenalty'> & {
  isEmptyNet?: boolean;
};

interface PlayerPickerPageProps {
  title: string;
  subtitle: string;
  detail: GameDetail;
  actionId: string;
  time: GameTime;
  onChoose: (choice: PlayerChoice) => void;
}

/** Picks an event's player, or the alternative that its action allows: bench, empty net or nobody. */
export function PlayerPickerPage({
  title,
  subtitle,
  detail,
  actionId,
  time,
  onChoose,
}: PlayerPickerPageProps): ReactNode {
  const { t } = useTranslation(['events', 'liveEntry']);
  const isGoalieChoice = isGoalieAction(actionId) || actionId === 'goalie_change';
  const goalieId = isGoalieChoice ? getNetState(detail, time).goalieId : null;
  const players = listDressedPlayers(detail);

  function choosePlayer(playerId: string | null): void {
    // On our own goal, isEmptyNet describes the opponent's net and does not depend on the scorer.
    onChoose({ playerId, isBenchPenalty: false, ...(isGoalieChoice && { isEmptyNet: false }) });
  }

  const buttonProps = { tone: 'neutral', style: styles.button } as const;
  return (
    <SheetPage
      title={title}
      subtitle={subtitle}
      leading={<IconBadge {...getActionAppearance(actionId)} size={42} />}
      footer={
        <Row>
          {actionId === 'penalty' && (
            <Button
              {...buttonProps}
              label={t('bench')}
              onPress={() => onChoose({ playerId: null, isBenchPenalty: true })}
            />
          )}
          {actionId === 'goal_against' && (
            <Button
              {...buttonProps}
              label={t('emptyNet')}
              onPress={() => onChoose({ playerId: null, isBenchPenalty: false, isEmptyNet: true })}
            />
          )}
          <Button
            {...buttonProps}
            label={t(actionId === 'goalie_change' ? 'emptyNet' : 'unknownPlayer')}
            onPress={() => choosePlayer(null)}
          />
        </Row>
      }
    >
      <PlayerGrid
        players={isGoalieChoice ? listGoalieChoices(players, goalieId, actionId) : players}
        getMarker={(id) => (id === goalieId ? t('liveEntry:goalie.inNet') : undefined)}
        onPress={(player) => choosePlayer(player.id)}
      />
    </SheetPage>
  );
}

/** The goalie in net comes first. Skaters are offered for a change, or when no goalie is dressed. */
function listGoalieChoices(
  players: Player[],
  goalieInNetId: string | null,
  actionId: string,
): Player[] {
  const getPriority = ({ id, position }: Player): number =>
    id === goalieInNetId ? 2 : Number(position === 'G');
  const sortedPlayers = [...players].sort(
    (first, second) => getPriority(second) - getPriority(first),
  );
  const goalies = sortedPlayers.filter((player) => getPriority(player) > 0);
  return actionId === 'goalie_change' || goalies.length === 0 ? sortedPlayers : goalies;
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
