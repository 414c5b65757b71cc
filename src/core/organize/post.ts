import { hostOf } from '../links/url';
import type { OrganizeRequest } from './contract';

export type Post = Pick<OrganizeRequest, 'title' | 'description' | 'note'>;

/** The words of an item that are read. A title that only stands in for a page that could not be read is left out. */
export function postOf({
  url,
  title,
  description,
  sharedText,
  note,
}: Post & { url: string; sharedText: string }): Post {
  const texts = description.includes(sharedText) ? [description] : [description, sharedText];
  return { title: title === hostOf(url) ? '' : title, description: texts.join('\n\n').trim(), note: note.trim() };
}

export const isBlank = ({ title, description, note }: Post): boolean => !title && !description && !note;
