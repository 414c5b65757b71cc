import type { URL } from 'whatwg-url-minimum';

const FRONT_PATH = /^(?:\/[a-z]{2}(?:[-_][a-z]{2,4})?)?(?:\/(?:index|home|top|default|sp)(?:\.\w{3,4})?)?\/?$/i;
const NAMES_A_PAGE = /[?&](?:p|q|v|c?id|\w{1,20}_id|page)=[^&]/i;
const COUNTRY_SUFFIX = /\.(?:com?|ne|or|org|net|ac|go|gov)\.[a-z]{2}$/;

/** A site's home page, in any of its languages. */
export const isFrontPage = (url: URL): boolean => FRONT_PATH.test(url.pathname) && !NAMES_A_PAGE.test(url.search);

/** The name that a site goes by: `amazon` for `www.amazon.co.jp`. */
export function siteOf({ hostname }: URL): string {
  const labels = hostname.split('.');
  return labels.at(COUNTRY_SUFFIX.test(hostname) ? -3 : -2) ?? hostname;
}
