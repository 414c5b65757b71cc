export type Language = 'en' | 'ja';

/** The language that the user reads: the one chosen in Settings, else the device's. */
export function languageFor(choice: Language | 'system'): Language {
  if (choice !== 'system') return choice;
  return new Intl.DateTimeFormat().resolvedOptions().locale.startsWith('ja') ? 'ja' : 'en';
}
