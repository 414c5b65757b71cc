/** Geolonia's list of towns with coordinates, read from a folder or downloaded into one. */
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import * as v from 'valibot';

export const GEOLONIA_SITE = 'https://geolonia.github.io/japanese-addresses';

const PARALLEL_DOWNLOADS = 8;
const ATTEMPTS = 3;
const TIMEOUT_MS = 30_000;
const INDEX = ['api', 'ja.json'];

// These names become paths, so they may hold letters only.
const AreaName = v.pipe(v.string(), v.regex(/^[\p{L}\p{N}]+$/u));
const Index = v.record(AreaName, v.array(AreaName));
const Towns = v.array(
  v.object({
    town: v.string(),
    koaza: v.optional(v.string(), ''),
    lat: v.nullable(v.number()),
    lng: v.nullable(v.number()),
  }),
);

type GeoloniaTown = v.InferOutput<typeof Towns>[number];
export type GeoloniaArea = { prefecture: string; name: string; towns: GeoloniaTown[] };

const pathOf = (prefecture: string, name: string): string[] => ['api', 'ja', prefecture, `${name}.json`];

function parse<Schema extends v.GenericSchema>(schema: Schema, json: string, source: string): v.InferOutput<Schema> {
  try {
    return v.parse(schema, JSON.parse(json));
  } catch (cause) {
    throw new Error(`${source} is not Geolonia's address data.`, { cause });
  }
}

async function readIndex(folder: string): Promise<{ prefecture: string; name: string }[]> {
  const file = join(folder, ...INDEX);
  if (!existsSync(file)) throw new Error(`${file} is missing. Give the folder that holds Geolonia's api/ folder.`);
  return Object.entries(parse(Index, await readFile(file, 'utf8'), file)).flatMap(([prefecture, names]) =>
    names.map((name) => ({ prefecture, name })),
  );
}

export async function readGeolonia(folder: string): Promise<GeoloniaArea[]> {
  const areas: GeoloniaArea[] = [];
  for (const { prefecture, name } of await readIndex(folder)) {
    const file = join(folder, ...pathOf(prefecture, name));
    areas.push({ prefecture, name, towns: parse(Towns, await readFile(file, 'utf8'), file) });
  }
  return areas;
}

async function fetchText(url: string, attemptsLeft = ATTEMPTS): Promise<string> {
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
    if (!response.ok) throw new Error(`status ${response.status}`);
    return await response.text();
  } catch (cause) {
    if (attemptsLeft > 1) return fetchText(url, attemptsLeft - 1);
    const reason = (cause as Error).message;
    throw new Error(`Could not download ${url} (${reason}). Run the command again to go on from here.`, { cause });
  }
}

/** Fetches the files that `folder` lacks, so that an interrupted download goes on where it stopped. */
export async function downloadGeolonia(
  site: string,
  folder: string,
  onProgress: (done: number, total: number) => void,
): Promise<void> {
  async function download(path: string[], schema: v.GenericSchema): Promise<void> {
    const file = join(folder, ...path);
    if (existsSync(file)) return;
    const url = `${site}/${path.map(encodeURIComponent).join('/')}`;
    const json = await fetchText(url);
    parse(schema, json, url);
    await mkdir(dirname(file), { recursive: true });
    await writeFile(`${file}.part`, json);
    await rename(`${file}.part`, file);
  }

  await download(INDEX, Index);
  const areas = await readIndex(folder);
  // A generator is closed when a loop over it throws, so one failure stops every worker.
  const queue = (function* () {
    yield* areas;
  })();
  let done = 0;
  const workers = await Promise.allSettled(
    Array.from({ length: PARALLEL_DOWNLOADS }, async () => {
      for (const { prefecture, name } of queue) {
        await download(pathOf(prefecture, name), Towns);
        onProgress(++done, areas.length);
      }
    }),
  );
  const failed = workers.find((worker) => worker.status === 'rejected');
  if (failed) throw failed.reason;
}
