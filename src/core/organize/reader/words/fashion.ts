/** Clothes, accessories and beauty. */
export const FASHION = `
abaya activewear adidas anorak aritzia asos athleisure baju balayage ballet_flats bangle bangs beanie belt beret bikini
blazer blouse blush bodysuit bolso bomber boots botas bracelet braids brogues bronzer brooch camisole cardigan cargos
chanel chaqueta chaussures chinos chronograph clogs closet clothes clothing clutch coat cologne concealer converse
corset couture crop_top crossbody cufflinks denim depop derbies dior dress dungarees earring engagement_ring espadrilles
eyeliner eyeshadow eyewear falda fashion fedora fit_check fitcheck fleece footwear fragrance gilet gown grwm gucci
haircut hairstyle hanbok handbag hat heels hermes hermès hijab hoodie hoops jacke jacket jeans jewellery jewelry joggers
jumper jumpsuit jupe kimono kleid knitwear leggings levi lingerie lip_gloss lip_liner lipstick loafer lookbook
loungewear makeup manicure mascara menswear moda mode moisturiser moisturizer mules nail_art nails necklace necktie
new_balance nike ootd outerwear outfit overalls overcoat oxfords pants parka pendant perfume polo prada preloved puffer
pullover purse raincoat rings rolex romper ropa roupa runway sandal saree sari scarf scarpe schuhe secondhand seiko
selvedge sephora serum sewing shein shirt shoeshine shorts signet skincare skirt sneaker sneakerhead socks stilettos
streetwear suit sunglasses sunscreen sweater sweatpants sweatshirt swimsuit swimwear tank_top tenue thrift thrifted
thrifting tights tote trainers trench trousers try_on tshirt turtleneck tuxedo uniqlo vest veste vestido vestito vinted
vuitton vêtements waistcoat wallet wardrobe watches wedding_band windbreaker womenswear workwear wristwatch zapatos zara
きれいめ しまむら まつげ まつ毛 めがね アイシャドウ アイブロウ アイライナー アウター アクセサリー アディダス アパレル
アメカジ イエベ イヤリング イヤーカフ エルメス オフィスカジュアル オメガ オーバーオール カシオ カットソー カーディガン
キャップ キャミ クローゼット グッチ コスメ コンシーラー コンバース コーデ コーディネート コート サロペット サングラス
サンダル シャツ シャネル シューズ ショルダー ショートボブ ジャケット ジャンパー ジュエリー ジレ ジーンズ スウェット
スカート スカーフ スキンケア ストリート系 ストール スナップ スニーカー スラックス スリッポン スーツ セイコー
セットアップ セーター ソックス ソーイング タイツ タンクトップ ダウン チノ チーク ティント デニム デパコス トレンチ
トレーナー トート ドレス ナイキ ニット ニューバランス ネイル ネクタイ ネックレス ハイライト ハット バッグ バレエシューズ
バングル パジャマ パンツ パンプス パーカー パーソナルカラー パーマ ヒール ピアス ファッション ファンデ フリース フーディ
ブラウス ブラジャー ブリーチ ブルゾン ブルベ ブレスレット ブローチ ブーツ ヘアアクセ ヘアアレンジ ヘアカラー
ヘアスタイル ベスト ベルト ベレー ボブ ポロシャツ ポーチ マスカラ マフラー メイク メガネ ユニクロ リップ リュック
ルームウェア レギンス ロレックス ローファー ワンピ ワンピース ワークマン ヴィトン 下着 乳液 冬服 前髪 包包 化妆 化粧
口紅 口红 古着 和装 型紙 夏服 外套 大人カジュアル 小紋 帯 帽子 彩妝 手袋 指輪 振袖 文字盤 日焼け止め 时尚 春夏 春服 時尚
服飾 機械式 毛衣 水着 洋裁 浴衣 眉毛 眼鏡 着やせ 着付け 着回し 着物 着画 着痩せ 秋冬 秋服 穿搭 紬 美容液 美甲 羽織
腕時計 草履 衣服 衬衫 裙 裤 褲 襯衫 財布 革靴 靴下 靴磨き 鞋 香水 骨格診断 髪型 麦わら
가방 네일 니트 데일리룩 메이크업 빈티지 셔츠 신발 옷 운동화 원피스 자켓 청바지 출근룩 코디 코트 패션 화장품
เสื้อ แฟชั่น`;

export const FASHION_SHOPS = `
boutique charity_shop cobblers consignment friperie hair_salon jeweler jeweller nail_salon opticians outfitters
shoemaker tailor thrift_store vintage_shop vintage_store
セレクトショップ テーラー ネイルサロン ブティック ヘアサロン 古着屋 古著 呉服店 帽子店 時計店 服屋 洋品店 眼鏡店 美容室
美容院 靴屋 靴店
편집샵`;

export const FASHION_HINTS = `
accessories accessory bag beauty bottoms capsule cashmere chic collar colorway colourway corduroy cotton cropped cuff
curls designer embroidered fabric fit fitted flannel gold hair haul hem inseam insole knit knitted lace lapel layering
leather linen merino midweight outfitted oversized petite plaid pleated pleats plus_size restock restocked satin seam
sequin sewn shoe silhouette silk silver size sizing skin sleeve sole stitching stripes style styled styling suede
tailored tailoring tee tops true_to_size tweed velvet vintage waist waisted washable wear wearing welted wool wore
おしゃれ着 ウエスト ウール オーバーサイズ カシミヤ カラバリ カーキ コットン サイズ シルエット シルク スエード ストライプ
ソール トップス ナイロン ネイビー ブランド プチプラ ベージュ ボーダー リネン レザー ヴィンテージ 丈 仕立て 似合 低身長
垢抜け 履い 履き 履く 差し色 新色 服 柄 洋服 無地 発色 着こなし 着た 着て 着る 着心地 着用 穿き 素材 縫 羽織る 肌 色違い
華奢 衿 袖 裏地 裾 襟 試着 購入品 身幅 身長 透明感 革 靴 骨格 髪`;
