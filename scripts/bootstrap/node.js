import { spawn, spawnSync } from 'node:child_process';
import { homedir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';

function isRecentEnough(version) {
  const [major, minor] = version.replace('v', '').split('.').map(Number);
  return major > 22 || (major === 22 && minor >= 13);
}

function works(node) {
  const { status, stdout } = spawnSync(node, ['--version'], { encoding: 'utf8' });
  return status === 0 && isRecentEnough(stdout.trim());
}

/** The path of a Node that can run the project. If none can be had, stops and says how to run `command` anyway. */
export function findNode(command) {
  if (isRecentEnough(process.version)) return process.execPath;

  const prefix = join(process.env.XDG_CACHE_HOME || join(homedir(), '.cache'), 'saved-places', 'node24');
  const node = process.platform === 'win32' ? join(prefix, 'node.exe') : join(prefix, 'bin', 'node');
  if (works(node)) return node;

  console.error(`Saved Places needs Node 22.13 or later, and this is ${process.version}.`);
  if (!spawnSync('micromamba', ['--version']).error) {
    console.error(`Getting Node 24 from conda-forge into ${prefix} ...`);
    const create = ['create', '--yes', '--quiet', '--prefix', prefix, '--channel', 'conda-forge', 'nodejs=24'];
    spawnSync('micromamba', create, { stdio: ['ignore', 2, 2] });
    if (works(node)) return node;
  }
  console.error(`Install a newer Node, or run this, which needs only npm:\n\n  npx -p node@24 ${command}\n`);
  process.exit(1);
}

/** The environment in which child processes, too, find this Node first. */
export function environmentOf(node) {
  const pathName = Object.keys(process.env).find((name) => name.toUpperCase() === 'PATH') ?? 'PATH';
  return { ...process.env, [pathName]: dirname(node) + delimiter + (process.env[pathName] ?? '') };
}

/** Runs Node in this process's place: it gets this one's signals, and its exit status is this one's. */
export function handOverTo(node, nodeArguments, cwd) {
  const child = spawn(node, nodeArguments, { cwd, env: environmentOf(node), stdio: 'inherit' });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => child.kill(signal));
  child.on('exit', (status) => process.exit(status ?? 1));
}
