import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Inline } from './Stack';
import { Text, type Tone } from './Text';
import { radius, space, themed, TOUCH, useColours, useIsWide } from './theme';
import { Touchable } from './Touchable';

const TONES = { primary: 'onAccent', secondary: 'ink', quiet: 'accent', danger: 'danger' } satisfies Record<
  string,
  Tone
>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: keyof typeof TONES;
  icon?: IconShape;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** For a screen reader, where the visible label does not say what it acts on. */
  fullLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const StretchContext = createContext(false);

const useStyles = themed((colours) => ({
  base: {
    minHeight: TOUCH,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  primary: { backgroundColor: colours.accent, paddingHorizontal: space.xl },
  secondary: { backgroundColor: colours.surface, borderWidth: 1, borderColor: colours.hairline },
  quiet: { paddingHorizontal: space.md },
  danger: { backgroundColor: colours.dangerSoft },
  stretched: { flexGrow: 1, minHeight: 48 },
  bar: { justifyContent: 'flex-end' },
  label: { flexShrink: 1, fontSize: 15 },
}));

export function Button({
  label,
  onPress,
  kind = 'secondary',
  icon,
  disabled,
  busy,
  fullLabel,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const stretched = useContext(StretchContext);
  const tone = TONES[kind];
  const colour = useColours()[tone];
  return (
    <Touchable
      onPress={() => busy || onPress()}
      disabled={disabled}
      aria-busy={busy}
      aria-label={fullLabel ?? label}
      style={[styles.base, styles[kind], stretched && styles.stretched, style]}
    >
      {busy ? <ActivityIndicator color={colour} aria-hidden /> : icon && <Icon shape={icon} size={18} tone={tone} />}
      <Text variant="strong" tone={tone} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The buttons that end a screen or a sheet. On a phone they share its width; at a desk they keep to the right. */
export function ButtonBar({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Inline wrap style={[styles.bar, style]}>
      <StretchContext value={!useIsWide()}>{children}</StretchContext>
    </Inline>
  );
}
