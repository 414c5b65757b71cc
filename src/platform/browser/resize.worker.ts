import { expose } from 'comlink';
import { STORED_IMAGE_EDGE } from '../../core/ports';

const JPEG_QUALITY = 0.82;

/** A JPEG no larger than the stored size, or null if the bytes are not a picture. */
async function resize(bytes: Uint8Array<ArrayBuffer>): Promise<Blob | null> {
  const picture = await createImageBitmap(new Blob([bytes])).catch(() => null);
  if (!picture) return null;

  const scale = Math.min(1, STORED_IMAGE_EDGE / Math.max(picture.width, picture.height));
  const canvas = new OffscreenCanvas(Math.round(picture.width * scale) || 1, Math.round(picture.height * scale) || 1);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  // JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, canvas.width, canvas.height);
  picture.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

export type Resize = typeof resize;

expose(resize);
