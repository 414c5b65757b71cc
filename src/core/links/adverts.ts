import { hosts, splitLink } from './parts';

const APP_STORES = hosts('apps.apple.com itunes.apple.com play.google.com *.onelink.me *.app.link *.adjust.com');
const INSTALL_PAGE = /^\/(?:tiktoklite|download|install|apps?|get-?app)\/?$/i;
const INVITATION =
  /\b(?:download|install|get the|shared (?:via|from)|sent (?:via|from))\b|tiktok lite|ダウンロード|インストール|アプリ|다운로드|下载|下載/i;
const SIGNATURE = /\b(?:shared|sent) (?:via|from)\b|から(?:シェア|共有|送信)/i;
const SENTENCE = /[^.!?。！？\n]+/g;
const LONGEST_ADVERT = 300;

/** `tiktok` for vm.tiktok.com, `amazon` for amazon.co.jp. */
const brandOf = (host: string): string => /([^.]+)\.(?:com?\.)?[^.]+$/.exec(host)?.[1] ?? host;

/**
 * Some apps follow the shared link with an invitation to install them. If `link` is one, gives the place in `words`,
 * the text between the two links, where the invitation begins.
 */
export function advertStart(sharedLink: string, words: string, link: string): number | null {
  const target = splitLink(link);
  if (!target || !(APP_STORES.test(target.host) || INSTALL_PAGE.test(target.path))) return null;
  const offset = Math.max(0, words.length - LONGEST_ADVERT);
  const nearby = words.slice(offset);
  const brand = brandOf(splitLink(sharedLink)?.host ?? '');
  const namesTheApp = nearby.toLowerCase().includes(brand) && brand.length > 2;
  const isTheSharersOwn = brandOf(target.host) === brand ? !APP_STORES.test(target.host) : namesTheApp;
  if (!isTheSharersOwn && !SIGNATURE.test(nearby)) return null;

  for (const { 0: sentence, index } of nearby.matchAll(SENTENCE)) {
    if (INVITATION.test(sentence) || SIGNATURE.test(sentence)) return offset + index;
  }
  return null;
}
