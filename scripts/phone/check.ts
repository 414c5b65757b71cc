// `npm run test:phone`: everything that checks the phone builds with no SDK. Name checks to run only those.
import { mkdirSync, rmSync } from 'node:fs';
import { checkBundle } from './bundle';
import { checkAutolinking, checkCodegen } from './linking';
import { runNode } from './programs';
import { checkGradleSyntax, checkKotlinStyle, checkSwiftAndRubySyntax } from './syntax';

const OUTPUT = '.cache/phone';

const checks: Record<string, () => unknown> = {
  projects: () => runNode(['node_modules/vitest/vitest.mjs', 'run', 'scripts/phone']),
  autolinking: checkAutolinking,
  codegen: () => checkCodegen(OUTPUT),
  ktlint: checkKotlinStyle,
  gradle: checkGradleSyntax,
  swift: checkSwiftAndRubySyntax,
  android: () => checkBundle('android', OUTPUT),
  ios: () => checkBundle('ios', OUTPUT),
};

rmSync(OUTPUT, { recursive: true, force: true });
mkdirSync(OUTPUT, { recursive: true });

const named = process.argv.slice(2);
for (const name of named.length > 0 ? named : Object.keys(checks)) {
  try {
    const check = checks[name];
    if (!check) throw new Error(`There is no such check. Choose from: ${Object.keys(checks).join(', ')}.`);
    check();
    console.log(`✓ ${name}`);
  } catch (error) {
    console.error(`✗ ${name}\n${(error as Error).message}`);
    process.exitCode = 1;
  }
}
