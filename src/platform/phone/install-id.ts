import { exists, readFile, writeFile } from '@dr.pogodin/react-native-fs';
import { v4 as uuid, validate } from 'uuid';
import { pathOf } from './files';

export async function readOrMakeInstallId(): Promise<string> {
  const path = `${pathOf('local')}/install-id`;
  const stored = (await exists(path)) ? await readFile(path) : '';
  if (validate(stored)) return stored;
  const id = uuid();
  await writeFile(path, id);
  return id;
}
