import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { themed, type } from './theme';

const TONES = ['ink', 'muted', 'accent', 'danger', 'success', 'onAccent', 'onInverse', 'accentOnInverse'] as const;

export type Tone = (typeof TONES)[number];

interface Props extends TextProps {
  variant?: keyof typeof type;
  tone?: Tone;
  centred?: boolean;
}

const styles = StyleSheet.create({ ...type, centred: { textAlign: 'center' } });
// Not inline: a browser would compile an inline style again at each render.
const useTones = themed((colours) => Object.fromEntries(TONES.map((tone) => [tone, { color: colours[tone] }])));

export function Text({ variant = 'body', tone = 'ink', centred, style, ...props }: Props): ReactElement {
  const tones = useTones();
  return <NativeText {...props} style={[styles[variant], tones[tone], centred && styles.centred, style]} />;
}
