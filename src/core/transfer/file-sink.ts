/** Where a file goes, piece by piece. */
export interface FileSink {
  write(bytes: Uint8Array): Promise<void>;
}

/** Makes a file, has `fill` write it, and hands it to the user. False if they did not take it. */
export type Delivery = (
  kind: { extension: string; mimeType: string },
  fill: (sink: FileSink) => Promise<void>,
) => Promise<boolean>;
