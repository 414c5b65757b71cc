import type { URL } from 'whatwg-url-minimum';
import { wordsOfPost } from '../caption';
import type { Get, Outcome } from '../request';
import { askOembed } from './oembed';

const ENDPOINT = 'https://www.tiktok.com/oembed?url=';
const POST = /\/(?:video|photo|v)\/(\d+)/;
const ACCOUNT = /^\/@([^/]*)/;

/** A post or a profile. Null for a short link, which has to be followed first. */
export function askTikTok(get: Get, { pathname }: URL): Promise<Outcome> | null {
  const post = POST.exec(pathname)?.[1];
  const account = ACCOUNT.exec(pathname)?.[1] ?? '';
  if (!post && !account) return null;
  const link = `https://www.tiktok.com/@${account}${post ? `/video/${post}` : ''}`;
  return askOembed(get, ENDPOINT, link, (embed) => wordsOfPost(embed.title, embed.author_name));
}
