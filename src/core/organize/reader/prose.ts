import { isArea } from './areas';
import { asName, isGeneric, soundsLikeDish, soundsLikePlace } from './names';

/** A name in running text. From 2 the wording points to a place; from 4 it leaves little doubt. */
export interface Mention {
  name: string;
  score: number;
}

export const LIKELY = 2;
export const CERTAIN = 4;

type Cue = [pattern: RegExp, score: number];

const VENUE = '店|屋|カフェ|喫茶|食堂|酒場|レストラン|ビストロ|バー|ベーカリー|ホテル|旅館|宿|施設|スポット|ショップ|老舗|園|館|寺|神社|銭湯';
const JAPANESE_BEFORE: Cue[] = [
  [/(?:にある|に佇む|に構える|にできた|に出来た|オープンした|OPENした|行ったのは|訪れたのは|伺ったのは|泊まったのは|お邪魔したのは|紹介するのは|お店は|その名も)[、 ]?$/, 3],
  [new RegExp(`(?:${VENUE})(?:さん)?[、 ]?$`), 2],
  [/📍 ?$/, 3],
];
const JAPANESE_AFTER: Cue[] = [
  [/^ ?さん/, 2],
  [/^ ?(?:さん)?(?:[にへ](?:初めて|また|も)?(?:行|い[っき]|来|伺|お邪魔|おじゃま|寄|立ち寄|泊|宿泊|訪|初訪|再訪|参拝|お参り|潜入)|を(?:訪|予約|参拝)|へ(?![ぁ-ん])|にて)/, 3],
  [new RegExp(`^ ?(?:さん)?(?:という|っていう|って)\\S{0,8}?(?:${VENUE})`), 3],
  [/^ ?(?:さん)?(?:で(?![すしもは])|が.{0,12}オープン)/, 1.5],
  [/^ ?(?:さん)?の/, 0.5],
  [/^ ?(?:を(?:注文|頼|いただ|頂|食べ|購入|買|作|使|読|観|見)|と(?:言|い[っわ]|思|聞)|って(?:言|思|聞)|\(?[¥\d,]+円|¥)/, -3],
];
const ENGLISH_BEFORE: Cue[] = [
  [/\b(?:called|named|welcome to) $/i, 2],
  [/\b(?:at|inside) (?:the )?$/i, 2],
  [/\b(?:(?:stay(?:ed|ing)?|ate|dinner|lunch|brunch|breakfast|drinks|coffee|table|nights?|morning|afternoon|day) at|visit(?:ed|ing)?|check(?:ed|ing)? (?:out|into)|popped into|stopp(?:ed|ing) (?:by|at|into)) (?:the )?$/i, 2],
  [/\b(?:(?:went|go|going|head|headed|back|made it|trip|visit|me|us|up|out|hiked?) to|tried|trying|try|found|discovered|reviewing|review of) (?:the )?$/i, 2],
  [/\b(?:from|to|is|about) (?:the )?$/i, 1],
  [/📍 ?$/, 3],
  [/\b(?:by|with|w\/|thanks(?: to)?|thank you|credit|cc|via|follow|wearing|ft\.?|feat\.?|cr|photo|and my \w+):? $|(?:📷|📸|🎥):? ?$/i, -4],
  [/\b(?:in|on|near|of) $/i, -1.5],
];
const ENGLISH_AFTER: Cue[] = [
  [/^,? (?:in|on|near|off) (?:the )?[A-Z]|^, [A-Z]{1,2}\d/, 1.5],
  [/^(?: (?:in|on) [A-Z][\w ]{2,24}?)?,? (?:is (?:a|an|the|one|my|hands|worth|tucked|hidden)|has (?:just|the|been|opened)|(?:just |now )?opened|serves|does|makes|might be|never)\b/, 1.5],
  [/^ review\b/i, 2],
];

const weigh = (cues: Cue[], text: string): number =>
  cues.reduce((sum, [pattern, score]) => (pattern.test(text) ? sum + score : sum), 0);

const QUOTED = /[「『【《〈“"]([^「『【」』】》〉”"]{1,40})[」』】》〉”"]/g;
const HANDLE_OR_TAG = /(?<![\w.])@(\w(?:[\w.]{0,28}\w)?)|#([^\s#]{2,30}?)(?= ?さん| [にへでの])/g;
const WORD = "[A-ZÀ-Ý][\\wÀ-ÿō'’-]{0,24}";
const CAPITALISED = new RegExp(`(?<![\\w@#'’/.])(?:(?:St|Mt|Mr|Dr)\\. )?${WORD}(?: (?:(?:&|\\+|and|of|the|de|la|du|del|di|da) ){0,2}${WORD}){0,5}`, 'g');
const OPENER =
  /^(?:(?:I|I'm|I've|We|My|Our|This|That|It|If|So|But|And|Just|Finally|Today|Yesterday|Last|When|Then|A|An|At|In|To|From|Try|Tried|Trying|Visit|Visited|Visiting|Inside|Is|Why|How|What|Best|POV|(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day|January|February|March|April|June|July|August|September|October|November|December|Christmas|Amazon|IKEA|Costco|Target|Walmart|Netflix)(?: |$))+/;
/** A run of Japanese or Latin words that a particle shows to be a destination. */
const UNQUOTED =
  /(?<=^|[、。!? \ud800-\udfff]|[のるたはで])((?:[A-Za-z][A-Za-z&'. ]{1,30}|[々ァ-ー一-鿿・]{1,14})(?:[ の]?[々ァ-ー一-鿿A-Za-z]{1,12}){0,1}?(?: ?(?:(?![のにへでとはがを])[ぁ-ん])[ぁ-ん]{1,5}?)?)(?= ?(?:さん|[にへ](?:行|来|伺|お邪魔|寄|立ち寄|泊|宿泊|訪|参拝|お参り)|へ(?![ぁ-ん])|にて|という|っていう|で(?![すしもは])))/g;
const AFTER_LEAD_IN = /(?:にある|にできた|オープンした|(?:行った|訪れた|伺った|泊まった)のは)[、 ]?([^、。!?「『【#@\ud800-\udfff]{2,24}?)(?=さん|[にへ](?:行|来|伺|お邪魔|泊)|[へで。!、\ud800-\udfff]|という|$)/g;
const PERSON = /(?:[皆客奥娘供母父姉兄婆爺那員主人将長達友輩フー]|[屋家]|たく|みな)$/;

function withoutArea(run: string): string {
  const [, area = '', rest = ''] = /^(.{1,10}?)[の ](.+)$/.exec(run) ?? [];
  return isArea(area) || /^(?:今日|昨日|先日|週末|近所|念願|噂|話題|人気|憧れ|久々|駅前|駅近)$/.test(area) ? rest : run;
}

function mentionsInLine(line: string): Mention[] {
  const mentions: Mention[] = [];
  const isJapanese = /[ぁ-ヶ一-鿿]/.test(line);
  function consider(text: string, start: number, end: number, base: number): void {
    const [before, after] = [line.slice(Math.max(0, start - 30), start), line.slice(end, end + 50)];
    const cues = isJapanese
      ? weigh(JAPANESE_BEFORE, before) + weigh(JAPANESE_AFTER, after)
      : weigh(ENGLISH_BEFORE, before) + weigh(ENGLISH_AFTER, after);
    const name = base + cues > -1 ? asName(text) : null;
    if (!name) return;
    const isSight = /^.{2,}(?:[園館寺宮城滝湖岬]|神社|大社)$| (?:Zoo|Aquarium|Museum|Castle|Palace|Temple|Shrine)$/.test(name);
    if (!isSight && isGeneric(name)) return;
    const sound = soundsLikePlace(name) ? 1.5 : soundsLikeDish(name) ? -1.5 : 0;
    mentions.push({ name, score: base + cues + sound });
  }

  for (const { 0: whole, 1: inside = '', index } of line.matchAll(QUOTED)) {
    const base = /^[「『]/.test(whole) ? 1.5 : index > 0 ? 1 : 0.5;
    consider(inside.replace(/\(.*/, ''), index, index + whole.length, base);
  }
  for (const { 0: whole, 1: handle, 2: tag, index } of line.matchAll(HANDLE_OR_TAG)) {
    consider(handle ?? tag ?? '', index, index + whole.length, handle ? (index === 0 ? 1.9 : -0.1) : 1);
  }
  if (!isJapanese) {
    for (const { 0: run, index } of line.matchAll(CAPITALISED)) {
      const name = run.replace(/^.* (?:At|Inside) /, '').replace(OPENER, '');
      const start = index + run.length - name.length;
      const short = name.replace(/ (?:In|Is|Review|and I)\b.*/, '');
      const opensSentence = /(?:^|[.!?] )$/.test(line.slice(Math.max(0, start - 2), start));
      if (short) consider(short, start, start + short.length, short.includes(' ') ? 0.3 : opensSentence ? -0.9 : 0);
    }
    return mentions;
  }
  for (const { 0: whole, 1: run = '', index } of line.matchAll(AFTER_LEAD_IN)) {
    consider(run, index + whole.length - run.length, index + whole.length, /[ぁ-ん][一-鿿ァ-ー]/.test(run) ? -3 : -1);
  }
  if (!/さん|[にへ][行来伺お寄立泊宿訪参]|へ|にて|いう|で/.test(line)) return mentions;
  for (const { 1: run = '', index } of line.matchAll(UNQUOTED)) {
    const name = withoutArea(run);
    const isDistinctive = soundsLikePlace(name) || /^[A-Za-z]/.test(name);
    const base = PERSON.test(name) && !/^.{2,}[屋家]$/.test(name) ? -3 : isDistinctive ? -0.5 : -1.6;
    consider(name, index + run.length - name.length, index + run.length, base + (name === run ? 0 : 1));
  }
  return mentions;
}

/** Every name that the lines mention, in order. One that a hashtag repeats counts for more. */
export function readMentions(lines: string[], hashtags: string[] = []): Mention[] {
  const tags = new Set(hashtags.map((tag) => tag.toLowerCase()));
  return lines.flatMap(mentionsInLine).map(({ name, score }) => ({
    name,
    score: tags.has(name.toLowerCase().replace(/[ '’&・]/g, '')) ? score + 1.2 : score,
  }));
}

export function bestMention(lines: string[], hashtags: string[] = []): Mention | null {
  let best: Mention | null = null;
  for (const mention of readMentions(lines, hashtags)) if (mention.score > (best?.score ?? 0)) best = mention;
  return best && best.score >= LIKELY ? best : null;
}
