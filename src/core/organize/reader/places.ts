import type { BuiltInGenre } from '../../model';
import { readBlocks, unaddressedName, type Place } from './blocks';
import type { Caption } from './caption';
import type { Line } from './lines';
import {
  HANDLE,
  asName,
  isDescription,
  isGeneric,
  nameInLine,
  nameKey,
  soundsLikeDish,
  soundsLikePlace,
} from './names';
import { bestMention, CERTAIN, readMentions } from './prose';
import { readRoundUp } from './roundups';

interface Post extends Caption {
  lines: Line[];
  hashtags: string[];
}

const MAX_PLACES = 30;
const LISTING_SITE =
  /[-|[【・·] ?(?:食べログ|ぐるなび|ホットペッパー|Retty|楽天トラベル|じゃらん|一休|Tabelog|Yelp|Tripadvisor|OpenTable|Booking\.com|Google (?:Maps|マップ)|Apple Maps)/i;
const OWN_ACCOUNT =
  /当店|当館|当園|当宿|ご来[店園館]|ご予約|お待ちして|お越し|営業(?:時間|中|して|しま|いた|致|で)|本日[もの]|開店|オープンし[まて]|完売|スタッフ一同|\b(?:we(?:(?:'|’| a)re)? (?:open|closed)|our (?:new )?(?:menu|kitchen|shop|doors|guests|rooms)|come (?:see|visit|find) us|(?:find|visit|join) us|open (?:daily|today|from|until|till)|walk-ins)\b/i;
const NOT_GOING_OUT =
  /コンビニ|セブン|ローソン|ファミマ|スーパーで|お取り寄せ|通販|カルディ|コストコ|無印|再現|\b(?:supermarket|grocery|trader joe|aldi|costco|amazon|copycat|online only|(?:worldwide|free) shipping)/i;
const ABOUT_SHOPS =
  /屋|ショップ|店|動物園|水族館|カフェ|スポット|会える|場所|\b(?:shops|stores|places|spots|caf[eé]s|zoos|aquariums|markets|where to)\b/i;
const A_SHOP =
  /お店|古着屋|専門店|セレクトショップ|\b(?:a|best|little|this|favou?rite) (?:\w+ )?(?:shop|store|boutique)\b/;
const TOPIC_TAG =
  /好き|巡り|めぐり|繋が|グルメ|ランチ|ディナー|スイーツ|旅行|観光|(?:カフェ|モーニング|居酒屋|パン屋|喫茶店|ホテル|温泉|카페|맛집)$|^[a-z]+$/;

const distinctive = (name: string | null): string | null => (name && !isGeneric(name) ? name : null);

/** The name of a shop that posts on its own account. */
function ownName({ authors, text, lines }: Post, hasAddress: boolean): string | null {
  const name = distinctive(nameInLine(authors[0] ?? ''));
  if (!name) return null;
  const isSigned = name.length > 3 && nameKey(text.replace(/[#@]\S+/g, '')).includes(nameKey(name));
  const speaksAsShop = OWN_ACCOUNT.test(text);
  const isOpen = hasAddress || lines.some((line) => line.field === 'detail');
  const signs = [isSigned, speaksAsShop, soundsLikePlace(name), isOpen].filter(Boolean).length;
  return signs > 1 &&
    (isSigned || speaksAsShop || (hasAddress && !lines.some((line, i) => line.address && lines[i - 1]?.mark)))
    ? name
    : null;
}

/** A shop's own page is titled with its name, and then what and where it is. */
function pageName({ title }: Post): string | null {
  const name = distinctive(nameInLine(title));
  return name &&
    !/^【(?!公式)/.test(title) &&
    (name.length < 16 || / ?[|–—] ?| - /.test(title) || soundsLikePlace(name))
    ? name
    : null;
}

function taggedName({ hashtags, text }: Post): string | null {
  const story = text.replace(/#\S+/g, '');
  const names = hashtags.filter((tag) => !TOPIC_TAG.test(tag) && soundsLikePlace(tag) && !isGeneric(tag));
  return asName(names.find((tag) => story.includes(tag)) ?? names[0] ?? '');
}

/** A name that stands by itself as the title, the first line or a short line of its own. */
function headingName({ lines }: Post): string | null {
  for (const [i, { text, field }] of lines
    .filter((line) => line.text)
    .slice(0, 12)
    .entries()) {
    const name = field || text.startsWith('#') ? null : distinctive(nameInLine(text));
    if (!name || soundsLikeDish(name) || isDescription(name) || / [a-z]{4}|[^ぁ-ん][のなでとへに][^ぁ-ん]/.test(name))
      continue;
    if (
      soundsLikePlace(name)
        ? i < 2 || name.length > text.length / 2
        : i < 2 && (HANDLE.test(text) || /\d\/(?:5|10)\b/.test(text))
    )
      return name;
  }
  return null;
}

/** The handle that a shop block gives in place of a name. */
function blockHandle(lines: Line[]): string | null {
  const line = lines.find(
    ({ text, mark, field }, i) =>
      text.startsWith('@') &&
      (mark === 'pin' || field === 'name' || field === 'location' || lines[i + 1]?.address || lines[i - 1]?.address),
  );
  return HANDLE.exec(line?.text ?? '')?.[1] ?? null;
}

/** `genre` is that of the words alone. The less a genre has to do with going out, the more a name needs to count. */
export function readPlaces(post: Post, genre: BuiltInGenre): Place[] {
  const { lines, title, text } = post;
  const story = lines.filter((line) => line.field !== 'detail').map((line) => line.text);
  const isOuting = (genre === 'Food' || genre === 'Travel') && !NOT_GOING_OUT.test(text);
  const blocks = readBlocks(lines).slice(0, MAX_PLACES);
  const handles = text.match(/@[\w.]{3,30}/g)?.slice(0, 20) ?? [];
  const mentions = genre === 'Cooking' ? [] : readMentions(story, [...post.hashtags, ...handles, ...post.authors]);
  const mayList = isOuting || (genre !== 'Cooking' && ABOUT_SHOPS.test(story.slice(0, 4).join(' ')));
  if (mayList || blocks.filter(({ shopName, address }) => address || soundsLikePlace(shopName ?? '')).length > 1) {
    const several = readRoundUp(lines, blocks, mentions);
    if (several.length > 1) return several.slice(0, MAX_PLACES);
  }

  const [block] = blocks;
  const address = block?.address ?? null;
  if (LISTING_SITE.test(title)) {
    const shopName = nameInLine(title.replace(/の(?:ご予約|予約|口コミ|メニュー|写真|地図).*/, ''));
    if (shopName) return [{ shopName, address }];
  }
  if (genre === 'Cooking' && !address) return [];
  const isCredible = (name: string): boolean => isOuting || address !== null || soundsLikePlace(name);
  const isLabelled = (name: string): boolean => lines.some((line) => line.field === 'name' && line.text.includes(name));
  const stated = block?.shopName;
  const isPinnedBrand = stated && /^[A-Z]\S*(?: [^a-z]\S*)+$/.test(stated);
  if (stated && block.isStated && (isCredible(stated) || isLabelled(stated) || isPinnedBrand))
    return [{ shopName: stated, address }];

  const mention = bestMention(mentions);
  const sure = mention && mention.score >= CERTAIN && isCredible(mention.name) ? mention.name : null;
  const own = ownName(post, address !== null);
  if (!isOuting && !address) {
    const visited = mention && mention.score > CERTAIN - 0.5 && A_SHOP.test(text) ? mention.name : null;
    const shopName = sure ?? visited ?? [own, unaddressedName(lines)].find((name) => name && soundsLikePlace(name));
    return shopName && !NOT_GOING_OUT.test(text) ? [{ shopName, address }] : [];
  }
  // A line above an address is only a guess at the name, unless it reads as one.
  const heading = address ? stated : unaddressedName(lines);
  const shopName =
    (heading && soundsLikePlace(heading) && !isGeneric(heading) ? heading : null) ??
    own ??
    (sure && !(heading && nameKey(heading).includes(nameKey(sure))) && !block?.isSetApart ? sure : null) ??
    heading ??
    mention?.name ??
    blockHandle(lines) ??
    (address || OWN_ACCOUNT.test(text) ? pageName(post) : null) ??
    headingName(post) ??
    taggedName(post) ??
    mentions.find(({ name, score }) => score >= (address ? 1 : 1.5) && (address || soundsLikePlace(name)))?.name ??
    null;
  return shopName || address ? [{ shopName, address }] : [];
}
