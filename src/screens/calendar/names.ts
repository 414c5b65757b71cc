import { useMemo } from 'react';
import { useLanguage } from '../../i18n';

type Part = 'weekday' | 'month' | 'year';

/** Names one part of a day or a month: Tue, Jan or 2027. */
export function usePartName(part: Part): (date: string) => string {
  const language = useLanguage();
  return useMemo(() => {
    const formatter = new Intl.DateTimeFormat(language, {
      [part]: part === 'year' ? 'numeric' : 'short',
      timeZone: 'UTC',
    });
    return (date) => formatter.format(Date.parse(date));
  }, [language, part]);
}
