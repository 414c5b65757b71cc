import { hosts, splitLink, type LinkParts } from './parts';
import { TIKTOK } from './source';

const APP_STORES = hosts('apps.apple.com itunes.apple.com play.google.com *.onelink.me *.app.link *.adjust.com');
const INSTALL_PAGE = /^\/(?:tiktoklite|download|install|apps?|get-?app)\/?$/i;
const SIGNATURE = /\b(?:shared|sent) (?:via|from)\b|から(?:シェア|共有|送信)|tiktok lite/i;
const INVITATION = /\b(?:download|install|get the)\b|ダウンロード|インストール|アプリ|다운로드|下载|下載/i;
const THE_APP = /\bapp\b|アプリ|앱/i;
const SENTENCE = /[^.!?。！？\n]+/g;
const LONGEST_ADVERT = 300;

/** `tiktok` for vm.tiktok.com, `amazon` for amazon.co.jp. */
const brandOf = (host: string): string => /([^.]+)\.(?:com?\.)?[^.]+$/.exec(host.slice(-80))?.[1] ?? host;

/** A friend can recommend an app too, so an advert must be for the app that the shared link came from. */
function promotesTheSharer(brand: string, words: string, target: LinkParts): boolean {
  if (SIGNATURE.test(words)) return true;
  if (!INVITATION.test(words)) return false;
  const namesTheSharer = brand.length > 2 && words.toLowerCase().includes(brand);
  return namesTheSharer || (brandOf(target.host) === brand && !APP_STORES.test(target.host) && THE_APP.test(words));
}

/**
 * Some apps follow the shared link with an invitation to install them. If `link` is one, gives the place in `words`,
 * the text between the two links, where the invitation begins.
 */
export function advertStart(sharedLink: string, words: string, link: string): number | null {
  const target = splitLink(link);
  if (!target || !(APP_STORES.test(target.host) || INSTALL_PAGE.test(target.path))) return null;
  const offset = Math.max(0, words.length - LONGEST_ADVERT);
  const nearby = words.slice(offset);
  // TikTok Lite appends its advert to every share, in whatever language the phone is set to.
  if (!TIKTOK.test(target.host) && !promotesTheSharer(brandOf(splitLink(sharedLink)?.host ?? ''), nearby, target))
    return null;

  const opening = [...nearby.matchAll(SENTENCE)].find(
    ([sentence]) => SIGNATURE.test(sentence) || INVITATION.test(sentence),
  );
  return offset + (opening?.index ?? nearby.lastIndexOf('\n') + 1);
}
