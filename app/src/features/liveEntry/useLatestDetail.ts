import type { GameDetail } from '@hockey/core/game/gameDetail';
import { createContext, use } from 'react';

export const LatestDetailContext = createContext<GameDetail | null>(null);

/** Returns the game as last committed. The `detail` props in Live entry are a deferred copy of it. */
export function useLatestDetail(): GameDetail {
  const detail = use(LatestDetailContext);
  if (!detail) throw new Error('useLatestDetail was called outside LatestDetailContext');
  return detail;
}
