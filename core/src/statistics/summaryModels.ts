export interface Figure {
  label: string;
  value: string;
}

export interface SummaryTableModel {
  title: string;
  headings: string[];
  /** Each row has one value for each heading. */
  rows: { id: string; label: string; values: (string | number)[] }[];
}

/** Values by game, oldest first. */
export interface GameChartModel {
  kind: 'goals' | 'points' | 'savePercentage';
  title: string;
  /** Says that earlier games are left out. Null when the chart has every game. */
  note: string | null;
  dates: string[];
  /** Each series has one value for each date. */
  series: { label: string; values: number[] }[];
}
