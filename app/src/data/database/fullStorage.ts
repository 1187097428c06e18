/** This is SQLite's own text for SQLITE_FULL, which every driver passes on. */
export function isStorageFullError(error: unknown): boolean {
  return String(error).includes('database or disk is full');
}
