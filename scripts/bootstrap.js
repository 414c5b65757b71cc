// Runs one of the project's TypeScript scripts in a fresh clone, on any Node, with nothing installed:
//   node scripts/bootstrap.js [--no-install] <script.ts> [arguments]
import { installPackagesIfStale, hasPackages, root } from './bootstrap/packages.js';
import { findNode, handOverTo } from './bootstrap/node.js';

const given = process.argv.slice(2);
const mayInstall = given[0] !== '--no-install';
const [script, ...scriptArguments] = mayInstall ? given : given.slice(1);

if (!script) {
  console.error('Usage: node scripts/bootstrap.js [--no-install] <script.ts> [arguments]');
  process.exit(2);
}
if (!mayInstall && !hasPackages()) {
  // npm sets this while it builds a git package. With --global it leaves out the build tools, and installs a dead link.
  if (process.env._PACOTE_NO_PREPARE_) {
    console.error(
      'npm cannot build a git URL with --global. Leave that out, or install the file that "npm pack" makes.',
    );
    process.exit(1);
  }
  console.error(`Not running ${script}: the packages are not installed. "npm start" installs them.`);
  process.exit(0);
}

const node = findNode(`npm run ${process.env.npm_lifecycle_event ?? 'start'}`.replace(/run (start|test)$/, '$1'));
if (mayInstall) installPackagesIfStale(node);
handOverTo(node, ['--disable-warning=ExperimentalWarning', '--import', 'tsx', script, ...scriptArguments], root);
