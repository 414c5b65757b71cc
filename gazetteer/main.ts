import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { buildGazetteer, gazetteerPaths } from './build';
import { downloadGeolonia, GEOLONIA_SITE, readGeolonia, type GeoloniaArea } from './japan/geolonia';

const USAGE = `Usage: npm run gazetteer                   from the data in npm packages
       npm run gazetteer -- --towns        with Geolonia's towns, downloaded once
       npm run gazetteer -- --towns DIR    with Geolonia's towns, from the folder that holds api/`;

function showProgress(done: number, total: number): void {
  const line = `Geolonia's towns: ${done} of ${total} municipalities`;
  if (process.stderr.isTTY) process.stderr.write(`\r${line}${done === total ? '\n' : ''}`);
  else if (done % 200 === 0 || done === total) console.error(line);
}

async function townsFrom(given: string | undefined): Promise<GeoloniaArea[]> {
  // npm runs scripts in the project's root, and says where it was called from.
  if (given) return readGeolonia(resolve(process.env.INIT_CWD ?? '.', given));
  const folder = join(gazetteerPaths().cache, 'geolonia');
  await downloadGeolonia(GEOLONIA_SITE, folder, showProgress);
  return readGeolonia(folder);
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({ allowPositionals: true, strict: false });
  const { towns, help, ...unknown } = values;
  if (help) return console.log(USAGE);
  if (Object.keys(unknown).length > 0 || positionals.length > (towns === true ? 1 : 0)) throw new Error(USAGE);

  const surveyed = towns ? await townsFrom(typeof towns === 'string' ? towns : positionals[0]) : [];
  console.log('Building the place database…');
  const built = await buildGazetteer(surveyed);
  const size = `${(built.bytes / 1e6).toFixed(1)} MB`;
  console.log(`Wrote ${gazetteerPaths().database}: ${size}, ${built.towns ? 'with' : 'without'} Geolonia's towns.`);
}

await main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
