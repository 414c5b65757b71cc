#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { findNode, handOverTo } from '../scripts/bootstrap/node.js';

const fromRoot = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));

// A linked checkout may still need installing or building; an installed package never does.
const start = existsSync(fromRoot('scripts/start.ts'))
  ? [fromRoot('scripts/bootstrap.js'), 'scripts/start.ts']
  : [fromRoot('dist/server/main.js')];

handOverTo(findNode('saved-places'), [...start, ...process.argv.slice(2)], process.cwd());
