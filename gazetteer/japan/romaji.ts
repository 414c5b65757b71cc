import { toRomaji } from 'wanakana';
import { romajiKey } from '../../src/core/places/gazetteer/spelling';
import { nameKey } from '../../src/core/places/gazetteer/words';
import { oneLine } from '../../src/core/text/tidy';

export const latinKey = (romaji: string): string => romajiKey(nameKey(romaji));

export const kanaKey = (kana: string): string => latinKey(toRomaji(kana));

/** As on signs and in addresses, with long vowels left short: ジングウマエ is Jingumae. */
export function signName(kana: string): string {
  const romaji = kana.replace(/[ぁ-ゖァ-ヺー]+/g, (run) =>
    toRomaji(run.replace(/ー/g, ''))
      .replace(/o[ou](?!e)/g, 'o')
      .replace(/uu/g, 'u'),
  );
  return oneLine(romaji.replace(/(?<=[a-z])(?=\d)/g, ' ').replace(/(?<=\d)(?=[a-z])/g, '-')).replace(
    /(?<=^| )[a-z]/g,
    (first) => first.toUpperCase(),
  );
}
