import type { ScopeGames } from '@hockey/core/statistics/scope';
import { listTeamFigures } from '@hockey/core/statistics/teamSummary';
import type { ReactNode } from 'react';
import { useReportTranslator } from '../../state/SettingsProvider';
import { FigureStrip } from '../../ui/FigureStrip';

export function TeamFigures({ scope }: { scope: ScopeGames }): ReactNode {
  return <FigureStrip figures={listTeamFigures(scope, useReportTranslator())} />;
}
