import { createInstance, type i18n as I18n } from 'i18next';
import { createContext, useContext } from 'react';
import { catalogues } from './catalogues';

export type Language = 'en' | 'ja';

type Catalogues = typeof catalogues;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Area in keyof Catalogues]: Catalogues[Area]['en'] } };
  }
}

function resourcesIn(language: Language): { translation: object } {
  return {
    translation: Object.fromEntries(Object.entries(catalogues).map(([area, texts]) => [area, texts[language]])),
  };
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { en: resourcesIn('en'), ja: resourcesIn('ja') },
    initAsync: false,
    // React draws text as text, so nothing needs escaping.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

/** Another language is another instance, so no card needs a subscription of its own, as react-i18next would give it. */
export const I18nContext = createContext(createInstance());

export const useT = (): I18n['t'] => useContext(I18nContext).t;

export const useLanguage = (): Language => useContext(I18nContext).language as Language;
