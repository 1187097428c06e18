import type { GameDetail } from '@hockey/core/game/gameDetail';
import { createContext, use, type ReactNode } from 'react';
import { UI_TRANSLATOR } from '../../i18n/i18n';
import { Scoreboard } from '../games/Scoreboard';

/** The game as last committed. The rest of Live entry renders a deferred copy of it. */
export const LatestDetailContext = createContext<GameDetail | null>(null);

export function LatestScoreboard({ children }: { children: ReactNode }): ReactNode {
  const detail = use(LatestDetailContext);
  if (!detail) throw new Error('LatestScoreboard was rendered outside LatestDetailContext');
  return (
    <Scoreboard detail={detail} translator={UI_TRANSLATOR}>
      {children}
    </Scoreboard>
  );
}
