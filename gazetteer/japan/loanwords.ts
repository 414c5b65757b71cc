const TABLE = `アート Art, アイランド Island, アイル Isle, アリーナ Arena, イオン Aeon, ガーデン Garden, キャンパス Campus,
  グランド Grand, ケーブル Cable, コスモ Cosmo, ゴルフ Golf, サーキット Circuit, サッカー Soccer, シーサイド Seaside,
  シティ City, スカイツリー Skytree, スキー Ski, スクエア Square, スタジアム Stadium, スペース Space, スポーツ Sports,
  センター Center, セントラル Central, ターミナル Terminal, タウン Town, テクノ Techno, テニス Tennis, テレコム Telecom,
  テレポート Teleport, ドーム Dome, トレード Trade, ニュー New, ハーバー Harbor, パーク Park, ハイランド Highland,
  バス Bus, ビーチ Beach, ビジネス Business, ヒルズ Hills, ファミリー Family, フイルム Film, フェリー Ferry,
  プラーザ Plaza, プラザ Plaza, フラワー Flower, フルーツ Fruit, ポート Port, ホール Hall, マリン Marine, モール Mall,
  ユニバーサル Universal, ライン Line, ランド Land, レイク Lake, ロープウェイ Ropeway, ワールド World,
  空港 Airport, 国際 International`;

/** Words that signs give in English, and not by their sound. */
export const LOANWORDS = new Map(TABLE.split(/,\s+/).map((pair) => pair.split(' ') as [string, string]));
