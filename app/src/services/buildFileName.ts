/** At 4 bytes for each code point, this stays below the file systems' limit of 255 bytes. */
const MAX_BASE_NAME_LENGTH = 60;

/** Returns "Ice-Wolves-2027-01-09.json". `title` may be any text that a user typed. */
export function buildFileName(title: string, extension: string): string {
  // U+2000 to U+206F holds punctuation, and the controls that reverse how a name is displayed.
  const baseName = title
    .split(/[^\w\u00c0-\u1fff\u2070-\uffff]+/)
    .filter(Boolean)
    .join('-');
  return `${[...baseName].slice(0, MAX_BASE_NAME_LENGTH).join('').replace(/-$/, '')}.${extension}`;
}
