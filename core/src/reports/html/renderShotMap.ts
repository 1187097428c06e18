import type { Translator } from '../../locales/translator';
import { MAX_MARKER_COUNT } from '../../statistics/shotMap';
import type { ShotMapSection } from '../report';
import { CAPTION_STYLE, escapeHtml, renderCard, renderNote, REPORT_COLORS } from './markup';
import { renderShotMapSvg, SIDE_COLORS } from './renderShotMapSvg';

export function renderShotMap({ shots }: ShotMapSection, { t }: Translator): string {
  const ownShotCount = shots.filter((shot) => shot.side === 'us').length;
  const opponentShotCount = shots.length - ownShotCount;
  const legendEntries = [
    opponentShotCount > 0 &&
      renderLegendEntry(
        t('shotMap.against', { shotCount: opponentShotCount }),
        SIDE_COLORS.opponent,
      ),
    renderLegendEntry(t('shotMap.goal'), REPORT_COLORS.gold, REPORT_COLORS.text),
    shots.some((shot) => shot.actionId === 'shot_missed') &&
      renderLegendEntry(t('shotMap.missed'), REPORT_COLORS.ice, SIDE_COLORS.us),
    ownShotCount > 0 &&
      renderLegendEntry(t('shotMap.for', { shotCount: ownShotCount }), SIDE_COLORS.us),
  ].filter(Boolean);
  const content = [
    renderShotMapSvg(shots, t('shotMap.summary', { count: shots.length })),
    `<div style="${CAPTION_STYLE}">${legendEntries.join('&emsp;&emsp;')}</div>`,
    shots.length > MAX_MARKER_COUNT ? renderNote(t('shotMap.latestMarkersNote')) : '',
  ].join('');
  return renderCard(
    t('shotMap.title'),
    `<div style="max-width:480px;margin:4px auto;text-align:center">${content}</div>`,
  );
}

function renderLegendEntry(label: string, fill: string, stroke = fill): string {
  return `<svg width="10" height="10"><circle cx="5" cy="5" r="4" fill="${fill}" stroke="${stroke}"/></svg> ${escapeHtml(label)}`;
}
