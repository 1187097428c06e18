import { getScoringSide } from '@hockey/core/game/builtInActions';
import type { GameDetail } from '@hockey/core/game/gameDetail';
import { isOvertime } from '@hockey/core/game/gameTime';
import { memo, type ReactNode } from 'react';
import { Sheet } from '../../ui/Sheet';
import { ReassignPage } from '../events/ReassignPage';
import { getEntryId, useSetStep, useStep, type EntryStep } from './entryStore';
import { ClockPage } from './pages/ClockPage';
import { EndGamePage } from './pages/EndGamePage';
import { EntryPage } from './pages/EntryPage';
import { GoaliePage } from './pages/GoaliePage';
import { LatePlayerPage, NewPlayerPage } from './pages/LatePlayerPage';
import { MenuPage } from './pages/MenuPage';
import { EndPeriodPage, OvertimePage } from './pages/NextPeriodPages';

export const EntrySheet = memo(function EntrySheet({ detail }: { detail: GameDetail }): ReactNode {
  const step = useStep();
  const setStep = useSetStep();
  const entryId = getEntryId(step);
  const event = detail.events.find(({ id }) => id === entryId);
  if (!step || (step.name === 'oneTapEntry' && !event)) return null;

  function closeSheet(): void {
    const isOvertimeGoal =
      event && getScoringSide(event.actionTypeId) && isOvertime(detail.game, event.period);
    setStep(isOvertimeGoal ? { name: 'endGame', time: event } : null);
  }

  return (
    <Sheet onClose={closeSheet}>
      <StepPage detail={detail} step={step} />
    </Sheet>
  );
});

function StepPage({ detail, step }: { detail: GameDetail; step: EntryStep }): ReactNode {
  switch (step.name) {
    case 'entry':
    case 'oneTapEntry':
      return <EntryPage detail={detail} entry={step.entry} />;
    case 'goalie':
      return <GoaliePage detail={detail} time={step.time} />;
    case 'reassign':
      return <ReassignPage detail={detail} shots={step.shots} />;
    case 'clock':
      return <ClockPage detail={detail} time={step.time} />;
    case 'menu':
      return <MenuPage detail={detail} />;
    case 'latePlayer':
      return <LatePlayerPage detail={detail} />;
    case 'newPlayer':
      return <NewPlayerPage detail={detail} />;
    case 'endPeriod':
      return <EndPeriodPage detail={detail} />;
    case 'overtime':
      return <OvertimePage detail={detail} />;
    case 'endGame':
      return <EndGamePage detail={detail} time={step.time} />;
  }
}
