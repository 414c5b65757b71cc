import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { delimiter, join } from 'node:path';
import { run } from './programs';

const KOTLIN = ['--relative', 'android/app/src/**/*.kt'];

function isInstalled(program: string): boolean {
  return (process.env.PATH ?? '').split(delimiter).some((folder) => existsSync(join(folder, program)));
}

/** Uses the ktlint on PATH, or else conda-forge's, which brings its own Java, from the user's cache. */
export function checkKotlinStyle(): void {
  if (isInstalled('ktlint')) return void run('ktlint', KOTLIN);

  const prefix = join(process.env.XDG_CACHE_HOME || join(homedir(), '.cache'), 'saved-places', 'ktlint');
  const ktlint = join(prefix, 'bin', 'ktlint');
  if (!existsSync(ktlint)) {
    if (!isInstalled('micromamba')) {
      throw new Error('The Kotlin was not checked. Put ktlint on PATH, or micromamba, which can then fetch it.');
    }
    console.error(`Getting ktlint from conda-forge into ${prefix} ...`);
    run('micromamba', ['create', '--yes', '--quiet', '--prefix', prefix, '--channel', 'conda-forge', 'ktlint']);
  }
  const PATH = join(prefix, 'bin') + delimiter + process.env.PATH;
  run(ktlint, KOTLIN, { env: { ...process.env, CONDA_PREFIX: prefix, PATH } });
}
