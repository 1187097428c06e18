import type { Game } from '@hockey/core/records/game';
import { i18n } from '../../i18n/i18n';

/** Returns "vs River Hawks" at home and "at River Hawks" away. */
export function getOpponentLabel({ home, opponent }: Game): string {
  return i18n.t(home ? 'homeOpponent' : 'awayOpponent', { ns: 'games', opponent });
}
