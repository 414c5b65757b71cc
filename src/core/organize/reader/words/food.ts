/** Things to eat and drink, whether made at home or ordered. */
export const DISHES = `
ラーメン らーめん 中華そば つけ麺 油そば まぜそば 担々麺 うどん そば 蕎麦 焼きそば 寿司 鮨 すし 刺身 海鮮 海鮮丼 丼 天ぷら 天丼 うなぎ 鰻 とんかつ
カツ丼 親子丼 牛丼 唐揚げ からあげ 焼肉 焼き肉 焼き鳥 焼鳥 やきとり 串カツ 串揚げ ホルモン 牛タン もつ鍋 すき焼き しゃぶしゃぶ 鍋 おでん 餃子 炒飯
チャーハン 麻婆豆腐 小籠包 点心 火鍋 お好み焼き たこ焼き もんじゃ おにぎり おむすび 弁当 味噌汁 カレー スパイスカレー ビリヤニ ハンバーグ ステーキ
オムライス ナポリタン パスタ ピザ ピッツァ グラタン リゾット シチュー コロッケ ハンバーガー バーガー サンドイッチ サンド トースト タコス サラダ スープ
パン 食パン クロワッサン ベーグル カンパーニュ ドーナツ スコーン マフィン カヌレ ケーキ チーズケーキ パンケーキ ホットケーキ モンブラン タルト プリン
パフェ クレープ ワッフル クッキー チョコ チョコレート ティラミス シュークリーム マカロン ジェラート アイス ソフトクリーム かき氷 スイーツ デザート
焼き菓子 和菓子 お菓子 おやつ 大福 団子 どら焼き たい焼き あんみつ わらび餅 抹茶 ほうじ茶 紅茶 コーヒー 珈琲 ラテ エスプレッソ クリームソーダ
ビール クラフトビール ワイン 日本酒 カクテル ウイスキー 牡蠣 まぐろ マグロ 和牛 チキン チーズ いちご 苺 キムチ サムギョプサル 冷麺 ジンギスカン
ramen udon soba noodle sushi sashimi tempura katsu yakitori gyoza dumpling dim_sum bao pho banh_mi curry biryani pad_thai
pizza pasta risotto gnocchi lasagne lasagna tapas paella taco burrito burger sandwich steak bbq barbecue brisket kebab
falafel hummus oyster seafood lobster salmon prawn shrimp chicken pork beef lamb tofu soup salad stew rice fries cheese
bread sourdough bagel croissant pastry bun toast pancake waffle donut doughnut cake cheesecake cookie brownie pie tart
scone muffin pudding tiramisu gelato ice_cream chocolate dessert matcha coffee espresso latte flat_white cappuccino tea
wine beer cocktail whisky vegan vegetarian hot_dog kimchi
커피 디저트 케이크 빵 국밥 냉면 파스타 삼겹살 치킨 떡볶이 찌개 咖啡 甜點 甜点 蛋糕 火鍋 火锅 拉麵 拉面 牛肉麵 小吃
ちゃんぽん 冷やし中華 そうめん 素麺 天津飯 酢豚 焼売 シュウマイ 春巻 肉まん 肉じゃが 生姜焼き 角煮 煮物 卵焼き
だし巻き 茶碗蒸し 炊き込み 雑炊 お茶漬け ドリア カルボナーラ ペペロンチーノ ローストビーフ カツ フライ ガパオ フォー
バインミー ナン ケバブ ガレット キッシュ ポテト バゲット あんぱん マドレーヌ フィナンシェ ガトーショコラ パイ ゼリー
ジャム あんこ ぜんざい おはぎ 羊羹 饅頭 カステラ カフェオレ チャイ スムージー レモンサワー ハイボール 焼酎 地酒
おつまみ 鶏肉 豚肉 牛肉 鶏むね 豚バラ ひき肉 豆腐 納豆 鮭 サーモン 鯖 蟹 海老 ウニ いくら slice wings ribs sausage
bacon meatball schnitzel ravioli carbonara focaccia baguette pretzel crepe churro cannoli custard jam granola oats
porridge smoothie omelette shakshuka dal naan dosa samosa laksa satay bibimbap hot_pot hotpot ceviche empanada
birria nachos chowder crab mussel fish_and_chips boba chai cortado martini negroni sake cider chickpea lentil
mushroom potato 고기 곱창 갈비 국수 김밥 볶음밥 비빔밥 라멘 초밥 소주 맥주 막걸리 라떼 滷肉飯 水餃 饺子 奶茶 豆花
燒肉 烤肉 早餐 麵 kuchen kaffee brot gâteau fromage pâtes dolci pastel cerveza vino
地鶏 炭火 串焼き おばんざい アジフライ
rigatoni spaghetti tagliatelle linguine penne ramyeon quesadilla enchilada tamale flatbread
gumbo jambalaya grits biscuit burrata tartare pâté tortilla fondue pierogi goulash shawarma jollof tagine poke mochi
cinnamon_roll hash benedict パテ テリーヌ ジビエ 鴨 さつまいも 焼き芋 みかん りんご 桃 ぶどう メロン トマト お米
新米 釜揚げ ぶっかけ
trifle crumble cod hake duck venison フラペチーノ 布丁`;

export const EATERIES = `
カフェ 喫茶 喫茶店 純喫茶 珈琲店 茶房 茶屋 茶寮 甘味処 レストラン 食堂 定食 居酒屋 酒場 立ち飲み 角打ち バー バル ビストロ トラットリア
オステリア ダイニング ダイナー 割烹 料亭 懐石 小料理 屋台 ベーカリー パン屋 ブーランジェリー パティスリー ケーキ屋 洋菓子店 ロースター 麺屋 麺処
製麺 飯店 町中華 ランチ ディナー モーニング ブランチ アフタヌーンティー ビュッフェ 食べ放題 飲み放題 食べ歩き テイクアウト グルメ
cafe café caffè coffee_shop roastery roaster restaurant bistro brasserie trattoria osteria pizzeria taqueria izakaya diner
deli bakery bakehouse patisserie boulangerie pub bar brewery taproom steakhouse eatery canteen tavern brunch omakase
street_food food_truck afternoon_tea fine_dining
맛집 카페 식당 베이커리 술집 餐廳 餐厅 咖啡廳 咖啡店 咖啡馆 美食
そば処 食事処 寿司屋 立呑み 立ち呑み 立飲み 焙煎所 菓子工房 菓子店 和菓子屋 料理店 ラーメン屋 ブルワリー 醸造所 酒蔵
ワイナリー スナック フードコート ristorante restaurante cantina bodega gelateria creamery teahouse tea_room tearoom
winery distillery speakeasy gastropub smokehouse food_hall hawker chippy kissaten bäckerei panadería 포차 노포 빵집
小吃店 夜市 麵館 面馆
taberna tasca bouchon enoteca warung kopitiam 茶餐廳 冰室
kissa shokudo menya`;

export const DINING_CUES = `
食べログ ぐるなび ホットペッパー ミシュラン 百名店 外食 実食 飲食店 名店 食レポ 注文 着丼 完食 替え玉 店主 大将 ごちそうさま ご馳走様 はしご酒 麺活 カフェ活
tabelog michelin yelp foodie eats menu ordered waiter dining where_to_eat tasting_menu happy_hour barista takeaway takeout 探店
お取り寄せ 産地直送
並んだ 並んで 買えた 完売
small_plates birthday_lunch birthday_dinner sunday_roast スタバ マクドナルド ミスド starbucks mcdonald`;

export const MEAL_HINTS = `
美味し おいし うまい 旨 絶品 食べ いただき 頂き 濃厚 ジューシー 食感 出汁 麺 肉 料理 ごはん ご飯 ドリンク お酒 和食 洋食 中華 イタリアン フレンチ
韓国料理 メニュー コース カウンター シェフ 行列 コンビニ 新商品 味 飲み 呑み
food eat ate eating delicious tasty yummy crispy flavour flavor dish meal lunch dinner breakfast snack drink chef plate bite
sauce broth spicy fried grilled roast taste 맛있 메뉴 好吃
塩 醤油 味噌 タレ ソース 卵 野菜 魚 甘さ 辛 サクサク もちもち 焼きたて 揚げたて 一杯 大盛 おかわり 満腹 お腹 朝食
夕食 昼食 めし 飯 茶 酒 菓子 hungry sweet savoury savory juicy smoked braised baked egg fish meat portion served
pint sip lecker essen délicieux manger delicioso comida buonissimo 먹 한잔 안주 美味
グラス 前菜 熟成`;

export const COOKING = `
レシピ 作り置き つくりおき 自炊 おうちごはん 家ごはん 手料理 献立 簡単レシピ 時短レシピ 節約レシピ 離乳食 幼児食 お菓子作り パン作り お弁当 副菜 常備菜
おうちカフェ 家庭料理 手作りおやつ
recipe baking meal_prep mealprep home_cooking homecooking air_fryer airfryer slow_cooker instant_pot one_pot one_pan
레시피 집밥 요리 食譜 食谱 家常菜
rezept recette receta ricetta receita 晩ごはん記録 今日の弁当 手仕事ごはん 梅仕事 ぬか漬け 低温調理 ホームベーカリー
sourdough_starter home_baking homebaker homecook
おうち居酒屋 おうちランチ おうちパン おうち焼肉 おうちバー 家飲み 宅飲み`;

export const COOKING_CUES = `
材料 作り方 大さじ 小さじ 適量 少々 人分 フライパン レンジ レンチン オーブン 炊飯器 予熱 下味 下ごしらえ 中火 弱火 強火 調味料 薄力粉 強力粉 片栗粉 みりん
ingredient tbsp tsp tablespoon teaspoon preheat whisk simmer saute marinate knead how_to_make weeknight
재료 만들기 만드는 큰술 做法
recreate recreated copycat 再現 home_made
`;

export const COOKING_HINTS = `
作りました 作った 作って 作れ 作る 焼きました 焼いた 焼いて 焼くだけ 混ぜ 炒め 煮込 茹で 漬け 加熱 冷蔵庫 冷凍 手作り 簡単 時短 おかず 晩ごはん 晩ご飯 夕飯 発酵 おうち
cook cooking bake homemade i_made stir chop mix boil oven pan skillet dough flour garlic onion butter fridge leftover
serves from_scratch at_home batch easy blend loaf method
仕込 切って 入れて 加えて 揚げ焼き 蒸し こね 捏ね 余り 残り物 鍋に 火を 焦げ 自家製 作り 初挑戦 made cups minced
diced sliced season drain toss roast_at proof hydration starter crumb pantry freezer fold 볶 끓 넣고 zutaten
ingrédients ingredientes
sugar zest vanilla yeast`;
