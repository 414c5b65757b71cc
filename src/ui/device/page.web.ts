import { useEffect, useRef, type Ref } from 'react';
import type { ViewInstance } from 'react-native';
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
    page.style.setProperty('--accent', colours[scheme].accent);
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

const isDrawn = (element: Element | null): element is HTMLElement =>
  element !== null && element !== document.body && element.checkVisibility();

/**
 * A browser drops the focus when the screen that had it is hidden. Give the result to a screen's root: on opening its
 * title takes the focus, and on coming back the control that had it.
 */
export function useScreenFocus(visible: boolean): Ref<ViewInstance> {
  const root = useRef<ViewInstance>(null);
  const last = useRef<Element>(null);
  useEffect(() => {
    const screen = root.current as unknown as HTMLElement | null;
    if (!visible || !screen) return undefined;
    if (!isDrawn(document.activeElement)) {
      const title = screen.querySelector('h1');
      title?.setAttribute('tabindex', '-1');
      (isDrawn(last.current) ? last.current : title)?.focus({ preventScroll: true });
    }
    const remember = (): void => void (last.current = document.activeElement);
    screen.addEventListener('focusin', remember);
    return () => screen.removeEventListener('focusin', remember);
  }, [visible]);
  return root;
}
