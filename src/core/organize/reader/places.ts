import type { BuiltInGenre } from '../../model';
import { readBlocks, unaddressedName, type Place } from './blocks';
import type { Line } from './lines';
import { HANDLE, asName, isGeneric, nameInLine, soundsLikeDish, soundsLikePlace } from './names';
import { bestMention, CERTAIN } from './prose';
import { readRoundUp } from './roundups';

export interface Caption {
  title: string;
  author: string | null;
  lines: Line[];
  hashtags: string[];
}

const MAX_PLACES = 30;
const LISTING_SITE = /食べログ|ぐるなび|ホットペッパー|Retty|楽天トラベル|じゃらん|一休|Tabelog|Yelp|Tripadvisor|OpenTable|Booking\.com|Google (?:Maps|マップ)|Apple Maps/i;
const OWN_ACCOUNT = /当店|当館|ご来店|ご予約|お待ちして|営業(?:時間|中|して|いた|致)|本日[もの]|入荷|\b(?:we(?:'|’| a)re open|our (?:new|menu|kitchen|shop|doors)|come (?:see|visit|find) us|(?:find|visit|join) us|open (?:daily|today|from|until))\b/i;
const BOUGHT_OR_AT_HOME = /コンビニ|セブン|ローソン|ファミマ|スーパーで|お取り寄せ|通販|カルディ|コストコ|無印|おうち|自宅|\b(?:at home|supermarket|grocery|trader joe|aldi|costco|amazon)/i;

function listedName(title: string): string | null {
  return LISTING_SITE.test(title) ? nameInLine(title.replace(/の(?:ご予約|予約|口コミ|メニュー|写真|地図).*/, '')) : null;
}

/** The name of a shop that posts on its own account. */
function ownName({ author, lines }: Caption, hasAddress: boolean): string | null {
  const name = author && nameInLine(author);
  if (!name) return null;
  const speaksAsShop = lines.some((line) => OWN_ACCOUNT.test(line.text));
  return speaksAsShop || (hasAddress && soundsLikePlace(name) && !isGeneric(name)) ? name : null;
}

function taggedName(hashtags: string[]): string | null {
  const isName = (tag: string): boolean =>
    !/好き|巡り|めぐり|繋が|グルメ|ランチ|ディナー|スイーツ|旅行|観光|(?:カフェ|モーニング|居酒屋|パン屋|喫茶店|ホテル)$/.test(tag) && soundsLikePlace(tag) && !isGeneric(tag);
  return asName(hashtags.find(isName) ?? '');
}

/** A name that stands by itself as the title or the first line. */
function headingName({ lines }: Caption): string | null {
  for (const { text, field } of lines.filter((line) => line.text).slice(0, 2)) {
    const name = field || text.startsWith('#') ? null : nameInLine(text);
    if (!name || isGeneric(name) || soundsLikeDish(name) || /[のなでとへ]/.test(name.replace(/[ぁ-ん]{3,}/, ''))) continue;
    if (/ [a-z]{4}/.test(name)) continue;
    if (soundsLikePlace(name) || HANDLE.test(text) || /\d\/(?:5|10)\b/.test(text)) return name;
  }
  return null;
}

/** The handle that a shop block gives in place of a name. */
function blockHandle(lines: Line[]): string | null {
  const line = lines.find(
    ({ text, mark, field }, i) =>
      text.startsWith('@') && (mark === 'pin' || field === 'name' || field === 'location' || lines[i + 1]?.address || lines[i - 1]?.address),
  );
  return HANDLE.exec(line?.text ?? '')?.[1] ?? null;
}

/** `genre` is that of the words alone. The less a genre has to do with going out, the more a name needs to count. */
export function readPlaces(caption: Caption, genre: BuiltInGenre): Place[] {
  const { lines, hashtags } = caption;
  const texts = lines.filter((line) => line.field !== 'detail').map((line) => line.text);
  const isOuting = (genre === 'Food' || genre === 'Travel') && !texts.some((text) => BOUGHT_OR_AT_HOME.test(text));
  const blocks = readBlocks(lines).slice(0, MAX_PLACES);
  const aboutShops = texts.slice(0, 3).some((text) => /古着屋|ショップ|[書貨]店|本屋|動物園|水族館|カフェ|スポット|\b(?:shops|stores|places|spots|caf[eé]s|zoos|aquariums)\b/i.test(text));
  if (blocks.length > 1 || genre === 'Food' || genre === 'Travel' || (aboutShops && genre !== 'Cooking')) {
    const several = readRoundUp(lines, blocks);
    if (several.length > 1) return several.slice(0, MAX_PLACES);
  }

  const address = blocks[0]?.address ?? null;
  const stated = listedName(caption.title) ?? blocks[0]?.shopName;
  if (stated && (address || genre !== 'Cooking')) return [{ shopName: stated, address }];
  if (genre === 'Cooking' && !address) return [];

  const mention = bestMention(texts, hashtags);
  const sure = mention && mention.score >= CERTAIN && (isOuting || address || soundsLikePlace(mention.name)) ? mention.name : null;
  const shopName =
    isOuting || address
      ? (sure ?? unaddressedName(lines) ?? ownName(caption, address !== null) ?? blockHandle(lines) ?? mention?.name ?? headingName(caption) ?? taggedName(hashtags))
      : (sure ?? blockHandle(lines));
  return shopName || address ? [{ shopName, address }] : [];
}
