import type { Side } from '../game/side';
import type { SentReport } from '../records/sentReport';
import type { Highlight } from '../statistics/computeHighlights';
import type { ShotMarker } from '../statistics/shotMap';
import type { Figure } from '../statistics/summaryModels';

export interface ReportColumn {
  heading: string;
  /**
   * `key` identifies a row by a jersey number, time or date. `text` may hold what a user typed.
   * `value` holds a formatted statistic. Value columns come last.
   */
  kind: 'key' | 'text' | 'value';
}

export interface ReportCell {
  text: string;
  /** Replaces `text` in the narrow layout. */
  shortText?: string;
  highlight?: Highlight | null;
}

export interface ReportRow {
  /** One cell for each column. */
  cells: ReportCell[];
  /** Emphasizes a goal in that side's colour. */
  scoringSide?: Side | null;
}

export interface TableSection {
  kind: 'table';
  title: string;
  columns: ReportColumn[];
  rows: ReportRow[];
}

export interface Callout {
  badge: string;
  tone: 'primary' | 'positive' | 'negative' | 'neutral';
  title: string;
  detail: string;
  comparison?: string | null;
}

export interface CalloutSection {
  kind: 'callouts';
  title: string;
  callouts: Callout[];
}

export interface FigureSection {
  kind: 'figures';
  title: string;
  figures: (Figure & { detail?: string })[];
}

export interface ShotMapSection {
  kind: 'shotMap';
  shots: ShotMarker[];
}

interface NoteSection {
  kind: 'notes';
  notes: string[];
}

export type ReportSection =
  TableSection | CalloutSection | FigureSection | ShotMapSection | NoteSection;

export interface ScoreHeader extends Record<Side, { name: string; score: number; shots: string }> {
  kind: 'score';
  status: string;
  periodScores: string;
}

export interface FigureHeader {
  kind: 'figures';
  name: string;
  figures: Figure[];
}

export interface LegendEntry {
  heading: string;
  description: string;
}

/** The translated content of a report, from which every output format is rendered. */
export interface Report extends Pick<SentReport, 'teamId' | 'scope' | 'scopeId' | 'subject'> {
  title: string;
  /** The tournament and date of a game, or the season of other statistics. */
  subtitle: string;
  header: ScoreHeader | FigureHeader;
  sections: ReportSection[];
  legend: LegendEntry[];
}
