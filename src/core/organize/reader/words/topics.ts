import { COOKING, COOKING_CUES, COOKING_HINTS, DINING_CUES, DISHES, EATERIES, MEAL_HINTS } from './food';
import { lexicon } from './lexicon';

const SIGHTS = `
ホテル 旅館 民宿 温泉 温泉宿 銭湯 サウナ リゾート グランピング キャンプ場 ゲストハウス ホステル ヴィラ 神社 神宮 大社 寺 寺院 城 庭園 公園 美術館 博物館
ミュージアム 記念館 植物園 展望台 灯台 滝 渓谷 峡 高原 湖 岬 海岸 ビーチ 離島 砂丘 鍾乳洞 棚田 遊園地 テーマパーク 道の駅 ロープウェイ
hotel hostel ryokan resort inn lodge cabin villa guesthouse airbnb glamping campsite campground onsen hot_spring spa sauna
temple shrine castle palace cathedral abbey museum gallery national_park botanical beach island waterfall falls lake canyon
trail viewpoint lookout observatory lighthouse 호텔 숙소 해수욕장 景點 景点 飯店住宿 酒店`;

const TRAVEL = `
旅行 国内旅行 海外旅行 一人旅 ひとり旅 女子旅 観光 絶景 紅葉 夜景 世界遺産 御朱印 パワースポット 登山 ハイキング キャンプ 露天風呂 イルミネーション 花火大会
travel trip road_trip itinerary sightseeing vacation getaway staycation hike hiking camping backpacking 여행 관광 旅遊 旅游`;

const TRAVEL_HINTS = `
旅 宿 宿泊 泊 客室 部屋 チェックイン 素泊まり 日帰り 源泉 参拝 拝観 境内 鳥居 入場料 入館料 見頃 名所 景色 眺め 散策 散歩 おでかけ お出かけ ドライブ 飛行機 航空券 空港
機内 新幹線 フェリー パッキング スーツケース パスポート マイル 桜 紫陽花 花畑 海 夕日 雲海 富士山 島 展示 企画展 スポット モデルコース
stay stayed room suite pool view sunset sunrise flight airport airline packing luggage carry_on suitcase passport visa tour tourist
mountain coast village park garden ferry train explore destination holiday wanderlust scenic admission exhibition summit ruins
things_to_do bucket_list`;

const ANIMALS = `
猫 ねこ ネコ 子猫 保護猫 犬 いぬ 子犬 保護犬 愛犬 愛猫 わんこ ワンコ にゃんこ 柴犬 トイプードル チワワ ダックス ポメラニアン コーギー レトリバー
フレブル マンチカン うさぎ ウサギ ハムスター モルモット ハリネズミ フェレット インコ 文鳥 フクロウ 野鳥 パンダ レッサーパンダ ペンギン カワウソ
カピバラ アルパカ イルカ クラゲ アザラシ ラッコ コアラ キリン ゾウ ライオン シマエナガ ヤギ 爬虫類 メダカ 金魚 熱帯魚 動物 どうぶつ ペット
cat kitten kitty dog puppy pup doggo corgi retriever labrador dachshund shiba poodle beagle husky terrier collie greyhound bunny
rabbit hamster guinea_pig hedgehog parrot owl bird panda penguin otter capybara alpaca dolphin whale elephant giraffe koala fox
horse goat donkey turtle gecko sloth animal pet wildlife 고양이 강아지 반려견 貓 狗 寵物 宠物`;

const ANIMAL_PLACES = `
動物園 水族館 牧場 サファリ ドッグラン 猫カフェ ねこカフェ 保護猫カフェ 犬カフェ ふくろうカフェ 動物カフェ
zoo aquarium safari sanctuary cat_cafe cat_café dog_park petting_zoo`;

const ANIMAL_HINTS = `
飼い主 飼育 里親 譲渡 肉球 しっぽ もふもふ モフモフ トリミング 多頭飼い うちの子 ふれあい 餌やり エサ 獣医 にゃん わんちゃん
paw vet adopt adopted adoption rescue shelter foster zoomies leash purr meow woof fur tail breed keeper`;

const FASHION = `
ファッション コーデ コーディネート 着回し 古着 古着屋 セレクトショップ アパレル ワンピース ワンピ スカート パンツ デニム ニット セーター カーディガン シャツ ブラウス
ジャケット コート アウター スウェット パーカー スニーカー ブーツ サンダル パンプス ローファー バッグ アクセサリー ピアス ネックレス ジュエリー 腕時計 帽子
着物 浴衣 ユニクロ しまむら コスメ メイク ネイル ヘアアレンジ
fashion outfit ootd streetwear menswear womenswear lookbook wardrobe thrift thrifted thrifting boutique dress skirt jeans denim trousers
pants blazer jacket coat sweater cardigan knitwear shirt hoodie sneaker boots loafer heels handbag jewellery jewelry earring
necklace clothing clothes uniqlo zara makeup grwm 패션 코디 데일리룩 穿搭`;

const FASHION_HINTS = `
着用 着こなし 試着 服 洋服 靴 丈 シルエット 骨格 低身長 身長 サイズ 購入品 プチプラ ブランド ヴィンテージ トップス 素材 革 リップ
wear wearing wore style styled styling fit size haul vintage leather wool linen cotton knit shoe bag tee capsule layering tailoring`;

const ELSEWHERE = `
筋トレ ストレッチ ヨガ ダイエット ジム 収納 掃除 片付け インテリア 家具 雑貨 文房具 文具 手帳 書店 本屋 読書 勉強 英語 資格 投資 節約 家計簿 貯金 転職 副業
育児 ガジェット パソコン スマホ アプリ プログラミング ゲーム アニメ 漫画 映画 ドラマ 音楽 レコード ギター ピアノ コント 漫才 お笑い イラスト 編み物 陶芸 園芸 観葉植物
野球 サッカー ニュース 美容室 整体
workout fitness gym yoga pilates marathon cleaning declutter decor furniture diy stationery book bookshop bookstore novel study
investing finance budgeting career productivity parenting gadget iphone laptop keyboard software coding programming javascript python
gaming anime movie film music album vinyl guitar piano podcast comedy prank crochet pottery gardening houseplant football news`;

/** Words that hold a topic word and say nothing of that topic. */
const LOOKALIKES = `
ジャパン メンバー カバー ナンバー シルバー オーバー サーバー ユーチューバー グローバル アドバイス カレンダー プリント プリンス アレンジ チャレンジ オレンジ
カーペット ペットボトル サンドバッグ 茨城 宮城 城東 城南 城北 吉祥寺 高円寺 国分寺 天王寺 祐天寺 豪徳寺 神宮前 北海道 東海 海外 熱海 上海 海老 広島 福島 鹿児島
徳島 島根 豊島 新宿 原宿 宿題 意味 趣味 興味 地味 猫舌 猫背 のそば すぐそば 肉体 筋肉 渡辺 犬山
dog_friendly pet_friendly goat_cheese search_bar book_now book_ahead book_a to_book`;

export type Topic = 'dish' | 'dining' | 'cooking' | 'travel' | 'animals' | 'fashion' | 'other';

export interface Sense {
  topic: Topic;
  weight: number;
  /** A `venue` is a kind of place. Venues and subjects make good tags; a `cue` only points to the topic. */
  role: 'venue' | 'subject' | 'cue';
}

const sense = (topic: Topic, weight: number, role: Sense['role']): Sense => ({ topic, weight, role });

export const findTopicWords = lexicon<Sense>([
  [DISHES, sense('dish', 1.5, 'subject')],
  [MEAL_HINTS, sense('dish', 1, 'cue')],
  [EATERIES, sense('dining', 2.5, 'venue')],
  [DINING_CUES, sense('dining', 2, 'cue')],
  [COOKING, sense('cooking', 4, 'subject')],
  [COOKING_CUES, sense('cooking', 2.5, 'cue')],
  [COOKING_HINTS, sense('cooking', 1, 'cue')],
  [SIGHTS, sense('travel', 3, 'venue')],
  [TRAVEL, sense('travel', 3, 'subject')],
  [TRAVEL_HINTS, sense('travel', 1.2, 'cue')],
  [ANIMALS, sense('animals', 3, 'subject')],
  [ANIMAL_PLACES, sense('animals', 7, 'venue')],
  [ANIMAL_HINTS, sense('animals', 1.5, 'cue')],
  [FASHION, sense('fashion', 3, 'subject')],
  [FASHION_HINTS, sense('fashion', 1.2, 'cue')],
  [ELSEWHERE, sense('other', 2.5, 'subject')],
  [LOOKALIKES, sense('other', 0, 'cue')],
]);
