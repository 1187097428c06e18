import type { Game } from '@hockey/core/records/game';
import dayjs from 'dayjs';

export function formatGameStart(game: Game): string {
  return dayjs(game.startsAt).format('ddd D MMM, HH:mm');
}
