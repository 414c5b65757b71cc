import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from './device/Switch';
import { Icon, type IconShape } from './Icon';
import { Inline, Stack } from './Stack';
import { Text, type Tone } from './Text';
import { radius, space, themed } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const useStyles = themed((colours) => ({
  group: {
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.surface,
    overflow: 'hidden',
  },
  rule: { height: StyleSheet.hairlineWidth, marginLeft: space.lg, backgroundColor: colours.hairline },
  row: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    // The group would cut off a focus ring drawn outside the row.
    outlineOffset: -2,
  },
  trailing: { paddingRight: space.md },
}));

/** A part of a screen under a small heading. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap="xs">
      <Text variant="label" tone="muted" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}

/** Rows on one surface, with rules between them. */
export function Group({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {Children.toArray(children).map((row, i) => (
        <Fragment key={(row as ReactElement).key}>
          {i > 0 && <View style={styles.rule} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface RowProps extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  title: string;
  detail?: string;
  icon?: IconShape;
  /** In place of the icon. */
  leading?: ReactNode;
  /** Beside the pressable part, so it may hold controls of its own. With none, a pressable row shows a chevron. */
  trailing?: ReactNode;
  tone?: Tone;
  onPress?(): void;
}

export function Row({ title, detail, icon, leading, trailing, tone, onPress, ...access }: RowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {leading ?? (icon && <Icon shape={icon} tone={tone ?? 'muted'} />)}
      <Stack gap="none" fill>
        <Text tone={tone}>{title}</Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Stack>
      {onPress && trailing === undefined && <Icon shape={ChevronRight} size={18} tone="muted" />}
    </>
  );
  return (
    <Inline gap="none">
      {onPress ? (
        <Touchable {...access} onPress={() => onPress()} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </Inline>
  );
}

const MARKS = { radio: { on: CircleCheck, off: Circle }, checkbox: { on: SquareCheck, off: Square } };

interface CheckRowProps extends Pick<RowProps, 'title' | 'detail'> {
  role: keyof typeof MARKS;
  checked: boolean;
  onPress(): void;
}

export function CheckRow({ checked, ...row }: CheckRowProps): ReactElement {
  const mark = <Icon shape={MARKS[row.role][checked ? 'on' : 'off']} tone={checked ? 'accent' : 'muted'} />;
  return <Row {...row} aria-checked={checked} leading={mark} trailing={null} />;
}

interface SwitchRowProps extends Pick<RowProps, 'title' | 'detail' | 'icon'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  return <Row {...row} trailing={<Switch label={row.title} value={value} onChange={onChange} />} />;
}
