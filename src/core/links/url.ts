import { URL } from 'whatwg-url-minimum';
import { LIMITS } from '../model';

const WRITTEN_IN_FULL = /^https?:\/\/[^\s/\\]\S*$/i;
const AUTHORITY = /^\s*(?:https?:[/\\]*|[/\\]{2,})([^/\\?#]*)/i;
/** Longer than DNS allows, in a label or in all. The parser would take seconds to encode a long international name. */
const IMPOSSIBLE_HOST = /(?:^|\.)[^.]{64}|^.{254}/;

/** Null for anything but an http(s) address within the length limit. */
export function parseWebUrl(text: string, base?: string): URL | null {
  if (text.length > LIMITS.url || IMPOSSIBLE_HOST.test(hostOf(text.replace(/[\t\r\n]/g, '')))) return null;
  const url = URL.parse(text, base);
  return url?.protocol === 'https:' || url?.protocol === 'http:' ? url : null;
}

/** Whether the text is one http(s) link and nothing else. */
export const isWebLink = (text: string): boolean => WRITTEN_IN_FULL.test(text) && parseWebUrl(text) !== null;

/** The host name to show: as it was written, in lower case, with no `www.` and no port. Empty if there is none. */
export function hostOf(url: string): string {
  const authority = AUTHORITY.exec(url)?.[1] ?? '';
  return authority
    .slice(authority.lastIndexOf('@') + 1)
    .toLowerCase()
    .replace(/^www\.|\.?(?::\d*)?$/g, '');
}
