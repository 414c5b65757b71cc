import { wordsOf } from './words/lexicon';
import { findTopicWords } from './words/topics';

/**
 * What a labelled line holds. A `location` may be a name, an address or an area. A `heading` opens a shop block, and
 * an `aside` opens lines about some other place than the post's own.
 */
export type Field = 'name' | 'address' | 'location' | 'area' | 'access' | 'detail' | 'heading' | 'aside';

const LABELS: Record<Field, string> = {
  name: `店名 店舗名 お店 店 店舗 お店の名前 お店名 屋号 名称 施設名 施設 宿名 宿 宿泊先 ホテル名 スポット名 スポット ショップ名 ショップ カフェ名 会場
    name shop shop_name store store_name restaurant restaurant_name cafe café venue studio salon hotel bar bakery spot who nom nombre nome lugar local ร้าน ชื่อร้าน quán tên_quán nama
    숙소 숙소명 카페명 식당명 상호 상호명 가게 가게명 가게이름 매장명 이름 店家 店家名稱 名稱 餐廳 餐厅`,
  address: `住所 所在地 鎮座地 店舗住所 アドレス address addr addy add adresse dirección indirizzo endereço morada anschrift alamat địa_chỉ ที่อยู่ พิกัด 주소 地址`,
  location: `場所 ばしょ ところ ロケーション 撮影地 撮影場所 location where wo où dónde dove lieu place find_us find_us_at find_it find_them 위치 장소 地點 地点 位置`,
  area: `エリア 地域 area neighbourhood neighborhood district`,
  access: `アクセス 最寄り駅 最寄駅 最寄り 最寄 交通 交通手段 行き方 access station nearest_station nearest_tube tube subway metro getting_there 교통`,
  detail: `営業時間 営業日 営業 時間 定休日 定休 休み 休業日 休館日 開館時間 拝観時間 電話 電話番号 予約 予算 料金 価格 値段 入場料 入館料 拝観料 駐車場 席数 座席 席 支払い
    支払方法 決済 ジャンル メニュー 注文 評価 備考 日時 期間 チェックイン 公式サイト tel phone hours opening_hours open closed price prices cost budget
    menu order ordered must_try rating score cuisine parking booking reservations website web url hp instagram ig music bgm song camera
    영업시간 전화 휴무 메뉴 가격 주차 營業時間 营业时间 電話 电话`,
  heading: `店舗情報 お店情報 お店の情報 店舗詳細 店舗概要 店舗データ 基本情報 施設情報 スポット情報 詳細 情報 今回のお店 本日のお店 今日のお店 紹介したお店 今回紹介したお店
    今回行ったお店 訪れたお店 info information shop_info shop_data shop_information details the_details 매장정보 정보 店家資訊`,
  aside: `姉妹店 系列店 他店舗 関連動画 おすすめ動画 前回の動画 関連記事 運営会社 会社概要 宛先 送り先 sister_restaurant other_locations related_videos`,
};

const FIELDS = new Map(
  Object.entries(LABELS).flatMap(([field, labels]) => wordsOf(labels).map((label) => [label, field as Field])),
);

/** Where a label starts in the middle of a line. */
export const LABEL_AHEAD =
  /(?<=[^\n【《[])(?:(?<= )(?=(?:店名|住所|所在地|アクセス|営業時間|定休日) )|(?=[【《[](?:店名|住所|所在地|場所|アクセス|営業時間|定休日)[】》\]])|(?<![舗店お寄])(?=(?:店名|住所|所在地|場所|アクセス|最寄り?駅|営業時間|定休日|電話(?:番号)?|주소|영업시간|地址|\b(?:[Aa]ddress|[Ll]ocation|Where|(?<!g )Hours|TEL|Tel)|(?<=[^\w' ] )(?:[Ss]pot|[Nn]ame|[Rr]estaurant|[Vv]enue|[Ss]hop|[Pp]lace|[Hh]otel|where)) ?(?:[:→▶▷➡⇒|]|👉)))/g;

const WRAPPED = /^[【《〈〖〔[(<「『] ?([^〕】》〉〗\])>」』]{1,24})[〕】》〉〗\])>」』] ?:?/;
const BEFORE_SIGN =
  /^([\p{L}\p{M} ]{1,24})(?:[^\p{L}\p{M}\p{N}]{0,4}$|[^\p{L}\p{N}:]{0,3}(?::(?!\/)|[?→▶▷▸►⇒⇨➡➝➔➜➤☞>|/—–=]|👉|\.{3}|- ))/u;
/** Only the labels of spaceless scripts are clear with no colon: "Shop now" has none. */
const BEFORE_SPACE =
  /^([\u3041-\u9fff\uac00-\ud7a3]{2,8}|[A-Z]{3,8}(?! [A-Z]{2})|[A-Za-z]{3,8}(?= .{0,12}[ぁ-ヶ一-鿿]))(?=[^\p{L}\p{N}]|\d)/u;
/** Labels that people make up, known by how they end. */
const ENDINGS: [RegExp, Field][] = [
  [
    /^(?:今回|本日|今日|紹介|ご紹介|動画).{0,10}(?:お店|店舗|場所|宿|施設|スポット)(?:はこちら|情報)?$|^(?:お店|店舗).{0,4}こちら$/,
    'heading',
  ],
  [/^旧|移転前|^(?:old|former|previous) /, 'aside'],
  [/^[^の]{1,4}(?:住所|所在地)$|^(?:new|full|street) address$/, 'address'],
  [
    /^(?:[^の]{1,6}(?:店名|[園館場]名)|(?:購入|訪問|利用|取材|撮影|紹介)(?:した)?(?:お?店舗?|先|協力)|[行泊].{0,3}た(?:お店|宿|ところ)|民宿|旅館|ホテル|カフェ|飯店|the (?:spot|place)|name of .*|stayed at|stay|where (?:we|i|to) \w+)$/,
    'name',
  ],
  [/^\S{0,4}(?:時間|料金|[料代費價价])$|^(?:close|time|entry|tickets?|vibe|tip|wait)$/, 'detail'],
];

/** Any kind of place can label a name: "Museum: …". */
function madeUpLabel(label: string, value: string): Field | undefined {
  const [kind] = findTopicWords(label);
  const isKind = kind?.word === label && kind.meaning.role === 'venue' && /^\p{L}/u.test(value);
  return ENDINGS.find(([end]) => end.test(label))?.[1] ?? (isKind ? 'name' : undefined);
}

export function readLabel(text: string): { field: Field; value: string } | null {
  for (const form of [WRAPPED, BEFORE_SIGN, BEFORE_SPACE]) {
    const match = form.exec(text);
    const label = match?.[1]?.trim().toLowerCase();
    if (!match || !label) continue;
    const value = text.slice(match[0].length).trim();
    const field =
      FIELDS.get(label) ??
      (form === BEFORE_SPACE ? null : madeUpLabel(label, text.charAt(match[0].length - 1) === ':' ? value : ''));
    if (!field) continue;
    // "ホテル" and "Café" open names as well as label them, so they need a sign and a value.
    const isWeak = form === BEFORE_SPACE || (form === BEFORE_SIGN && !value && !text.includes(':'));
    if (
      isWeak &&
      (field === 'name' || field === 'heading') &&
      !/名|情報|店舗|今回|紹介|こちら|本日の|今日の|상호|shop|name|info|detail/.test(label)
    )
      continue;
    return { field: field === 'heading' && /\p{L}/u.test(value) && label.includes('店') ? 'location' : field, value };
  }
  return null;
}
