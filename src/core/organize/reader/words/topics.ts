import { COOKING, COOKING_CUES, COOKING_HINTS, DINING_CUES, DISHES, EATERIES, MEAL_HINTS } from './food';
import { lexicon } from './lexicon';

const SIGHTS = `
ホテル 旅館 民宿 温泉 温泉宿 銭湯 サウナ リゾート グランピング キャンプ場 ゲストハウス ホステル ヴィラ 神社 神宮 大社 寺 寺院 城 庭園 公園 美術館 博物館
ミュージアム 記念館 植物園 展望台 灯台 滝 渓谷 峡 高原 湖 岬 海岸 ビーチ 離島 砂丘 鍾乳洞 棚田 遊園地 テーマパーク 道の駅 ロープウェイ
hotel hostel ryokan resort inn lodge cabin villa guesthouse airbnb glamping campsite campground onsen hot_spring spa sauna
temple shrine castle palace cathedral abbey museum gallery national_park botanical beach island waterfall falls lake canyon
trail viewpoint lookout observatory lighthouse 호텔 숙소 해수욕장 景點 景点 飯店住宿 酒店
古民家宿 湯宿 湯治 宿坊 ペンション コテージ 一棟貸し 資料館 科学館 天文台 城跡 古墳 遺跡 湿原 峠 吊り橋 展望
ギャラリー motel b_and_b cottage chalet riad treehouse bathhouse baths monastery fort gorge glacier volcano cave
cove lagoon fjord hotsprings theme_park 펜션 한옥 박물관 미술관 溫泉 博物馆
パーク アスレチック プラネタリウム`;

const TRAVEL = `
旅行 国内旅行 海外旅行 一人旅 ひとり旅 女子旅 観光 絶景 紅葉 夜景 世界遺産 御朱印 パワースポット 登山 ハイキング キャンプ 露天風呂 イルミネーション 花火大会
travel trip road_trip itinerary sightseeing vacation getaway staycation hike hiking camping backpacking 여행 관광 旅遊 旅游
国内線 国際線 航空 旅程 旅先 帰省 周遊 青春18 乗り鉄 車中泊 ワーケーション ツーリング 秘湯 湯めぐり 聖地巡礼
travelling traveling traveller traveler vanlife layover interrail trek trekking cruise reise urlaub voyage viaje
viaggio viagem 住宿 自由行`;

const TRAVEL_HINTS = `
旅 宿 宿泊 泊 客室 部屋 チェックイン 素泊まり 日帰り 源泉 参拝 拝観 境内 鳥居 入場料 入館料 見頃 名所 景色 眺め 散策 散歩 おでかけ お出かけ ドライブ 飛行機 航空券 空港
機内 新幹線 フェリー パッキング スーツケース パスポート マイル 桜 紫陽花 花畑 海 夕日 雲海 富士山 島 展示 企画展 スポット モデルコース
stay stayed room suite pool view sunset sunrise flight airport airline packing luggage carry_on suitcase passport visa tour tourist
mountain coast village park garden ferry train explore destination holiday wanderlust scenic admission exhibition summit ruins
things_to_do bucket_list
搭乗 予約サイト 行き先 両替 入国 乗り継ぎ ラウンジ 機内食 レンタカー 列車 夜行 切符 きっぷ 山頂 標高 星空 朝日 湯
大浴場 水風呂 外気浴 テント 焚き火 連泊 街並み 町並み 城下町 花見 ひまわり 苔 boarding lounge jet_lag abroad miles
fare train_ride scenery valley cliff river forest harbour old_town swim entry tent
フライト
bus ticket_machine rail_pass 温泉街 県外
flew flying business_class economy seat`;

const ANIMALS = `
猫 ねこ ネコ 子猫 保護猫 犬 いぬ 子犬 保護犬 愛犬 愛猫 わんこ ワンコ にゃんこ 柴犬 トイプードル チワワ ダックス ポメラニアン コーギー レトリバー
フレブル マンチカン うさぎ ウサギ ハムスター モルモット ハリネズミ フェレット インコ 文鳥 フクロウ 野鳥 パンダ レッサーパンダ ペンギン カワウソ
カピバラ アルパカ イルカ クラゲ アザラシ ラッコ コアラ キリン ゾウ ライオン シマエナガ ヤギ 爬虫類 メダカ 金魚 熱帯魚 動物 どうぶつ ペット
cat kitten kitty dog puppy pup doggo corgi retriever labrador dachshund shiba poodle beagle husky terrier collie greyhound bunny
rabbit hamster guinea_pig hedgehog parrot owl bird panda penguin otter capybara alpaca dolphin whale elephant giraffe koala fox
horse goat donkey turtle gecko sloth animal pet wildlife 고양이 강아지 반려견 貓 狗 寵物 宠物
仔猫 三毛 キジトラ 茶トラ ハチワレ 黒猫 シーズー パグ ハスキー シュナウザー 豆柴 チンチラ デグー モモンガ リス
オウム 小鳥 ニワトリ アヒル カメ トカゲ ヘビ カエル レオパ ヤモリ クワガタ カブトムシ 昆虫 シャチ ジンベエザメ
クジラ ゴリラ サル クマ キツネ タヌキ ヒツジ ポニー 乗馬 カワセミ アクアリウム 水槽 tabby pug bulldog spaniel
shepherd chihuahua doodle hound hen backyard_chickens duckling goose sheep cow calf piglet pony ferret chinchilla
budgie cockatiel tortoise lizard snake frog axolotl reptile squirrel raccoon deer bear wolf lion tiger monkey seal
shark jellyfish puffin birding birdwatching hund hunde katze chien chat_noir perro gato cane gatto cachorro 댕댕이
냥이 집사 毛孩
octopus orca manatee walrus crow raven pigeon eagle hawk heron swan flamingo hummingbird bee butterfly spider beetle
insect zebra rhino hippo gorilla orangutan leopard cheetah kangaroo quokka wombat llama rat mutt pooch feline canine
カラス スズメ ツバメ ハト ウミガメ マンタ チンアナゴ 野良猫 地域猫 生き物 いきもの`;

const ANIMAL_PLACES = `
動物園 動物公園 水族館 牧場 サファリ ドッグラン 乗馬クラブ zoo aquarium safari sanctuary dog_park petting_zoo animal_shelter
동물원 动物园`;

const ANIMAL_CAFES = `
猫カフェ ねこカフェ ネコカフェ 保護猫カフェ 犬カフェ うさぎカフェ ふくろうカフェ フクロウカフェ 小鳥カフェ ハリネズミカフェ
動物カフェ cat_cafe cat_café dog_cafe owl_cafe rabbit_cafe`;

const ANIMAL_HINTS = `
飼い主 飼育 里親 譲渡 肉球 しっぽ もふもふ モフモフ トリミング 多頭飼い うちの子 ふれあい 餌やり エサ 獣医 にゃん わんちゃん
paw vet adopt adopted adoption rescue shelter foster zoomies leash purr meow woof fur tail breed keeper
動物病院 去勢 ワクチン ケージ ちゅーる 毛づくろい 換毛 爪とぎ お迎え 甘えん坊 へそ天 匹 鳴き 生後 しつけ fetch
walkies treats litter coop flock snout whiskers good_boy good_girl tank groomer kennel species nest`;

const FASHION = `
ファッション コーデ コーディネート 着回し 古着 古着屋 セレクトショップ アパレル ワンピース ワンピ スカート パンツ デニム ニット セーター カーディガン シャツ ブラウス
ジャケット コート アウター スウェット パーカー スニーカー ブーツ サンダル パンプス ローファー バッグ アクセサリー ピアス ネックレス ジュエリー 腕時計 帽子
着物 浴衣 ユニクロ しまむら コスメ メイク ネイル ヘアアレンジ
fashion outfit ootd streetwear menswear womenswear lookbook wardrobe thrift thrifted thrifting boutique dress skirt jeans denim trousers
pants blazer jacket coat sweater cardigan knitwear shirt hoodie sneaker boots loafer heels handbag jewellery jewelry earring
necklace clothing clothes uniqlo zara makeup grwm 패션 코디 데일리룩 穿搭
メガネ 眼鏡 めがね サングラス 指輪 イヤリング ブレスレット 財布 革靴 トート リュック マフラー ストール ベスト
スーツ ネクタイ スラックス ドレス ダウン トレンチ キャップ 靴下 ソックス 帯 香水 リップ アイシャドウ ファンデ
スキンケア 春服 夏服 秋服 冬服 秋冬 春夏 骨格診断 パーソナルカラー eyewear sunglasses bracelet tote scarf suit
blouse tshirt shorts leggings trench parka vest trainers sandal lipstick skincare perfume selvedge couture runway
tailor sewing mode moda 옷 원피스 服飾
closet クローゼット`;

const FASHION_HINTS = `
着用 着こなし 試着 服 洋服 靴 丈 シルエット 骨格 低身長 身長 サイズ 購入品 プチプラ ブランド ヴィンテージ トップス 素材 革 リップ
wear wearing wore style styled styling fit size haul vintage leather wool linen cotton knit shoe bag tee capsule layering tailoring`;

const ELSEWHERE = `
筋トレ ストレッチ ヨガ ダイエット ジム 収納 掃除 片付け インテリア 家具 雑貨 文房具 文具 手帳 書店 本屋 読書 勉強 英語 資格 投資 節約 家計簿 貯金 転職 副業
育児 ガジェット パソコン スマホ アプリ プログラミング ゲーム アニメ 漫画 映画 ドラマ 音楽 レコード ギター ピアノ コント 漫才 お笑い イラスト 編み物 陶芸 園芸 観葉植物
野球 サッカー ニュース 美容室 整体
workout fitness gym yoga pilates marathon cleaning declutter decor furniture diy stationery book bookshop bookstore novel study
investing finance budgeting career productivity parenting gadget iphone laptop keyboard software coding programming javascript python
gaming anime movie film music album vinyl guitar piano podcast comedy prank crochet pottery gardening houseplant football news
breaking council election government lawsuit stocks crypto tutorial unboxing skit 速報 政府 選挙 株価 確定申告 就活
受験 資格試験 ライブ配信 実況 歌ってみた 家事 賃貸 洗濯
explained explainer financial fund mortgage tax politics policy vote science physics math history_of education
lecture 解説 検証 ドッキリ 雑談 考察
読了 小説 短編 文庫 新刊 主人公 作家 映画館 劇場版 マイクラ あつ森 ミニチュア ハンドメイド minecraft lego miniature
fiction author booktok bookstagram episode tech`;

/** Words that hold a topic word and say nothing of that topic. */
const LOOKALIKES = `
ジャパン メンバー カバー ナンバー シルバー オーバー サーバー ユーチューバー グローバル アドバイス カレンダー プリント プリンス アレンジ チャレンジ オレンジ
カーペット ペットボトル サンドバッグ 茨城 宮城 城東 城南 城北 吉祥寺 高円寺 国分寺 天王寺 祐天寺 豪徳寺 神宮前 北海道 東海 海外 熱海 上海 海老 広島 福島 鹿児島
徳島 島根 豊島 新宿 原宿 宿題 意味 趣味 興味 地味 猫舌 猫背 のそば すぐそば 肉体 筋肉 渡辺 犬山
dog_friendly granola_bar protein_bar pet_friendly goat_cheese search_bar book_now book_ahead book_a to_book
リスト リスク カメラ ダウンロード ベストセラー キャプション フライング フォーム フォロー パイプ インタビュー 飯田
御茶ノ水 お茶の水 三軒茶屋 辛い時 bar_chart
アドレス ストレス アクセス`;

export type Topic = 'dish' | 'dining' | 'cooking' | 'travel' | 'animals' | 'fashion' | 'other';

export interface Sense {
  topic: Topic;
  weight: number;
  /** A `venue` is a kind of place. Venues and subjects make good tags; a `cue` only points to the topic. */
  role: 'venue' | 'subject' | 'cue';
}

const sense = (topic: Topic, weight: number, role: Sense['role']): Sense => ({ topic, weight, role });

export const findTopicWords = lexicon<Sense>([
  [DISHES, sense('dish', 1.8, 'subject')],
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
  [ANIMAL_PLACES, sense('animals', 4, 'venue')],
  [ANIMAL_CAFES, sense('animals', 9, 'venue')],
  [ANIMAL_HINTS, sense('animals', 1.5, 'cue')],
  [FASHION, sense('fashion', 3, 'subject')],
  [FASHION_HINTS, sense('fashion', 1.2, 'cue')],
  [ELSEWHERE, sense('other', 2.5, 'subject')],
  [LOOKALIKES, sense('other', 0, 'cue')],
]);
