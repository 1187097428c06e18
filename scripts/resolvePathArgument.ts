import path from 'node:path';

/** npm runs scripts in the package root and keeps the caller's directory in INIT_CWD. */
export function resolvePathArgument(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}
