/** Finds every run of words in a text that is the name of some place. */
import { isAbroad, placesNamed, type GazetteerFile, type IdRange, type Place } from './places';
import { FIRST_TOWN, type Form } from './schema';
import { romajiKey } from './spelling';
import { isBreak, type Span, type Word } from './words';

export interface Mention extends Span {
  place: Place;
  form: Form;
}

/** A key to look up, and the places that it may stand for: romaji are spelled loosely, other languages are not. */
interface Spelling extends Span {
  key: string;
  where: 'japan' | 'abroad' | 'anywhere';
  /** True if the key is not quite what was written. */
  altered?: boolean;
}

export const STATION_WORD = /^(?:駅|station|sta|stn|eki)$/;
const LONGEST_NAME = { japanese: 14, letters: 6 };
/** A text that could mean more places than this is a list of names and no address, and would be slow to weigh. */
const MOST_MENTIONS = 2000;
const KOREAN_SUFFIX = /(?:특별자치[시도]|특별시|광역시|[시군])$/;

function spellingsIn(words: Word[]): Spelling[] {
  const spellings: Spelling[] = [];
  words.forEach((first, start) => {
    if (first.script === 'digits') return;
    let key = '';
    for (let end = start + 1; end <= start + LONGEST_NAME[first.script]; end++) {
      const word = words[end - 1];
      if (!word || (key && word.gap === 'comma')) break;
      if (word.script !== first.script && word.script !== 'digits') break;
      key += word.text;
      if (word.script === 'japanese') spellings.push({ key, start, end, where: 'anywhere' });
      if (word.script !== 'letters') continue;
      spellings.push({ key, start, end, where: 'abroad' }, { key: romajiKey(key), start, end, where: 'japan' });
      if (KOREAN_SUFFIX.test(key)) spellings.push({ key: key.replace(KOREAN_SUFFIX, ''), start, end, where: 'abroad' });
    }
  });
  return spellings;
}

async function lookUp(file: GazetteerFile, spellings: Spelling[], ranges: IdRange[]): Promise<Mention[]> {
  const byKey = new Map<string, Spelling[]>();
  for (const spelling of spellings) {
    const same = byKey.get(spelling.key);
    if (same) same.push(spelling);
    else byKey.set(spelling.key, [spelling]);
  }
  const mentions: Mention[] = [];
  for (const { key, form, place } of await placesNamed(file, [...byKey.keys()], ranges)) {
    for (const { start, end, where, altered } of byKey.get(key) ?? []) {
      if (where !== (isAbroad(place) ? 'japan' : 'abroad'))
        mentions.push({ start, end, place, form: altered ? 'other' : form });
    }
    if (mentions.length > MOST_MENTIONS) return [];
  }
  return mentions;
}

const VOICING: Record<string, string> = {
  k: 'g',
  g: 'k',
  s: 'z',
  z: 's',
  t: 'd',
  d: 't',
  h: 'b',
  b: 'h',
  sh: 'j',
  j: 'sh',
  ts: 'z',
  f: 'b',
};

/** Locals and lists often disagree on whether one consonant is voiced: Fukasawa or Fukazawa. */
function withOtherVoicing(spelling: Spelling): Spelling[] {
  const { key, where, start, end } = spelling;
  if (where !== 'japan' || end - start > 3 || key.length < 6) return [spelling];
  const others = [...key.matchAll(/(?<=..[aiueon])(?:sh|ts|[kgsztdhbjf])(?=[aiueo])/g)].map(
    ({ 0: consonant, index }) => key.slice(0, index) + VOICING[consonant] + key.slice(index + consonant.length),
  );
  return [spelling, ...others.map((other) => ({ ...spelling, key: other, altered: true }))];
}

/** Mentions of anything but Japan's towns, which share their names too widely to be looked up without an area. */
export function findMentions(file: GazetteerFile, words: Word[]): Promise<Mention[]> {
  const spellings = spellingsIn(words).flatMap((spelling) =>
    STATION_WORD.test(words[spelling.end]?.text ?? '') ? withOtherVoicing(spelling) : spelling,
  );
  return lookUp(file, spellings, [[0, FIRST_TOWN - 1]]);
}

/** People leave out a town's 町, add one, or read it the other way. */
function otherEndings(words: Word[], spelling: Spelling): Spelling[] {
  if (!isBreak(words, spelling.end)) return [];
  const stem = spelling.key.replace(/(?:町|通り?|cho|machi)$/, '');
  const endings = spelling.where === 'japan' ? ['', 'cho', 'machi'] : ['', '町', '通', '通り'];
  const others = stem.length < 2 ? [] : endings.map((ending) => stem + ending).filter((key) => key !== spelling.key);
  return others.map((key) => ({ ...spelling, key, altered: true }));
}

export function findTowns(file: GazetteerFile, words: Word[], ranges: IdRange[]): Promise<Mention[]> {
  const spellings = spellingsIn(words).filter(({ where }) => where !== 'abroad');
  return lookUp(
    file,
    spellings.flatMap((spelling) => [...withOtherVoicing(spelling), ...otherEndings(words, spelling)]),
    ranges,
  );
}
