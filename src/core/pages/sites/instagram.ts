import { unwrapCaption } from '../../text/instagram';
import { wordsOfPost } from '../caption';
import type { Preview } from '../result';

/** A post's caption comes wrapped in both its title and its description, and either may be cut short. */
export function unwrapInstagramPage(preview: Preview): Preview {
  const [inTitle, inDescription] = [preview.title ?? '', preview.description].map(unwrapCaption);
  const [fromTitle = '', fromDescription = ''] = [inTitle?.caption, inDescription?.caption];
  if (!inTitle && !inDescription) return preview;
  const caption = fromTitle.length > fromDescription.length ? fromTitle : fromDescription;
  return { ...preview, ...wordsOfPost(caption, inTitle?.author ?? preview.title ?? '') };
}
