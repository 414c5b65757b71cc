/** Removes the ways in which two spellings of one name differ. Stored names and typed text both pass through here. */
import { fold } from '../../text/fold';
import { fromKanjiNumber, toKanjiNumber } from './numerals';

const HAN = '\\u3005\\u3400-\\u9fff\\uf900-\\ufaff';
export const JAPANESE_LETTERS = `${HAN}\\u3041-\\u3096\\u30a1-\\u30faー`;
const JAPANESE_LETTER = new RegExp(`[${JAPANESE_LETTERS}]`);

/** Old and variant characters, the radicals that PDFs put in their place, small kana, and
 * the letters that Unicode does not split from their accents. */
const VARIANTS: Record<string, string> = {
  ...Object.fromEntries(
    (
      '澤沢 邊辺 邉辺 濱浜 濵浜 嶋島 嶌島 﨑崎 嵜崎 髙高 龍竜 國国 廣広 櫻桜 檜桧 藪薮 籠篭 舘館 惠恵 榮栄 眞真 萬万 ' +
      '條条 曾曽 壺壷 鶯鴬 鷗鴎 麴麹 竈釜 竃釜 諫諌 淵渕 槇槙 冨富 德徳 峯峰 埜野 驒騨 剱剣 劔剣 禰祢 蘆芦 巖巌 礪砺 ' +
      '瀧滝 彌弥 藏蔵 縣県 區区 臺台 灣湾 曳曵 﨔欅 鄕郷 黑黒 螢蛍 餠餅 ゖけ ゕか っつ ぁあ ぃい ぅう ぇえ ぉお ゔぶ ' +
      '阪坂 ⻄西 ⻑長 ⻘青 ⻤鬼 ⻲亀 ⻯竜 ⻩黄 ⺠民 øo łl đd ðd ıi ħh'
    )
      .split(' ')
      .map((pair) => [...pair]),
  ),
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
};
const VARIANT = new RegExp(`[${Object.keys(VARIANTS).join('')}]`, 'g');

/** 霞が関, 霞ヶ関 and 霞関 are one name, as are 三ノ宮 and 三宮. */
const LINKING_KANA = new RegExp(`(?<=[${HAN}])[けかがのつ之](?=[${HAN}])`, 'g');

export const hasJapaneseScript = (text: string): boolean => JAPANESE_LETTER.test(text);

export function respell(text: string): string {
  const plain = fold(text).replace(/['’‘`ʻʼ\u200b-\u200d\ufeff]/g, '');
  if (!/[\u0080-\uffff]/.test(plain)) return plain;
  return plain
    .replace(VARIANT, (letter) => VARIANTS[letter] ?? letter)
    .replace(/[‐-―−]|(?<=\d)[ーの](?=\d)/g, '-')
    .replace(/(?<![\d-])\d{1,2}(?=条|線|番[町丁]|地割|の[町坪])/g, (digits) => toKanjiNumber(Number(digits)))
    .replace(/(?:[二三四五六七八九]?十)?[一二三四五六七八九]?丁目/g, (chome) =>
      chome.length > 2 ? ` ${fromKanjiNumber(chome.slice(0, -2))}丁目` : chome,
    )
    .replace(/[大小]?字/g, ' ')
    .replace(LINKING_KANA, '');
}

const OTHER_SYSTEMS: Record<string, string> = {
  si: 'shi',
  ti: 'chi',
  tu: 'tsu',
  hu: 'fu',
  zi: 'ji',
  di: 'ji',
  du: 'zu',
  dzu: 'zu',
  sy: 'sh',
  ty: 'ch',
  zy: 'j',
  jy: 'j',
  cy: 'ch',
  tch: 'cch',
  wo: 'o',
};

/** One key for Shimbashi and Shinbashi, Ōsaka, Oosaka and Ohsaka, Sinzyuku and Shinjuku. Takes respelled letters. */
export const romajiKey = (letters: string): string =>
  letters
    .replace(/tch|si|ti|tu|(?<![sc])hu|zi|di|dz?u|[cstzj]y|wo/g, (syllable) => OTHER_SYSTEMS[syllable] ?? syllable)
    .replace(/m(?=[bmp])/g, 'n')
    .replace(/o[ou]*(?:h(?![aiueoy]))?/g, 'o')
    .replace(/([aue])\1+/g, '$1');
