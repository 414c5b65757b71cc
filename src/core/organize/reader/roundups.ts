import { isPlainlyPlace } from './blocks';
import type { Line } from './lines';
import { listsOf } from './lists';
import { isBusinessHandle, nameOrHandle, soundsLikeDish, soundsLikePlace } from './names';
import { distinct, type Place } from './place';
import { CERTAIN, LIKELY, type Mention } from './prose';

const SPELLED = ['two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'];
const PLACES =
  'places|spots|stops|caf[eé]s|shops|stores|restaurants|bars|pubs|bakeries|hotels|stays|museums|beaches|temples|parks|gardens|markets|hikes|gems|joints|eats|sanctuaries|zoos|aquariums|boutiques|rooftops|viewpoints|towns|villages|cabins|inns|hostels|resorts|campsites|trails|waterfalls|lakes|islands|galleries|bookshops|bookstores|diners|delis|breweries|wineries|pizzerias|taquerias|trucks|stalls|roasters|shrines|castles|farms|onsens';
const COUNT = new RegExp(
  `(\\d{1,2}|[二兩两三四五六七八九十]) ?(?:選|つ[。!]|軒(?!目)|店(?!舗?目)|[ヶかカ箇]所(?!目)|スポット|곳|家|間)|(?:top|best|ベスト|トップ) ?(\\d{1,2})\\b|\\b(\\d{1,2}|${SPELLED.join('|')}) (?:[a-z'-]{1,15} ){0,4}(?:${PLACES})\\b`,
  'i',
);
const ROUND_UP = new RegExp(
  `まとめ|お気に入り|[半1一]日コース|[2二]軒目|ランキング|巡り|めぐり|はしご|ハシゴ|食べ歩き|食べ比べ|モデルコース|行った(?:お店|場所|ところ)|紹介した|リスト|\\b(?:${PLACES}|crawl|tour|guide|itinerary|ranked|tier list|showdown|battle|compared|top|days out|sorted|ranking|round-?up|where (?:to|I|we)|favou?rites|(?:best|everything|everywhere) .{0,30} in)\\b`,
  'i',
);
const OF_PLACES = new RegExp(`[\\d二兩两三四五][軒店곳家間]|名店|屋さん|スポット|\\b(?:${PLACES})\\b`, 'i');
const NOT_PLACES =
  /持ち物|コツ|失敗|後悔|費用|方法|裏ワザ|注意点|理由|ポイント|アイテム|グッズ|商品|便利|\b(?:tips|hacks|mistakes|essentials|reasons|rules|ways|things (?:i|we|you|to know|nobody|no one)|pack(?:ing)?)\b/i;

/** Words that lead from one stop of a day to the next. */
const SEQUENCE =
  /その(?:後|あと)|からの|次[はに]|[締〆]め?[はに]|最後[はに]|夜は|夕方は|午後は|\b(?:then|first up|next up|after that|moved on|(?:finish|end)(?:ed)? (?:at|with))\b/i;

function promisedCount(text: string): number | null {
  const count = COUNT.exec(text)?.slice(1).find(Boolean)?.toLowerCase();
  if (!count) return null;
  const spelled = Math.max(SPELLED.indexOf(count), '二三四五六七八九十'.indexOf(count.replace(/[兩两]/, '二')));
  return spelled < 0 ? Number(count) : spelled + 2;
}

const share = (places: Place[], test: (name: string) => boolean): number =>
  places.filter(({ shopName }) => shopName && test(shopName)).length / places.length;

const named = (names: (string | null)[]): Place[] =>
  distinct(names.flatMap((shopName) => (shopName ? [{ shopName, address: null }] : [])));

/** Gives each place the address that directly follows its name in a sentence. */
function withAddresses(places: Place[], lines: Line[]): Place[] {
  return places.map(({ shopName }) => {
    const line = lines.find(
      ({ address }) => shopName && address?.before.slice(-shopName.length - 6).includes(shopName),
    );
    return { shopName, address: line?.address?.text ?? null };
  });
}

const LISTED = /(?:[:!。] ?| (?:are|were|includes?|including) )([^:!.。]{5,200})/;

/** Names in a row: 「A」&「B」, or "my three: A, B and C". */
function namesInRow(text: string): Place[] {
  const quoted = /(?:[「『][^「『」』]{1,30}[」』] ?[&とかや、・+×]? ?){2,12}/
    .exec(text)?.[0]
    .match(/[「『][^」』]+[」』]/g);
  const listed = (
    text.includes('→') ? text.replace(/^[^→]{0,8}は|(?<=→[^→]{2,30})(?:の\d|[。!]).*/g, '') : LISTED.exec(text)?.[1]
  )?.split(/,? and |, |、| \/ |→/);
  const isList =
    listed &&
    listed.length > 2 &&
    listed.every((name) => !/^[a-z]|[^ぁ-ん][でをにはが]./.test(name.trim()) && nameOrHandle(name.trim()));
  return named((quoted ?? (isList ? listed : [])).map((name) => nameOrHandle(name.trim())));
}

/** The places of a post that lists several, or none if it is not such a post. `blocks` are those it states outright. */
export function readRoundUp(lines: Line[], blocks: Place[], mentions: Mention[]): Place[] {
  const texts = lines.map((line) => line.text.replace(/#\S+/g, ''));
  const opening = texts.filter(Boolean).slice(0, 4).join('\n');
  const count = promisedCount(opening);
  const isComplete = blocks.length > 1 && blocks.every((place) => place.shopName);
  if (isComplete && blocks.length === count) return blocks;
  const promisesPlaces = OF_PLACES.test(opening);
  if (!blocks.some(isPlainlyPlace) && NOT_PLACES.test(opening) && !promisesPlaces) return [];

  const isAnnounced = (count ?? 0) > 1 || (blocks.length !== 1 && ROUND_UP.test(opening));
  const found = listsOf(lines, (text) => COUNT.test(text))
    .filter(({ kind, places, isAllNames, isLocated }) => {
      if (isLocated || (places.length === count && promisesPlaces)) return true;
      if (kind === 'handle' && blocks.length === 0 && share(places, isBusinessHandle) > 0.6) return true;
      const [placelike, dishlike] = [share(places, soundsLikePlace), share(places, soundsLikeDish)];
      if (dishlike >= (promisesPlaces ? 0.9 : 0.6) && !(places.length === count && /\b[Ii]n [A-Z]/.test(opening)))
        return false;
      const isPlain = isAllNames && places.length > 2 && dishlike < 0.35;
      if (!isAnnounced) return blocks.length === 0 && placelike >= (kind === 'remark' ? 0.7 : isPlain ? 0.3 : 0.5);
      return places.length === count || placelike >= 0.3 || kind === 'handle' || kind === 'number' || isPlain;
    })
    .map(({ places }) => places);
  const row = texts.map(namesInRow).find((places) => places.length > 1 && share(places, soundsLikeDish) < 0.5);
  if (row && (isAnnounced || (blocks.length === 0 && share(row, soundsLikePlace) >= 0.5))) found.push(row);

  const told = (least: number): Place[] =>
    withAddresses(named(mentions.filter(({ score }) => score >= least).map(({ name }) => name)), lines);
  const promised =
    count && count > 1
      ? [...found, ...[CERTAIN, LIKELY, 1, 0.1].map(told)].find((places) => places.length === count)
      : null;
  if (promised) return promised;
  if (isComplete && count === null && blocks.every((place) => place.address)) return blocks;
  const fullest = found.find((places) => places.length >= blocks.length);
  if (fullest || blocks.length > 1) return fullest ?? blocks;
  if (isAnnounced) return told(LIKELY);
  if (blocks.length > 0) return [];
  if (SEQUENCE.test(texts.join('\n'))) return told(CERTAIN - 1.5);
  const visited = told(CERTAIN);
  return visited.length > 2 ? visited : [];
}
