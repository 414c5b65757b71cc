import { useEffect } from 'react';
import type { Scheme } from '../theme';
import { colours } from '../theme/colours';

/** Makes the browser's own parts, such as scroll bars and its choice of kanji shapes, follow the app. */
export function useSystemLook({
  scheme,
  language,
}: {
  choice: Scheme | 'system';
  scheme: Scheme;
  language: string;
}): void {
  useEffect(() => {
    const page = document.documentElement;
    page.lang = language;
    page.style.colorScheme = scheme;
    document.body.style.background = colours[scheme].paper;
  }, [scheme, language]);
}

/** Has the browser ask before the tab is closed or reloaded. */
export function useCloseWarning(unsaved: boolean): void {
  useEffect(() => {
    if (!unsaved) return undefined;
    const warn = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [unsaved]);
}

/** Escape is a desk's Back button. A sheet that is open takes it first. */
export function onBackButton(run: () => void): () => void {
  const onKey = ({ key }: KeyboardEvent): void =>
    void (key === 'Escape' && !document.querySelector('[aria-modal]') && run());
  window.addEventListener('keydown', onKey);
  return () => window.removeEventListener('keydown', onKey);
}
