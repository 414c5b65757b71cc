import { exists, readdir, readFile } from '@dr.pogodin/react-native-fs';
import { AppState } from 'react-native';
import * as v from 'valibot';
import type { Share, ShareHandOver } from '../../core/ports';
import { removeIfThere } from './files';
import shell from './specs/NativePhoneShell';

// ShareFiles.kt and Share.swift write `<milliseconds>-<uuid>.json`, and give it that name only when it is whole.
const SHARE_FILE = /^(\d+-[\da-f-]{36})\.json$/i;
const ShareFile = v.pipe(v.string(), v.parseJson(), v.object({ text: v.string(), subject: v.string() }));

/** A file that cannot be read now, or was removed meanwhile, must not hold up the others. It is left in place. */
async function readShare(folder: string, file: string): Promise<Share[]> {
  const id = SHARE_FILE.exec(file)?.[1];
  if (!id) return [];
  const share = v.safeParse(ShareFile, await readFile(`${folder}/${file}`).catch(() => null));
  return share.success ? [{ id, ...share.output }] : [];
}

export const phoneShares: ShareHandOver = {
  needsConsent: false,
  async list() {
    const folder = shell.shareFolder();
    if (!folder || !(await exists(folder))) return [];
    const files = (await readdir(folder)).sort();
    return (await Promise.all(files.map((file) => readShare(folder, file)))).flat();
  },
  async remove(id) {
    const folder = shell.shareFolder();
    if (folder) await removeIfThere(`${folder}/${id}.json`);
  },
  // A share is always followed by the app becoming active: Android pauses even a visible app to deliver an intent.
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
  returnToSource: () => shell.returnToSource(),
};
