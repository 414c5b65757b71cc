import { decode } from 'pluscodes';
import type { Point } from '../../model';

/** The one rule for a valid point. Exports and links write 0,0 for "unknown"; a single zero is a real value. */
export function pointOf(lat: number, lng: number): Point | null {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0) ? { lat, lng } : null;
}

const MAX_LENGTH = 120;
const FULL_PLUS_CODE = /^[2-9C][2-9CFGHJMPQRV][2-9CFGHJMPQRVWX]{6}\+[2-9CFGHJMPQRVWX]{2,7}$/;
const DECIMAL_PAIR = /^(-?\d+\.\d+), ?(-?\d+\.\d+)$/;

/** Rewrites the many ways of typing coordinates into one. */
const SPELLINGS: [RegExp, string][] = [
  [/北緯|緯度|"?LAT(?:ITUDE)?"?/g, 'N'],
  [/東経|経度|"?L(?:ONGITUDE|ONG?|NG)"?/g, 'E'],
  [/南緯/g, 'S'],
  [/西経/g, 'W'],
  [/度/g, '°'],
  [/[′’‘分]/g, "'"],
  [/''|[”“秒]/g, '"'],
  [/[−‐–ー]/g, '-'],
  [/、/g, ','],
  [/[\s()[\]{}<>「」【】:=@]+/g, ' '],
  [/^ |[ .。]+$/g, ''],
  // Decimal commas.
  [/^(-?\d+),(\d+)(?: ?; ?|,? )(-?\d+),(\d+)$/, '$1.$2,$3.$4'],
  // Degrees, minutes and seconds with only spaces between, where a letter shows which is which.
  [
    /(?<![\d.°'])(\d{1,3}) (\d\d?(?:\.\d+)?)(?: (\d\d?(?:\.\d+)?))?(?= ?[NSEW,]|$)(?<=[NSEW].*|(?=.*[NSEW]))/g,
    "$1°$2'$3",
  ],
];

const SIXTIETHS = '([0-5]?\\d(?:\\.\\d+)?)';
const ANGLE = `([+-]?)((?:0|[1-9]\\d{0,2}|0\\d\\d?(?=[°.]))(?:\\.\\d+)?)(?: ?°(?: ?${SIXTIETHS} ?'(?: ?${SIXTIETHS} ?"?)?)?)?`;
const BETWEEN = '(?: ?[,;/] ?| |(?<![\\d.])|(?=[NSEW]))';
const LETTERS_FIRST = new RegExp(`^([NSEW]) ?${ANGLE}()${BETWEEN}([NSEW]) ?${ANGLE}()$`);
const LETTERS_LAST = new RegExp(`^()${ANGLE} ?([NSEW]?)${BETWEEN}()${ANGLE} ?([NSEW]?)$`);
/** Two whole numbers with no comma are a date or a house number. */
const TOO_BARE = /^[\d /;-]*$/;

function angleOf([before, sign, degrees, minutes, seconds, after]: (string | undefined)[]): {
  value: number;
  axis: 'lat' | 'lng' | null;
} {
  const letter = before || after;
  const size = Number(degrees) + Number(minutes ?? 0) / 60 + Number(seconds ?? 0) / 3600;
  return {
    value: sign === '-' || letter === 'S' || letter === 'W' ? -size : size,
    axis: letter ? ('NS'.includes(letter) ? 'lat' : 'lng') : null,
  };
}

/** Text that is nothing but a position. Latitude comes first unless letters say otherwise: a pair is never swapped. */
export function parseCoordinates(text: string): Point | null {
  const decimal = DECIMAL_PAIR.exec(text);
  if (decimal) return pointOf(Number(decimal[1]), Number(decimal[2]));
  const typed = text.trim();
  if (typed.length > MAX_LENGTH) return null;

  const plain = typed.replace(/[º˚]/g, '°').normalize('NFKC').toUpperCase();
  const cell = FULL_PLUS_CODE.test(plain) ? decode(plain) : null;
  if (cell) return pointOf(cell.latitude, cell.longitude);
  if (!/\d/.test(plain)) return null;

  const tidy = SPELLINGS.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), plain);
  const match = TOO_BARE.test(tidy) ? null : (LETTERS_FIRST.exec(tidy) ?? LETTERS_LAST.exec(tidy));
  if (!match) return null;
  const [first, second] = [angleOf(match.slice(1, 7)), angleOf(match.slice(7))];
  if ((first.axis === null) !== (second.axis === null) || (first.axis && first.axis === second.axis)) return null;
  return first.axis === 'lng' ? pointOf(second.value, first.value) : pointOf(first.value, second.value);
}
