import { useLanguage, type Language } from '.';

const STYLES = {
  /** Jan 12, 2027 */
  short: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Tuesday, January 12, 2027 */
  full: { year: 'numeric', month: 'long', day: 'numeric', weekday: 'long' },
  /** January 2027 */
  month: { year: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type Style = keyof typeof STYLES;

/** Making a formatter is slow, and every card shows a date. */
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatter(language: Language, style: Style): Intl.DateTimeFormat {
  const key = `${language} ${style}`;
  const made = formatters.get(key) ?? new Intl.DateTimeFormat(language, { ...STYLES[style], timeZone: 'UTC' });
  formatters.set(key, made);
  return made;
}

/** Formats a calendar day, `YYYY-MM-DD`, which no time zone shifts, or the local day of a moment in milliseconds. */
export function formatDate(language: Language, date: string | number, style: Style = 'short'): string {
  const utc = typeof date === 'string' ? Date.parse(date) : date - new Date(date).getTimezoneOffset() * 60_000;
  return formatter(language, style).format(utc);
}

export function useFormatDate(): (date: string | number, style?: Style) => string {
  const language = useLanguage();
  return (date, style) => formatDate(language, date, style);
}
