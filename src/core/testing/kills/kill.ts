import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { builtGazetteer } from '../../../../gazetteer/testing/built';
import type { Work } from './work';

/** The kill comes this `share` of the way through a `step`, going by how long the step before it took. */
export interface Moment {
  step: number;
  share: number;
}

export interface Kill {
  folder: string;
  acknowledged: number;
  /** Whether a step was under way. */
  inside: boolean;
  /** 'transaction', 'commit', 'picture', or 'between' those. */
  during: string;
}

/** Bundles the victim into `root`, once, and returns a function that starts one and kills it. */
export async function prepareKills(root: string) {
  const outfile = join(root, 'victim.mjs');
  await build({
    entryPoints: [fileURLToPath(new URL('victim.ts', import.meta.url))],
    ...{ outfile, bundle: true, minify: true, platform: 'node', format: 'esm', logLevel: 'error' },
    banner: { js: "import { createRequire } from 'node:module'; const require = createRequire(import.meta.url);" },
  });
  const gazetteer = await builtGazetteer();

  return async (work: Work, { step, share }: Moment): Promise<Kill> => {
    const folder = mkdtempSync(join(root, work));
    const victim = spawn(process.execPath, ['--no-warnings', outfile, work, folder, root, gazetteer], {
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const kill: Kill = { folder, acknowledged: 0, inside: false, during: 'between' };
    let beganAt = 0;
    createInterface(victim.stdout).on('line', (line) => {
      if (line === 'acknowledged') kill.acknowledged++;
      if (line === 'ended') kill.inside = false;
      if (line.startsWith('in ')) kill.during = line.slice(3);
      if (line !== 'began') return;
      kill.inside = true;
      if (kill.acknowledged === step) setTimeout(() => victim.kill('SIGKILL'), share * (performance.now() - beganAt));
      beganAt = performance.now();
    });
    const [code, signal] = await once(victim, 'close');
    if (signal !== 'SIGKILL') throw new Error(`The process ended by itself, with ${code ?? signal}.`);
    return kill;
  };
}
