import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from './theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
const gaps = StyleSheet.create(Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])));

/** Children one under another. */
export function Stack({ gap = 'md', fill, style, ...props }: Props): ReactElement {
  return <View {...props} style={[gaps[gap], fill && styles.fill, style]} />;
}

/** Children side by side. */
export function Inline({ gap = 'sm', wrap, style, ...props }: Props & { wrap?: boolean }): ReactElement {
  return <Stack gap={gap} {...props} style={[styles.row, wrap && styles.wrap, style]} />;
}
