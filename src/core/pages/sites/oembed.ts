import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import * as v from 'valibot';
import { parseWebUrl } from '../../links/url';
import { problemOfFailure, problemOfStatus, type Get, type Outcome } from '../request';

const text = v.fallback(v.string(), '');
const Embed = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ title: text, author_name: text, thumbnail_url: text, html: text }),
);
type Embed = v.InferOutput<typeof Embed>;

/** Asks an oEmbed endpoint, whose address ends where the link goes. `words` picks the title and description. */
export async function askOembed(
  get: Get,
  endpoint: string,
  link: string,
  words: (embed: Embed) => { title: string; description: string },
): Promise<Outcome> {
  const answer = await get(endpoint + encodeURIComponent(link), { Accept: 'application/json' });
  if ('failure' in answer) return { problem: problemOfFailure(answer) };
  const problem = problemOfStatus(answer.status);
  if (problem) return { problem };
  const embed = v.safeParse(Embed, legacyHookDecode(answer.bytes, 'utf-8'));
  if (!embed.success) return { problem: 'unreadable' };
  const { title, description } = words(embed.output);
  const thumbnail = parseWebUrl(embed.output.thumbnail_url);
  if (!title) return { problem: 'unreadable' };
  return { preview: { title, description, imageUrls: thumbnail ? [thumbnail.href] : [], place: null } };
}
