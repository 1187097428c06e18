import { BUILT_IN_ACTION_IDS, isStandardAction } from '../game/builtInActions';
import { SHOOTOUT_PERIOD } from '../game/gameTime';
import type { TeamAction } from '../game/teamActions';
import type { GameFormat } from '../records/game';
import type { Translator } from './translator';

const ORDINAL_KEYS = ['first', 'second', 'third', 'fourth', 'fifth'] as const;

/** Joins the labels that are not empty: "Women · 2026/27". */
export function joinLabels(labels: (string | null | undefined | false)[]): string {
  return labels.filter(Boolean).join(' · ');
}

export function getActionName(actionId: string, actions: TeamAction[], { t }: Translator): string {
  if (isStandardAction(actionId)) return t(`actions.${actionId}`);
  return actions.find((action) => action.id === actionId)?.label ?? '';
}

export function getActionPluralName(action: TeamAction, { t }: Translator): string {
  const builtInId = BUILT_IN_ACTION_IDS.find((id) => id === action.id);
  return builtInId ? t(`actionTotals.${builtInId}`) : action.label;
}

/** Returns "2nd", "OT", "OT2" or "SO". */
export function getPeriodAbbreviation(
  format: GameFormat,
  period: number,
  { t }: Translator,
): string {
  if (period === SHOOTOUT_PERIOD) return t('periods.shootoutAbbreviation');
  const overtimeNumber = period - format.periods;
  const ordinalKey = ORDINAL_KEYS[period - 1];
  if (overtimeNumber <= 0 && ordinalKey) return t(`periods.ordinals.${ordinalKey}`);
  return `${t('periods.overtimeAbbreviation')}${overtimeNumber > 1 ? overtimeNumber : ''}`;
}

/** Returns "2nd period", "Overtime", "Overtime 2" or "Shootout". */
export function getPeriodName(format: GameFormat, period: number, translator: Translator): string {
  const { t } = translator;
  if (period === SHOOTOUT_PERIOD) return t('periods.shootout');
  const overtimeNumber = period - format.periods;
  if (overtimeNumber === 1) return t('periods.overtime');
  if (overtimeNumber > 1) return t('periods.numberedOvertime', { number: overtimeNumber });
  const ordinal = getPeriodAbbreviation(format, period, translator);
  // In several languages the usual word for a period means "third".
  return t(format.periods === 3 ? 'periods.periodOfThree' : 'periods.period', { ordinal });
}
