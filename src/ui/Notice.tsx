import type { ReactElement, ReactNode } from 'react';
import { Icon, type IconShape } from './Icon';
import { Inline, Stack } from './Stack';
import { Text } from './Text';
import { radius, space, themed } from './theme';

interface Props {
  icon: IconShape;
  title?: string;
  text?: string;
  kind?: 'plain' | 'accent' | 'danger';
  /** Buttons for what to do next. */
  children?: ReactNode;
}

const useStyles = themed((colours) => ({
  box: { padding: space.md, borderRadius: radius.md },
  plain: { backgroundColor: colours.sunken },
  accent: { backgroundColor: colours.accentSoft },
  danger: { backgroundColor: colours.dangerSoft },
  message: { alignItems: 'flex-start' },
  actions: { justifyContent: 'flex-end' },
}));

/** Says, in place, what happened and what to do next. */
export function Notice({ icon, title, text, kind = 'plain', children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="sm" role={kind === 'danger' ? 'alert' : 'status'} style={[styles.box, styles[kind]]}>
      <Inline gap="md" style={styles.message}>
        <Icon shape={icon} tone={kind === 'plain' ? 'muted' : kind} />
        <Stack gap="xs" fill>
          {title ? <Text variant="label">{title}</Text> : null}
          {text ? <Text variant="caption">{text}</Text> : null}
        </Stack>
      </Inline>
      {children ? (
        <Inline wrap style={styles.actions}>
          {children}
        </Inline>
      ) : null}
    </Stack>
  );
}
