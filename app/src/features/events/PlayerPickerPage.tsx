import { isGoalieAction } from '@hockey/core/game/builtInActions';
import { listDressedPlayers, type GameDetail } from '@hockey/core/game/gameDetail';
import type { GameTime } from '@hockey/core/game/gameTime';
import { getNetState } from '@hockey/core/game/goalies';
import type { EventDetails } from '@hockey/core/records/gameEvent';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconBadge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { layout, Row } from '../../ui/layout';
import { SheetPage } from '../../ui/Sheet';
import { getActionAppearance } from './getActionAppearance';
import { GoalieChoices } from './GoalieChoices';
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
  /** Shown above the players. */
  children?: ReactNode;
}

/** Picks an event's player, or the alternative that its action allows: bench, empty net or nobody. */
export function PlayerPickerPage({
  title,
  subtitle,
  detail,
  actionId,
  time,
  onChoose,
  children,
}: PlayerPickerPageProps): ReactNode {
  const { t } = useTranslation('events');
  const isGoalieChoice = isGoalieAction(actionId) || actionId === 'goalie_change';
  const netState = isGoalieChoice ? getNetState(detail, time) : null;
  const isEmptyNetFirst = actionId === 'goal_against' && netState?.isEmptyNet === true;
  const players = listDressedPlayers(detail);

  function choosePlayer(playerId: string | null): void {
    // On our own goal, isEmptyNet describes the opponent's net and does not depend on the scorer.
    onChoose({ playerId, isBenchPenalty: false, ...(isGoalieChoice && { isEmptyNet: false }) });
  }

  function chooseEmptyNetGoal(): void {
    onChoose({ playerId: null, isBenchPenalty: false, isEmptyNet: true });
  }

  const buttonProps = { tone: 'neutral', style: styles.button } as const;
  return (
    <SheetPage
      title={title}
      subtitle={subtitle}
      leading={<IconBadge {...getActionAppearance(actionId)} size={42} />}
      footer={
        <Row style={layout.wrap}>
          {actionId === 'penalty' && (
            <Button
              {...buttonProps}
              label={t('bench')}
              onPress={() => onChoose({ playerId: null, isBenchPenalty: true })}
            />
          )}
          {actionId === 'goal_against' && !isEmptyNetFirst && (
            <Button {...buttonProps} label={t('emptyNet')} onPress={chooseEmptyNetGoal} />
          )}
          <Button
            {...buttonProps}
            label={t(actionId === 'goalie_change' ? 'emptyNet' : 'unknownPlayer')}
            onPress={() => choosePlayer(null)}
          />
        </Row>
      }
    >
      {children}
      {isEmptyNetFirst && (
        <Button label={t('emptyNet')} tone="opponent" onPress={chooseEmptyNetGoal} />
      )}
      {isGoalieChoice ? (
        <GoalieChoices
          players={players}
          goalieInNetId={netState?.goalieId ?? null}
          shouldIncludeSkaters={actionId === 'goalie_change'}
          onPress={(player) => choosePlayer(player.id)}
        />
      ) : (
        <PlayerGrid players={players} onPress={(player) => choosePlayer(player.id)} />
      )}
    </SheetPage>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
