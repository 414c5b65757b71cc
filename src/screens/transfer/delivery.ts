import { today } from '../../core/days';
import { oneLine, shorten } from '../../core/text/tidy';
import type { Delivery } from '../../core/transfer/file-sink';
import { useApp } from '../../queries/app';
import type { OutgoingFile } from '../../ui/device/file-shapes';
import { handOverFile } from '../../ui/device/files';

/** What some system forbids in a file's name, or reads as part of an address. */
const UNSAFE = /[\p{Cc}/\\:*?"<>|#%]|^\.+/gu;
const LONGEST_NAME = 60;

/** Hands a file over under this name and today's date. */
export function useDelivery(): (name: string, way: OutgoingFile['way']) => Delivery {
  const { clock } = useApp();
  return (name, way) =>
    ({ extension, mimeType }, fill) => {
      const stem = oneLine(`${shorten(name, LONGEST_NAME).replace(UNSAFE, ' ')} ${today(clock)}`);
      return handOverFile({ name: `${stem}.${extension}`, mimeType, way, fill });
    };
}
