import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

/** Decoration that covers its parent. */
export function Picture({ uri }: { uri: string }): ReactElement {
  return <Image source={{ uri }} alt="" aria-hidden resizeMode="cover" style={StyleSheet.absoluteFill} />;
}
