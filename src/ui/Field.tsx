import { useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Stack } from './Stack';
import { Text } from './Text';
import { radius, space, themed, TOUCH, type, useColours } from './theme';

interface Props extends Omit<TextInputProps, 'style' | 'multiline'> {
  label: string;
  /** The label is read out but not shown, where a heading or an icon already says it. */
  labelHidden?: boolean;
  error?: string | null;
  /** Makes it a text area that is at least this many lines high. */
  lines?: number;
  variant?: 'body' | 'title';
  round?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A phone's text area grows with its text by itself, and ignores this; a browser's has to be told. */
const GROWS = { fieldSizing: 'content' };

const useStyles = themed((colours) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.surface,
  },
  round: { borderRadius: radius.pill, paddingLeft: space.lg },
  focused: { borderColor: colours.accent, boxShadow: `0 0 0 1px ${colours.accent}` },
  invalid: { borderColor: colours.danger },
  // The box shows the focus, so the input's own ring is off.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    paddingVertical: 10,
    paddingLeft: 0,
    paddingRight: space.md,
    color: colours.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  body: { fontSize: type.body.fontSize },
  title: type.title,
}));

export function Field({
  label,
  labelHidden,
  error,
  lines,
  variant = 'body',
  round,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...input
}: Props): ReactElement {
  const styles = useStyles();
  const colours = useColours();
  const [focused, setFocused] = useState(false);
  const area = lines
    ? { minHeight: lines * type[variant].lineHeight + 20, maxHeight: 280, ...GROWS, textAlignVertical: 'top' as const }
    : null;

  return (
    <Stack gap="xs">
      {!labelHidden && (
        <Text variant="label" tone="muted" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, round && styles.round, focused && styles.focused, error ? styles.invalid : null]}>
        {leading}
        <TextInput
          {...input}
          aria-label={label}
          multiline={lines !== undefined}
          placeholderTextColor={colours.muted}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, styles[variant], area]}
        />
        {trailing}
      </View>
      {error ? (
        <Text variant="caption" tone="danger" role="alert">
          {error}
        </Text>
      ) : null}
    </Stack>
  );
}
