import { execFileSync } from 'node:child_process';

export default function build() {
  for (const script of ['scripts/build.ts', 'e2e/support/bare-host/build.ts']) {
    execFileSync(process.execPath, ['scripts/bootstrap.js', script], { stdio: 'inherit' });
  }
}
