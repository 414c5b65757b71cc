import type { Ports } from '../core/ports';

/** How the app gets its ports. */
export interface Host {
  /**
   * Opens the device's storage. Only one browser tab can hold it: when another asks, `release` is awaited, so that
   * this one can stop its work and close the database, and calling `open` again takes it back. A tab that was opened
   * only to receive a share passes it to the tab that holds the storage, and gets 'share-handed-over'.
   */
  open(release: () => Promise<void>): Promise<Ports | 'share-handed-over'>;
}
