import { LIMITS, type BuiltInGenre } from '../../model';
import { fold } from '../../text/fold';
import { tagName } from '../../text/tidy';
import type { Found } from './words/lexicon';
import { findTopicWords, type Sense, type Topic } from './words/topics';

const MAX_TAGS = 5;
const MAX_HASHTAGS = 60;
const HASHTAG = /(?<![\w&/])(?:#[\p{L}\p{M}\p{N}_]+)+/gu;
const REACH_BAIT =
  /^(?:pr|ad|ads|sponsored|gifted|invited?|fyp.*|foryou.*|fy|viral.*|trend(?:ing)?|explore(?:r|page)?|reels?|shorts?|love|like|happy|cute|beautiful|yum(?:my)?|[fl]4[fl]|広告|提供|宣伝|案件|リール|タイアップ|プロモーション|광고|협찬|\d+)$|follow|like4|likefor|insta|gram$|tiktok|youtube|oftheday|porn|繋が|つなが|フォロ|いいね|拡散|おすすめ|オススメ|バズ|[スグ]タグラム|インスタ|映え|맞팔|선팔|좋아요|소통|스타그램/;

const TOPICS: Record<BuiltInGenre, Topic[]> = {
  Cooking: ['cooking', 'dish'],
  Food: ['dining', 'dish'],
  Travel: ['travel'],
  Animals: ['animals'],
  Fashion: ['fashion'],
  Other: ['other'],
};

export const hashtagsOf = (text: string): string[] =>
  (text.match(HASHTAG) ?? []).flatMap((run) => run.slice(1).split('#')).slice(0, MAX_HASHTAGS);

/** The hashtags that name a topic, then the other hashtags, then the words of its genre that the post uses most. */
export function readTags(
  hashtags: string[],
  words: Found<Sense>[],
  genre: BuiltInGenre,
  shopNames: string[],
): string[] {
  const useful = hashtags.map(tagName).filter((tag) => tag.length <= LIMITS.tagName && !REACH_BAIT.test(tag));
  const topical = useful.filter((tag) => findTopicWords(`#${tag}`).some(({ meaning }) => meaning.weight > 0));
  const uses = new Map<string, number>();
  for (const { word, meaning } of words)
    if (meaning.role !== 'cue' && TOPICS[genre].includes(meaning.topic))
      uses.set(word, (uses.get(word) ?? 0) + meaning.weight);
  const topics = [...uses]
    .sort((a, b) => b[1] - a[1])
    .map(([word]) => word)
    .filter((word) => !topical.some((tag) => tag.includes(word)));

  const key = (text: string): string => fold(text).replace(/ /g, '');
  const taken = new Set(shopNames.map(key));
  const tags: string[] = [];
  for (const tag of [...topical, ...useful, ...topics]) {
    if (tags.length === MAX_TAGS) break;
    if (!taken.has(key(tag))) tags.push(tag);
    taken.add(key(tag));
  }
  return tags;
}
