import { spawnSync, type SpawnSyncOptions } from 'node:child_process';

export const REACT_NATIVE = 'node_modules/react-native/cli.js';

/** Runs a program to its end and returns what it printed, unless `stdio` sends that elsewhere. Failure throws. */
export function run(program: string, given: string[], options: SpawnSyncOptions = {}): string {
  const { status, stdout, stderr, error } = spawnSync(program, given, { maxBuffer: Infinity, ...options });
  if (status !== 0) {
    throw new Error(`${[program, ...given].join(' ')} failed.\n${error?.message ?? ''}${stdout ?? ''}${stderr ?? ''}`);
  }
  return String(stdout ?? '');
}

export const runNode = (given: string[], options?: SpawnSyncOptions): string => run(process.execPath, given, options);
