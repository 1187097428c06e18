export type Highlight = 'best' | 'worst';

/** Returns one highlight for each cell of a column. Cells that display the same text are tied. */
export function computeHighlights(
  cells: { value: number | null; text: string }[],
  { isInverse }: { isInverse: boolean },
): (Highlight | null)[] {
  const values = cells.flatMap((cell) => cell.value ?? []);
  if (values.every((value) => value === 0)) return cells.map(() => null);
  const findText = (value: number): string | undefined =>
    cells.find((cell) => cell.value === value)?.text;
  const highestText = findText(Math.max(...values));
  const lowestText = findText(Math.min(...values));
  const [bestText, worstText] = isInverse ? [lowestText, highestText] : [highestText, lowestText];
  return cells.map(({ text }) => {
    if (text === bestText) return 'best';
    return text === worstText ? 'worst' : null;
  });
}
