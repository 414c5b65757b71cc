import type { BuiltInGenre } from '../../model';
import { isPlainlyPlace, type Block } from './blocks';
import { likeliestName, listedName, NOT_GOING_OUT, unmistakableName } from './choice';
import type { Post } from './guesses';
import type { Place } from './place';
import { CERTAIN, readMentions, type Mention } from './prose';
import { readRoundUp } from './roundups';
import { findAreaWords } from './words/areas';
import { findTopicWords, isMakeBelieve } from './words/topics';

const MAX_PLACES = 30;
const ABOUT_SHOPS =
  /屋|ショップ|店|動物園|水族館|カフェ|スポット|会える|場所|\b(?:shops|stores|boutiques|places|spots|caf[eé]s|zoos|aquariums|farms|sanctuaries|markets|crawl|where (?:to|I))\b/i;
const INVITATION =
  /営業|開店|オープン|お越し|お待ち|行っ|来[てま店]|にある|会場|\b(?:open|visit|come|find|join|see you|pop.?up|hours|walk|located|went|stop by)/i;
const FICTION = /(?:ドラマ|映画|小説|漫画|アニメ)[「『]|第\d+話/;
const ON_LOCATION = /ロケ地|聖地|モデルにな|filming location/i;

/** A song or a print may be called "Night Café": something beside the name must speak of going out. */
function isBorneOut(name: string, { text, lines }: Post, mentions: Mention[]): boolean {
  const rest = text.split(name).join(' ');
  return (
    lines.some((line) => line.field) ||
    mentions.some((mention) => mention.name === name && mention.score > CERTAIN - 1) ||
    findAreaWords(rest).length > 0 ||
    findTopicWords(name).some(({ meaning }) => meaning.topic === 'dish') ||
    findTopicWords(rest).some(({ meaning }) => meaning.topic !== 'other')
  );
}

/** An address deep in a paragraph that invites no one is a company's, as on the page of a product. */
const isSmallPrint = ({ lines, text }: Post): boolean =>
  !INVITATION.test(text) &&
  lines.every(({ address, field, mark }) => !address || (!field && !mark && address.before.length > 50));

/**
 * The less a post's `genre` has to do with going out, the more a name needs to count. So too where it `isInDoubt`:
 * a cook names the restaurant that a dish comes from, and a pet's owner jokes about hotels.
 */
export function readPlaces(post: Post, blocks: Block[], genre: BuiltInGenre, isInDoubt: boolean): Place[] {
  const { lines, text } = post;
  const hasAddress = blocks.some((block) => block.address);
  const isStated = genre === 'Other' ? blocks.some(isPlainlyPlace) : blocks.length > 0;
  const isMadeUp = !isStated && (FICTION.test(text) || isMakeBelieve(text)) && !ON_LOCATION.test(text);
  if (isMadeUp || (genre === 'Cooking' && !hasAddress)) return [];
  const isOuting = genre === 'Travel' || (genre === 'Food' && !NOT_GOING_OUT.test(text));
  if (hasAddress && !isOuting && isSmallPrint(post)) return [];

  const story = lines.filter((line) => line.field !== 'detail').map((line) => line.text);
  const handles = text.match(/@[\w.]{3,30}/g)?.slice(0, MAX_PLACES) ?? [];
  const mentions = readMentions(story, [...post.hashtags, ...handles, ...post.authors]);
  const several = readRoundUp(lines, blocks, mentions).slice(0, MAX_PLACES);
  const isAboutPlaces =
    isOuting ||
    ABOUT_SHOPS.test(story.slice(0, 4).join(' ')) ||
    several.filter(isPlainlyPlace).length > Math.max(1, several.length / 2);
  if (several.length > 1 && isAboutPlaces) return several;

  const [block] = blocks;
  const address = block?.address ?? null;
  const isExpected = address !== null || (isOuting && !isInDoubt);
  const shopName =
    listedName(post) ??
    (isExpected ? likeliestName(post, block, mentions) : unmistakableName(post, block, mentions, genre));
  if (shopName && !block && !isBorneOut(shopName, post, mentions)) return [];
  return shopName || address ? [{ shopName, address }] : [];
}
