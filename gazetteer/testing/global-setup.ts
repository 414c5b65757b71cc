import { builtGazetteer } from './built';

/** Vitest runs this before its workers start, so that no test spends its time limit waiting for the build. */
export async function setup() {
  await builtGazetteer();
}
