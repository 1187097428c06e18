/** Prints one line and exits. Node gives a refused connection a code and an empty message. */
export function exitWithError(summary: string, error: NodeJS.ErrnoException): never {
  console.error(`${summary}: ${error.message || error.code}`);
  process.exit(1);
}
