import { DocumentDirectoryPath, exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';

/** Android's backup rules name these folders. `local` is in no backup on either system. */
export type Folder = 'library' | 'pictures' | 'local';

/** Never store the result: the app's own folder moves when iOS updates it. */
export const pathOf = (folder: Folder): string => `${DocumentDirectoryPath}/${folder}`;

export async function makeFolders(): Promise<void> {
  await Promise.all([
    mkdir(pathOf('library')),
    mkdir(pathOf('pictures')),
    mkdir(pathOf('local'), { NSURLIsExcludedFromBackupKey: true }),
  ]);
}

export async function removeIfThere(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    if (await exists(path)) throw error;
  }
}
