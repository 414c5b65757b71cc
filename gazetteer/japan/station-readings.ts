/** Guesses how a station's name is read, since the list of stations has no usable readings. */
import type { Point } from '../../src/core/model';
import { toKanjiNumber } from '../../src/core/places/gazetteer/numerals';
import { kmBetween } from '../../src/core/places/gazetteer/places';
import { ancestorsOf } from '../entry';
import type { Reader } from './readings';
import type { Town } from './towns';

const LOCAL_KM = 15;

export function stationReader(towns: Town[], read: Reader): (name: string, point: Point) => string[] {
  const spoken = towns.flatMap((town) => {
    const point = town.point ?? ancestorsOf(town).find((area) => area.point)?.point;
    const kanji = town.ja ?? '';
    const whole = { kanji, kana: town.kana, point };
    return kanji.endsWith('町')
      ? [whole, { kanji: kanji.slice(0, -1), kana: town.kana.replace(/(?:チョウ|マチ)$/, ''), point }]
      : [whole];
  });
  const byKanji = Map.groupBy(spoken, ({ kanji }) => kanji);

  return (written, point) => {
    const name = written.replace(/\d{1,2}/g, (digits) => toKanjiNumber(Number(digits)));
    const local = (kanji: string): string | undefined =>
      byKanji.get(kanji)?.find((town) => town.point && kmBetween(town.point, point) < LOCAL_KM)?.kana;
    const tokens = read(name);
    return [
      local(name),
      tokens.map(({ kanji, kana }) => (kanji.length > 1 && local(kanji)) || kana).join(''),
      tokens.map(({ kana }) => kana).join(''),
    ].filter((kana) => kana !== undefined);
  };
}
