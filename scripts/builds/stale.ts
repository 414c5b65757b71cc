import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const TESTS = /\.test\.|[/\\]testing[/\\]/;

function filesIn(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesIn(join(path, name)));
}

function fingerprint(inputs: string[]): string {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesIn)) {
    if (!TESTS.test(file)) hash.update(`${file}\0`).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Runs `build` unless `output` is there and was made from inputs with this very content. */
export async function buildIfStale(
  { name, output, inputs }: { name: string; output: string; inputs: string[] },
  build: () => Promise<unknown>,
): Promise<void> {
  const stamp = join('.cache', 'built', output);
  const current = fingerprint(['package-lock.json', 'scripts/builds', ...inputs]);
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;

  // On standard error, since `npm pack` prints its result on standard output.
  console.error(`Building ${name} ...`);
  rmSync(stamp, { force: true });
  await build();
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, current);
}
