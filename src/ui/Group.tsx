import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Inline, Stack } from './Stack';
import { Text, type Tone } from './Text';
import { radius, space, themed, useColours } from './theme';
import { Touchable } from './Touchable';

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

interface RowProps {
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

export function Row({ title, detail, icon, leading, trailing, tone, onPress }: RowProps): ReactElement {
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
        <Touchable onPress={() => onPress()} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </Inline>
  );
}

interface SwitchRowProps extends Pick<RowProps, 'title' | 'detail' | 'icon'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  const { accent, outline, surface } = useColours();
  // The browser's Switch names its thumb's two colours apart.
  const thumb = { thumbColor: surface, activeThumbColor: surface };
  return (
    <Row
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ true: accent, false: outline }}
          {...thumb}
          hitSlop={space.md}
        />
      }
    />
  );
}
