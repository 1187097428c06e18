import type { ScopeGames } from '@hockey/core/statistics/scope';
import { listTeamFigures } from '@hockey/core/statistics/teamSummary';
import { useMemo, type ReactNode } from 'react';
import { useReportTranslator } from '../../state/SettingsProvider';
import { FigureStrip } from '../../ui/FigureStrip';

export function TeamFigures({ scope }: { scope: ScopeGames }): ReactNode {
  const translator = useReportTranslator();
  const figures = useMemo(() => listTeamFigures(scope, translator), [scope, translator]);
  return <FigureStrip figures={figures} />;
}
