import { isArea } from './areas';
import { isEastAsian } from './cues';
import { isGeneric, NAMING_END, NAMING_START, soundsLikeDish, soundsLikePlace, venueOf } from './names';
import { findTopicWords } from './words/topics';

/** A stretch of a line that could be a name, and how much its form alone suggests one. */
export interface Span {
  text: string;
  start: number;
  end: number;
  score: number;
}

const QUOTED = /[「『【《〈〖“"]([^「『【」』】》〉〗”"]{1,40})[」』】》〉〗”"]/g;
const HANDLE_OR_TAG = /(?<![\w.])@(\w(?:[\w.]{0,28}\w)?)|#([^\s#]{2,30}?)(?= ?さん| [にへでの])/g;
const WORD = "[A-ZÀ-Ý][\\wÀ-ſ'’-]{0,24}";
const CAPITALISED = new RegExp(
  `(?<![\\w@#'’/.-])(?:(?:St|Mt|Mr|Dr)\\. )?${WORD}(?: (?:(?:&|\\+|of|the|de|la|le|du|del|di|da|do|no|y|e|et) ){0,2}${WORD}){0,5}`,
  'g',
);
const OPENER =
  /^(?:(?:I|I'm|I've|We|My|Our|This|That|It|If|So|But|And|Just|Finally|Today|Yesterday|Last|When|Then|A|An|At|In|To|From|Find|Try|Tried|Trying|Skip|Avoid|Book|Use|Get|Take|Bring|Buy|Check|Ask|Pack|Go|Make|Visit|Visited|Visiting|Inside|Is|Why|How|What|Best|POV|(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)days?|January|February|March|April|June|July|August|September|October|November|December|Christmas)(?: |$))+/;

/** What follows a Japanese or Korean name that has no quotes. */
const PARTICLE =
  / ?(?:さん|(?:[にへ]|まで)(?:初めて|また)?(?:行|いっ|来|伺|お邪魔|寄|立ち寄|泊|宿泊|訪|参拝|お参り|お世話|登|到着|着い)|に\d泊|を(?:予約|訪)|へ(?![ぁ-ん])|にて|という|って(?=いう|お?店|[^ぁ-ん])|と申します|で(?![しもは])|(?<=[^ぁ-ん])(?:行っ|寄っ|を見に|[のはがを])|の(?=[^ぁ-ん])|[、。,!]|(?=[\u2600-\u27bf\ud800-\udbff])|$|에서|에 (?:다녀|갔|왔))/g;
/** Where the words that lead up to such a name end. */
const LEAD_IN =
  /[、。!?,:()「」『』【】#@~\u2190-\u2bff\ud800-\udfff]|にある|のは|(?<=[^ぁ-んの])(?:[はでとにをがも]|から|がてら|[ぁ-ん]{0,7}(?:[たるなてに]|(?<=[^ぁ-ん]|[しなたいさかるすまわ])い|たら))(?=[^ぁ-ん])|(?<=[^ぁ-ん]{2}|[^ぁ-ん]て)で?は|(?<=[ぁ-ん])[はでにをが](?=[^ぁ-ん])|^(?:今日|昨日|先日|毎回|今回)は?|(?<=[ぁ-ん])ので|毎回|結局|早速|やっぱり|やっぱ|ぜひ|ずっと|ようやく|やっと|ついに|(?<=[가-힣]) |[的嘅咗]|去[了吃]|[來来]到|[這这][家間]|\d[軒件]目の/g;
const SPACED_NAME =
  /(?<=[ぁ-ー一-鿿]) ((?![でへにをがのは][^ぁ-ん])[々ぁ-ー一-鿿]{2,9}?)(?=さん|[でへをが]|[のは][^ぁ-ん]{2}|(?<=[^ ]{3})の[^、。]{3}|に(?:[行来伺泊寄]|お世話|お邪魔)|って|[、。!(@→\u2600-\u27bf\ud800-\udbff]|$)/g;
const NAME_LIKE = /[A-Za-z]{2}$|・[ァ-ー]{1,10}$|(?:にある|去吃)[^、。,]{2,12}$/;
const GOING = /へ|[行伺寄]|お邪魔|さん/;
const MAX_PARTICLES = 24;
const PERSON = /(?:[皆客奥娘供母父姉兄婆爺那員主人将長達友輩]|たく|みな|シェフ|スタッフ|オーナー)$/;

/** The name at the end of a clause, and whether an area was named ahead of it. */
function closingName(clause: string): { name: string; isLocated: boolean } {
  const prefixed = NAMING_START.exec(clause.replace(/^.*[、。!?]/, ''));
  // A name in hiragana hides the particles, so an area is the surer boundary: 蔵前のはるや.
  const [, area = '', kana = ''] = /([^ぁ-ん、。 ]{2,8})の([ぁ-ん][ぁ-んー]{1,6}[^ぁ-ん、。]{0,4})$/.exec(clause) ?? [];
  if (isArea(area) && !/^[おご]/.test(kana)) return { name: kana, isLocated: true };
  let name = clause.split(LEAD_IN).pop()?.trim() ?? '';
  const parts = /^(.{1,14}?)(?:の| (?![A-Za-z]))(.{2,})$/.exec(name);
  const [, head = '', rest = ''] = parts ?? [];
  const isLocated = isArea(head);
  if (
    isLocated ||
    (parts && name.charAt(head.length) === 'の' && !soundsLikeDish(head) && (!prefixed || isGeneric(head)))
  )
    name = rest;
  const described = prefixed?.input.slice(prefixed.index) ?? '';
  const isWhole = described.length > name.length && described.length < 14 && !/[はでにをが][^ぁ-ん]/.test(described);
  return { name: isWhole && !/^\S{2,4}の/.test(described) ? described : name, isLocated };
}

/** A shop may be named for what it sells, with no space: ラーメン大吉, うなぎの松川. */
function namesItsDish(name: string): boolean {
  const [sold] = findTopicWords(name);
  return (
    sold?.meaning.topic === 'dish' &&
    name.startsWith(sold.word) &&
    !/(?:フェス|祭り?|教室|売り?場|作り|狩り)$/.test(name)
  );
}

function unquoted(line: string): Span[] {
  return [...line.matchAll(PARTICLE)].slice(0, MAX_PARTICLES).flatMap(({ 0: particle, index: end }) => {
    const clause = line.slice(Math.max(0, end - 36), end);
    // These follow any noun, so the words before them must look like a name already.
    const isCommon = /^[のはがを、。,!]?$/.test(particle);
    if (
      isCommon &&
      !NAMING_END.test(clause.slice(-5)) &&
      !NAME_LIKE.test(clause) &&
      venueOf(clause.slice(-6)) === null &&
      !NAMING_START.test(clause.slice(-12))
    )
      return [];
    const { name, isLocated } = closingName(clause);
    if (name.length < 2 || PERSON.test(name) || /^\d|^この|^その|^お[店宿]/.test(name)) return [];
    const ahead = clause.slice(0, -name.length);
    // Chinese has no particles, so a clause is a name only after words like "went to".
    if (isCommon && !/[ぁ-ヶ]/.test(line) && !/[的嘅咗去了吃到家間间]$/.test(ahead)) return [];
    const trade = particle.startsWith('에') ? /[가-힣]{2,5} $/.exec(ahead)?.[0] : undefined;
    if (trade && venueOf(trade)) return [{ text: trade + name, start: end - (trade + name).length, end, score: 0 }];
    const isForeign = /^[A-Za-z].{3}|^[ァ-ー]+・[ァ-ー・]+$/.test(name);
    const isDistinctive =
      isForeign ||
      (GOING.test(particle) && namesItsDish(name)) ||
      soundsLikePlace(name) ||
      (soundsLikeDish(name) && (particle === '에서' || /去吃?$/.test(ahead)));
    const isIntroduced = /さん|いう|って|にて/.test(particle) || /にある.?$/.test(ahead);
    if (!isDistinctive && !isLocated && !isIntroduced) return [];
    const score = (isForeign && /[ ・]/.test(name) ? 0.4 : isDistinctive ? -0.4 : -1.1) + (isLocated ? 1.7 : 0);
    return [{ text: name, start: end - name.length, end, score }];
  });
}

/** Japanese has no spaces between words, so one after a trade marks a name: うどん 麦の穂. */
function spaced(line: string): Span[] {
  return [...line.matchAll(SPACED_NAME)].flatMap(({ 1: given = '', index }) => {
    const trade = closingName(line.slice(Math.max(0, index - 16), index)).name.replace(
      /^.*(?:[ の]|[^ぁ-ん][はに](?=..))/,
      '',
    );
    const isTrade = soundsLikePlace(trade) || soundsLikeDish(trade) || /.[処所舗]$/.test(trade);
    const text = `${trade} ${given}`;
    return trade && trade.length <= 8 && !isGeneric(given)
      ? [{ text, start: index - trade.length, end: index + 1 + given.length, score: isTrade ? 1.2 : -0.3 }]
      : [];
  });
}

function capitalised(line: string): Span[] {
  // In A Headline Like This, capitals tell nothing.
  const isHeadline = line.split(' ').length > 5 && !/ [a-z]{4}|[.,] /.test(line);
  return [...line.matchAll(CAPITALISED)].flatMap(({ 0: run, index }) => {
    const name = run.replace(/^.* (?:At|Inside) /, '').replace(OPENER, '');
    const start = index + run.length - name.length;
    const text = name.replace(/ (?:In|Is|Review|I)\b.*/, '');
    if (!text || /^(?:St|Rd|Ave|Street|Road|Avenue|Station|The)$/.test(text.slice(text.lastIndexOf(' ') + 1)))
      return [];
    const opensSentence = /(?:^|[.!?] )$/.test(line.slice(Math.max(0, start - 2), start));
    return [
      {
        text,
        start,
        end: start + text.length,
        score: (text.includes(' ') ? 0.5 : opensSentence ? -0.9 : 0) - (isHeadline ? 1 : 0),
      },
    ];
  });
}

export function spansOf(line: string): Span[] {
  const quoted = [...line.matchAll(QUOTED)].map(({ 0: whole, 1: inside = '', index }) => ({
    text: inside.replace(/\(.*/, ''),
    start: index,
    end: index + whole.length,
    score: /^[「『]/.test(whole) ? 1.5 : index > 0 ? 1 : 0.5,
  }));
  const linked = [...line.matchAll(HANDLE_OR_TAG)].map(({ 0: whole, 1: handle, 2: tag = '', index }) => ({
    text: handle ?? tag,
    start: index,
    end: index + whole.length,
    score: handle ? (index === 0 ? 1.9 : 0) : 1,
  }));
  const story = line.replace(/(?:^| )#.*#.*/, '');
  const spans: Span[] = [...quoted, ...linked];
  for (const found of isEastAsian(line) ? [spaced(story), unquoted(story)] : [capitalised(line)]) {
    spans.push(...found.filter(({ start, end }) => !spans.some((span) => start < span.end && end > span.start)));
  }
  return spans.sort((a, b) => a.start - b.start);
}
