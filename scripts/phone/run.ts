// `npm run android` and `npm run ios`. Further arguments go to React Native's own command.
import { REACT_NATIVE, runNode } from './programs';

const [system, ...options] = process.argv.slice(2);

try {
  runNode([...process.execArgv, 'gazetteer/main.ts', '--towns'], { stdio: 'inherit' });
  runNode([REACT_NATIVE, `run-${system}`, ...options], { stdio: 'inherit' });
} catch (error) {
  console.error(`${(error as Error).message}docs/phone.md lists what a build needs.`);
  process.exitCode = 1;
}
