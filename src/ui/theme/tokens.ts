import { Platform, type TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 10, md: 16, lg: 24, pill: 999 } as const;

/** The least that a thumb can hit. */
export const TOUCH = 44;
/** The widest that a form or a text gets. */
export const COLUMN = 680;
/** Keeps a form or a text to that width, in the middle. */
export const column = { width: '100%', maxWidth: COLUMN, alignSelf: 'center' } as const;
/** From this window width, screens are laid out for a desk. */
export const WIDE = 900;

export const FLOATING = '0 4px 16px rgba(30, 18, 8, 0.22)';

const serif = Platform.select({
  ios: 'Georgia',
  android: 'serif',
  default: '"Iowan Old Style", Georgia, "Noto Serif", "Hiragino Mincho ProN", "Yu Mincho", "Noto Serif CJK JP", serif',
});

export const type = {
  display: { fontFamily: serif, fontSize: 28, lineHeight: 36, fontWeight: '700' },
  title: { fontFamily: serif, fontSize: 21, lineHeight: 28, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;
