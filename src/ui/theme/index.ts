import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { colours, type Colours } from './colours';
import { WIDE } from './tokens';

export * from './tokens';
export type { Colours };

export type Scheme = keyof typeof colours;

export const SchemeContext = createContext<Scheme>('light');

export const useScheme = (): Scheme => useContext(SchemeContext);
export const useColours = (): Colours => colours[useScheme()];
export const useIsWide = (): boolean => useWindowDimensions().width >= WIDE;

type Styles = Parameters<typeof StyleSheet.create>[0];

/** Makes a hook for styles that depend on the colours. They are built once for each scheme. */
export function themed<const T extends Styles>(build: (colours: Colours) => T): () => T {
  const built: Partial<Record<Scheme, T>> = {};
  return function useStyles() {
    const scheme = useScheme();
    return (built[scheme] ??= StyleSheet.create(build(colours[scheme])));
  };
}
