import { POSITIONS, type Player } from '@hockey/core/records/player';
import { UI_TRANSLATOR } from '../../i18n/i18n';

export function listPositionOptions(): { value: Player['position']; label: string }[] {
  return POSITIONS.map((value) => ({ value, label: UI_TRANSLATOR.t(`positions.${value}`) }));
}
