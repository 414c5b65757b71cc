import type { BuiltInGenre } from '../../model';
import { readBlocks, unaddressedName, type Block } from './blocks';
import { guessName, ownName, type Post } from './guesses';
import { isGeneric, nameInLine, nameKey, soundsLikePlace } from './names';
import type { Place } from './place';
import { bestMention, CERTAIN, readMentions, type Mention } from './prose';
import { readRoundUp } from './roundups';

const MAX_PLACES = 30;
const LISTING_SITE =
  /[-|[【・·] ?(?:食べログ|ぐるなび|ホットペッパー|Retty|楽天トラベル|じゃらん|一休|Tabelog|Yelp|Tripadvisor|OpenTable|Booking\.com|Google (?:Maps|マップ)|Apple Maps)/i;
const NOT_GOING_OUT =
  /コンビニ|セブン|ローソン|ファミマ|スーパーで|お取り寄せ|通販|カルディ|コストコ|無印|再現|\b(?:supermarket|grocery|trader joe|aldi|costco|amazon|copycat|online only|(?:worldwide|free) shipping)/i;
const ABOUT_SHOPS =
  /屋|ショップ|店|動物園|水族館|カフェ|スポット|会える|場所|\b(?:shops|stores|places|spots|caf[eé]s|zoos|aquariums|markets|where to)\b/i;
const A_SHOP =
  /お店|古着屋|専門店|セレクトショップ|\b(?:a|best|little|this|favou?rite) (?:\w+ )?(?:shop|store|boutique)\b/;
const FICTION =
  /架空|(?:ドラマ|映画|小説|漫画|アニメ)[「『]|読了|連作|第\d+話|あつ森|どうぶつの森|マイクラ|ミニチュア|\b(?:fictional|novel|minecraft|animal crossing|the sims|stardew|lego|miniature)\b/i;

const ON_LOCATION = /ロケ地|聖地|モデルにな|filming location/i;
const PROPER_NAME = /^[A-Z]\S*(?: [^a-z]\S*)+$/;

function listedName({ title }: Post): string | null {
  return LISTING_SITE.test(title)
    ? nameInLine(title.replace(/の(?:ご予約|予約|口コミ|メニュー|写真|地図).*/, ''))
    : null;
}

/** The name in a post that is known to be about a place, from the surest sign down. */
function likeliestName(post: Post, block: Block | undefined, mentions: Mention[]): string | null {
  if (block?.isStated) return block.shopName;
  const hasAddress = Boolean(block?.address);
  const heading = block?.shopName ?? (hasAddress ? null : unaddressedName(post.lines));
  if (heading && soundsLikePlace(heading) && !isGeneric(heading)) return heading;
  const mention = bestMention(mentions);
  const beatsHeading =
    mention &&
    mention.score >= CERTAIN &&
    !block?.isSetApart &&
    !nameKey(heading ?? '').includes(nameKey(mention.name));
  return (
    ownName(post, hasAddress) ??
    (beatsHeading ? mention.name : heading) ??
    mention?.name ??
    guessName(post, mentions, hasAddress)
  );
}

/** The name in a post about a pet, an outfit or anything else, where a pin or a name is seldom a place to go. */
function unmistakableName(
  post: Post,
  block: Block | undefined,
  mentions: Mention[],
  genre: BuiltInGenre,
): string | null {
  const stated = block?.shopName;
  const isLabelled = post.lines.some((line) => line.field === 'name' && line.text);
  if (stated && (isLabelled || soundsLikePlace(stated) || PROPER_NAME.test(stated))) return stated;
  if (NOT_GOING_OUT.test(post.text)) return null;
  const { name = '', score = 0 } = bestMention(mentions) ?? {};
  const isVisited = A_SHOP.test(post.text) || (genre === 'Animals' && PROPER_NAME.test(name));
  const least = isVisited || (genre === 'Animals' && /(?:動物園|水族[館園]|牧場)$/.test(name)) ? CERTAIN - 1 : CERTAIN;
  if (score >= least && (isVisited || soundsLikePlace(name))) return name;
  return [ownName(post, false), unaddressedName(post.lines)].find((other) => other && soundsLikePlace(other)) ?? null;
}

/** `genre` is that of the words alone. The less a genre has to do with going out, the more a name needs to count. */
export function readPlaces(post: Post, genre: BuiltInGenre): Place[] {
  const { lines, text } = post;
  const blocks = readBlocks(lines);
  const hasAddress = blocks.some((block) => block.address);
  if (!hasAddress && (genre === 'Cooking' || (FICTION.test(text) && !ON_LOCATION.test(text)))) return [];

  const story = lines.filter((line) => line.field !== 'detail').map((line) => line.text);
  const handles = text.match(/@[\w.]{3,30}/g)?.slice(0, MAX_PLACES) ?? [];
  const mentions = readMentions(story, [...post.hashtags, ...handles, ...post.authors]);
  const isOuting = genre === 'Travel' || (genre === 'Food' && !NOT_GOING_OUT.test(text));
  const plainBlocks = blocks.filter(({ shopName, address }) => address || soundsLikePlace(shopName ?? ''));
  if (isOuting || plainBlocks.length > 1 || ABOUT_SHOPS.test(story.slice(0, 4).join(' '))) {
    const several = readRoundUp(lines, blocks, mentions);
    if (several.length > 1) return several.slice(0, MAX_PLACES);
  }

  const [block] = blocks;
  const address = block?.address ?? null;
  const shopName =
    listedName(post) ??
    (isOuting || address ? likeliestName(post, block, mentions) : unmistakableName(post, block, mentions, genre));
  return shopName || address ? [{ shopName, address }] : [];
}
