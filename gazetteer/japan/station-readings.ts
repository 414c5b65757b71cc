/** Guesses how a station's name is read, since the list of stations has no readings that may be stored. */
import type { Point } from '../../src/core/model';
import { toKanjiNumber } from '../../src/core/places/gazetteer/numerals';
import { isWithinKm } from '../../src/core/places/gazetteer/places';
import { ancestorsOf, isLocated, type Entry } from '../entry';
import { LOANWORDS } from './loanwords';
import type { Dictionary, Piece } from './readings';
import { isUnread } from './romaji';

const LOCAL_KM = 15;
const MOST_GUESSES = 5;
/** Guesses that cost this much more than the best are noise. */
const PLAUSIBLE = 1.5;

/** The names and readings of places, also without the 町 or 市, and without the old town that leads a merged one. */
function spokenNames(places: Entry[]): Map<string, { sound: string; point?: Point }[]> {
  const spoken = places.flatMap((place) => {
    const { ja: kanji = '', kana: sound = '' } = place;
    const forms = [{ kanji, sound }];
    const ending = /(?:チョウ|マチ|ムラ|ソン|シ|ク|ケン)$/;
    if (/.[町村市区県]$/.test(kanji)) forms.push({ kanji: kanji.slice(0, -1), sound: sound.replace(ending, '') });
    return forms.map((form) => ({ ...form, point: [place, ...ancestorsOf(place)].find(isLocated)?.point }));
  });
  return Map.groupBy(spoken, ({ kanji }) => kanji.replace(/[ヶが]/g, 'ケ'));
}

/** The cheapest ways to cover a name with pieces. */
function cheapestReadings(length: number, pieces: Piece[]): string[] {
  const upTo: { sound: string; cost: number }[][] = [[{ sound: '', cost: 0 }]];
  for (let end = 1; end <= length; end++) {
    const joined = pieces
      .filter((piece) => piece.end === end)
      .flatMap((piece) =>
        (upTo[piece.start] ?? []).map(({ sound, cost }) => ({ sound: sound + piece.sound, cost: cost + piece.cost })),
      )
      .sort((a, b) => a.cost - b.cost);
    const distinct = joined.filter(({ sound }, at) => joined.findIndex((other) => other.sound === sound) === at);
    upTo.push(distinct.slice(0, MOST_GUESSES));
  }
  const readings = upTo[length] ?? [];
  return readings.filter(({ cost }) => cost < (readings[0]?.cost ?? 0) + PLAUSIBLE).map(({ sound }) => sound);
}

/** Returns a function that gives a station's readings, the likeliest first. A place nearby of the same name is the best guide. */
export function stationReader(places: Entry[], dictionary: Dictionary): (name: string, point: Point) => string[] {
  const spoken = spokenNames(places);

  function piecesAt(name: string, start: number, end: number, point: Point): Piece[] {
    const text = name.slice(start, end);
    const namesakes = spoken.get(text.replace(/[ヶが]/g, 'ケ')) ?? [];
    const pieces = [...Map.groupBy(namesakes, ({ sound }) => sound)].map(([sound, places]) => {
      const local = text.length > 1 || name === text;
      const nearby = local && places.some((place) => place.point && isWithinKm(place.point, point, LOCAL_KM));
      return { start, end, sound, cost: (nearby ? 0.5 : 1.25) - (0.45 * places.length) / namesakes.length };
    });
    const english = LOANWORDS.get(text);
    if (english) pieces.push({ start, end, sound: ` ${english} `, cost: -0.1 });
    if (/^[ぁ-ゖァ-ヴーA-Z・]+$/.test(text)) pieces.push({ start, end, sound: text.replace('・', ' '), cost: 0.9 });
    if (/^[ヶケ]$/.test(text)) pieces.push({ start, end, sound: 'ガ', cost: 0.3 });
    return pieces;
  }

  return (written, point) => {
    const name = written.replace(/\d{1,2}/g, (digits) => toKanjiNumber(Number(digits)));
    const pieces = dictionary.piecesOf(name);
    for (let start = 0; start < name.length; start++) {
      for (let end = start + 1; end <= name.length; end++) pieces.push(...piecesAt(name, start, end, point));
    }
    const sound = dictionary.read(name);
    if (!isUnread(sound)) pieces.push({ start: 0, end: name.length, sound, cost: 0.4 * name.length + 0.3 });
    return cheapestReadings(name.length, pieces);
  };
}
