import { readBytes } from './bytes';
import { readDocument } from './document';
import { Intake } from './intake';
import { Pace } from './pace';
import { IMPORT_LIMITS, Refusal } from './reading';
import type { ImportFile, ImportFormat, ImportProblem, ImportReading } from './reading';
import { isZip } from './zip/directory';
import { readZip } from './zip/read';

export { entryKey } from './key';
export type { ImportFile, ImportFormat, ImportProblem, ImportReading } from './reading';

async function readFile(file: ImportFile, intake: Intake): Promise<ImportFormat | null> {
  if (file.size === 0) throw new Refusal({ problem: 'empty' });
  const isArchive = isZip(await readBytes(file, 0, Math.min(file.size, 4)));
  const limit = isArchive ? IMPORT_LIMITS.zipBytes : IMPORT_LIMITS.fileBytes;
  if (file.size > limit) throw new Refusal({ problem: 'too-large', limit });
  return isArchive ? readZip(file, intake) : readDocument(await readBytes(file, 0, file.size), file.name, intake);
}

/**
 * Reads another app's export, whose format is recognised from its content. `pause` is called after every few
 * milliseconds of work; to cancel, reject it, and the call rejects with the same error.
 */
export async function readImport(file: ImportFile, pause: () => Promise<void>): Promise<ImportReading | ImportProblem> {
  const intake = new Intake(new Pace(pause));
  try {
    const format = await readFile(file, intake);
    return format ? await intake.finish(format) : { problem: 'unknown-kind' };
  } catch (error) {
    if (error instanceof Refusal) return error.reason;
    throw error;
  }
}
