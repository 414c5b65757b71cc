import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { delimiter, join } from 'node:path';
import { run } from './programs';

function isInstalled(program: string): boolean {
  return (process.env.PATH ?? '').split(delimiter).some((folder) => existsSync(join(folder, program)));
}

/** Runs the program on PATH, or else conda-forge's, which brings its own Java, from the user's cache. */
export function runOrFetch(program: 'ktlint' | 'groovy', given: string[]): void {
  if (isInstalled(program)) return void run(program, given);

  const prefix = join(process.env.XDG_CACHE_HOME || join(homedir(), '.cache'), 'saved-places', program);
  const fetched = join(prefix, 'bin', program);
  if (!existsSync(fetched)) {
    if (!isInstalled('micromamba')) {
      throw new Error(`Nothing was checked. Put ${program} on PATH, or micromamba, which can then fetch it.`);
    }
    console.error(`Getting ${program} from conda-forge into ${prefix} ...`);
    run('micromamba', ['create', '--yes', '--quiet', '--prefix', prefix, '--channel', 'conda-forge', program]);
  }
  const PATH = join(prefix, 'bin') + delimiter + process.env.PATH;
  run(fetched, given, { env: { ...process.env, CONDA_PREFIX: prefix, PATH } });
}
