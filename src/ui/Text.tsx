import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { type, useColours } from './theme';

export type Tone = 'ink' | 'muted' | 'accent' | 'danger' | 'success' | 'onAccent' | 'onInverse' | 'accentOnInverse';

interface Props extends TextProps {
  variant?: keyof typeof type;
  tone?: Tone;
  centred?: boolean;
}

const styles = StyleSheet.create({ ...type, centred: { textAlign: 'center' } });

export function Text({ variant = 'body', tone = 'ink', centred, style, ...props }: Props): ReactElement {
  const color = useColours()[tone];
  return <NativeText {...props} style={[styles[variant], { color }, centred && styles.centred, style]} />;
}
