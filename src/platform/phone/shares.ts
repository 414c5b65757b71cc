import { exists, readdir, readFile } from '@dr.pogodin/react-native-fs';
import { AppState, Platform } from 'react-native';
import * as v from 'valibot';
import type { Share, ShareHandOver, Unsubscribe } from '../../core/ports';
import { removeIfThere } from './files';
import shell from './specs/NativePhoneShell';

// ShareFiles.kt and Share.swift write `<milliseconds>-<uuid>.json`, and give it that name only when it is whole.
const SHARE_FILE = /^(\d+-[\da-f-]{36})\.json$/i;
const ShareFile = v.pipe(v.string(), v.parseJson(), v.object({ text: v.string(), subject: v.string() }));
const WATCH_EVERY_MS = 2000;

/** A file that cannot be read now, or was removed meanwhile, must not hold up the others. It is left in place. */
async function readShare(folder: string, file: string): Promise<Share[]> {
  const id = SHARE_FILE.exec(file)?.[1];
  if (!id) return [];
  const share = v.safeParse(ShareFile, await readFile(`${folder}/${file}`).catch(() => null));
  return share.success ? [{ id, ...share.output }] : [];
}

async function listShares(): Promise<Share[]> {
  const folder = shell.shareFolder();
  if (!folder || !(await exists(folder))) return [];
  const files = (await readdir(folder)).sort();
  return (await Promise.all(files.map((file) => readShare(folder, file)))).flat();
}

/** Reports each share once, so that one which failed to save does not keep reopening the receiver. */
function watchFolder(listener: () => void): Unsubscribe {
  let known = new Set<string>();
  async function look(): Promise<void> {
    const ids = (await listShares().catch(() => [])).map(({ id }) => id);
    if (ids.some((id) => !known.has(id))) listener();
    known = new Set(ids);
  }
  const timer = setInterval(() => void look(), WATCH_EVERY_MS);
  return () => clearInterval(timer);
}

export const phoneShares: ShareHandOver = {
  needsConsent: false,
  list: listShares,
  async remove(id) {
    const folder = shell.shareFolder();
    if (folder) await removeIfThere(`${folder}/${id}.json`);
  },
  subscribe(listener) {
    // Android pauses even a visible app to deliver an intent, so there every share is followed by this.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    // An iPad keeps the app active while the app beside it shares, and tells it nothing.
    const stopWatching = Platform.OS === 'ios' && Platform.isPad ? watchFolder(listener) : undefined;
    return () => {
      subscription.remove();
      stopWatching?.();
    };
  },
  returnToSource: () => shell.returnToSource(),
};
