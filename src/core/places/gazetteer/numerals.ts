const DIGITS = '〇一二三四五六七八九';

/** 1 to 99, as 二十四. */
export function toKanjiNumber(number: number): string {
  const [tens, units] = [Math.floor(number / 10), number % 10];
  return `${tens > 1 ? DIGITS.charAt(tens) : ''}${tens > 0 ? '十' : ''}${units > 0 ? DIGITS.charAt(units) : ''}`;
}

/** Reads 二十四, and 二四 too. */
export function fromKanjiNumber(kanji: string): number {
  const positional = (digits: string): number => Number([...digits].map((digit) => DIGITS.indexOf(digit)).join(''));
  const [tens = '', units] = kanji.split('十');
  return units === undefined ? positional(tens) : (positional(tens) || 1) * 10 + positional(units);
}
