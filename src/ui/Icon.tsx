import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import type { Tone } from './Text';
import { useColours } from './theme';

/** Import one from `lucide-react-native/icons/<name>`: the package's index adds 3 MB to the phone's bundle. */
export type IconShape = LucideIcon;

interface Props {
  shape: IconShape;
  size?: number;
  tone?: Tone;
  colour?: string;
}

/** Decoration: the control around it carries the label. */
export const Icon = memo(function Icon({ shape: Shape, size = 20, tone = 'ink', colour }: Props): ReactElement {
  const colours = useColours();
  return <Shape size={size} color={colour ?? colours[tone]} strokeWidth={1.9} aria-hidden style={{ flexShrink: 0 }} />;
});
