/** What people and spreadsheets write for "no value". */
const PLACEHOLDER_PATTERN = /^([-–—?#.]*|#?n\/a|na|nan|null|none|tb[ad]|\\n)$/i;
const NUMBER_PATTERN = /^(?:[#№']|n[or°º]\.?)? ?(\d+)(?:[.,]0*)?$/i;

export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER_PATTERN.test(text);
}

/** Reads "9", "#9", "09" or "9.0". Returns null for a placeholder and NaN for any other text. */
export function parseNumber(text: string): number | null {
  return isPlaceholder(text) ? null : Number(NUMBER_PATTERN.exec(text.normalize('NFKC'))?.[1]);
}
