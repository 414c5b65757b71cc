/** The wording around a name that shows whether it is a place the author went to. */
type Cue = [pattern: RegExp, score: number];

const VENUE =
  '店|屋|カフェ|喫茶|食堂|酒場|レストラン|ビストロ|バー|ベーカリー|ホテル|旅館|宿|施設|スポット|ショップ|老舗|園|館|寺|神社|銭湯';

const JAPANESE_BEFORE: Cue[] = [
  [
    /(?:にある|に佇む|に構える|にでき(?:た|ていた)|に出来た|(?:オープン|OPEN)した|(?:行った|訪れた|伺った|泊まった|お邪魔した|紹介する|向かった)のは|お店は|その名[もは]|お?目当ては|目的地は|(?:教えて|連れて行って)もらった|[軒件]目[はの]|入った|見つけた|立ち寄った)[、 ]?$/,
    3,
  ],
  [new RegExp(`(?:${VENUE})(?:さん)?[、 の]?$`), 2],
  [/(?:気になって(?:い)?た|行きたかった|念願の|行きつけの|近くの|駅前の|[市区町駅]の)[、 ]?$/, 1.5],
  [/📍 ?$/, 3],
  [/(?:的|嘅|去[了吃]?|咗|來到|来到|這家|这家|這間)$/, 1.5],
  [/(?:📷|📸|撮影|[Pp]hoto|by|with|友達の|友人の|モデル):? ?$/, -4],
];
const JAPANESE_AFTER: Cue[] = [
  [/^ ?さん(?!と|から|に(?:教|聞|撮))/, 2],
  [
    /^ ?(?:さん)?(?:(?:[にへ]|まで)(?:初めて|また|も|やっと)?(?:行|い[っき]|来|伺|お邪魔|おじゃま|寄|立ち寄|[1一]?泊|宿泊|訪|初訪|再訪|参拝|お参り|お世話|登|到着|潜入|密着|入|並|通)|を(?:訪|予約|取っ|参拝|見に)|まで[。!]|へ(?![ぁ-ん])|にて|行[っき]|寄っ|に[。!])|^에 (?:다녀|갔|왔)/,
    3,
  ],
  [new RegExp(`^ ?(?:さん)?(?:という|っていう|って)\\S{0,8}?(?:${VENUE})`), 3],
  [/^ ?(?:さん)?(?:で(?![すしもは])|が.{0,12}オープン|と申します)|^에서/, 1.5],
  [
    /^の\S{0,8}(?:ラーメン|そば|うどん|カレー|定食|ランチ|モーニング|パン|ケーキ|プリン|パフェ|丼|餃子|コーヒー|スコーン|ドーナツ|かき氷|ピザ|バーガー|サンド|ティー|タルト|ラテ)/,
    1.2,
  ],
  [
    /^ ?(?:さん)?で(?:の)?(?:ランチ|ディナー|モーニング|お昼|お茶|ごはん|ご飯|朝|昼|夜|晩|食|一杯|飲|呑|休憩|ひと休み)/,
    1.5,
  ],
  [/^ ?(?:さん)?(?:の|です|[、。]|$)/, 0.4],
  [
    /^ ?(?:を(?:注文|頼|いただ|頂|食べ|購入|買|作|使|読|観|見)|と(?:言|い[っわ]|思|聞)|って(?:言|思|聞)|\(?[¥\d,]+円|¥|(?:さん|ちゃん)(?:と|に(?:教|聞|撮)|から))/,
    -3,
  ],
  [/^ ?(?:のよう|みたい|風|っぽ|をイメージ|を再現|の味|[ので]?監修|とのコラボ)/, -6],
  [
    /^[^、。「]{0,12}(?:つもり|はずが|予定が|休み|休業|と迷|満席|閉店|跡地|の(?:隣|向かい|近く|帰り|裏|姉妹)|で修[行業]|で\d+年(?![代続前])|出身|監修|から仕入)/,
    -6,
  ],
];
const ENGLISH_BEFORE: Cue[] = [
  [
    /\b(?:called|named|opened|runs|owns|founded|welcome to|(?:owner|chef|founder)s? (?:of|behind)|(?:folks|team|staff|guys|people) at) $/i,
    2.5,
  ],
  [/\b(?:at|inside|chez|bei|im|al|alla|da|au|na|en(?: el| la)?) (?:the )?$/i, 2],
  [
    /\b(?:(?:stay(?:ed|ing)?|ate|dinner|lunch|brunch|breakfast|drinks|pints?|cocktails|dessert|coffee|table|nights?|morning|afternoon|day|up|started|ended|finished) at|visit(?:ed|ing)?|check(?:ed|ing)? (?:out|into)|(?:popped|ducked|walked|wandered|stumbled|got) into|stopp(?:ed|ing) (?:by|at|into)) (?:the )?$/i,
    2,
  ],
  [
    /\b(?:(?:went|go|going|head|headed|back|made it|(?:took|brought|dragged)(?: \w+){1,3}|trip|visit|me|us|up|out|on|over|run|hiked?|drove|walk(?:ed)?) to|tried|trying|try|found|discovered|reviewing|review of|booked|(?:stayed|nights?) in) (?:the )?$/i,
    2,
  ],
  [/\b[Tt]he (?:[a-z]+ ){1,3}(?:at|from) $/, 1],
  [/\b(?:[Ff]irst (?:up|stop)[:,]?|then|finally|followed by) $/, 1.5],
  [/\b(?:from|to|is|about|it's) (?:the )?$/i, 1],
  [/📍 ?$/, 3],
  [
    /\b(?:by|with|w\/|thanks|thank you|credit|cc|via|follow|wearing|like|(?:attempt|go|take|shot)(?: \w+)? at(?: the)?|recreat\w+(?: the)?|inspired by|(?:work|works|worked|working|recorded|filmed|studied|met) at|ft\.?|feat\.?|cr|photo|my \w+|chef|than|instead of|used to be|formerly|ex|trained at|next to|opposite|behind|skip(?: the \w+ at)?|an?):? $|(?:📷|📸|🎥):? ?$/i,
    -4,
  ],
  [/\b(?:in|on|near|(?<!(?:owner|chef|founder)s? )of|off) (?:the )?$/i, -1.5],
];
const ENGLISH_AFTER: Cue[] = [
  [/^,? (?:in|on|near|off) (?:the )?[A-Z]|^,? \(?[A-Z]{1,2}\d|^.{0,20}\d\/(?:5|10)\b/, 1.5],
  [
    /^(?: (?:in|on) [A-Z][\w ]{2,24}?|, [\w ]{2,24},)?,? (?:is (?:a|an|the|one|my|hands|worth|tucked|hidden|still|back|now|open)|has (?:just|the|an?|been|[a-z]+ed)|offers|sits|lies|(?:just |now )?open(?:ed|s)|serves|does|makes|might be|never)\b/,
    1.5,
  ],
  [/^ review\b|^,? (?:is )?at \d{1,5} [A-Z]/i, 2],
  [/^ for [a-z]/, 0.7],
  [/^[ -](?:style|inspired|copycat|dupe|recipe|cookbook|at home)\b/i, -5],
  [/^[^.!?]{0,16}\bbut (?:it was|they were|the (?:line|queue|wait)|we|I|ended)/, -5],
  [/^ \d{1,3}\b(?![./:])/, -2],
  [/^ (?:was|were) (?:closed|full|shut|booked)|^ (?:said|told|recommended|took|and I (?:went|had|ate|got))\b/, -5],
];

const weigh = (cues: Cue[], text: string): number =>
  cues.reduce((sum, [pattern, score]) => (pattern.test(text) ? sum + score : sum), 0);

export const isEastAsian = (text: string): boolean => /[ぁ-ヶ一-鿿가-힣]/.test(text);

/** How strongly the words on each side of `line[start, end)` point to a place. */
export function cueScore(line: string, start: number, end: number): number {
  const [before, after] = [line.slice(Math.max(0, start - 36), start), line.slice(end, end + 50)];
  return isEastAsian(before + after)
    ? weigh(JAPANESE_BEFORE, before) + weigh(JAPANESE_AFTER, after)
    : weigh(ENGLISH_BEFORE, before) + weigh(ENGLISH_AFTER, after);
}
