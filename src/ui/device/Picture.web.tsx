import type { CSSProperties, ReactElement } from 'react';

const COVER: CSSProperties = { position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: 'cover' };

/** One element, decoded off the main thread. react-native-web's Image is three, and renders three times as it loads. */
export function Picture({ uri }: { uri: string }): ReactElement {
  return <img src={uri} alt="" decoding="async" draggable={false} style={COVER} />;
}
