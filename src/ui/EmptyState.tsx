import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { radius, space, themed } from './theme';

interface Props {
  icon: IconShape;
  title: string;
  text?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

const useStyles = themed((colours) => ({
  box: { alignSelf: 'center', alignItems: 'center', width: '100%', maxWidth: 420, padding: space.xl },
  stamp: {
    width: 84,
    height: 84,
    marginBottom: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colours.accent,
    backgroundColor: colours.accentSoft,
    transform: [{ rotate: '-6deg' }],
  },
  actions: { marginTop: space.sm, maxWidth: '100%' },
}));

export function EmptyState({ icon, title, text, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Stack style={styles.box}>
      <View style={styles.stamp}>
        <Icon shape={icon} size={36} tone="accent" />
      </View>
      <Text variant="title" centred role="heading" aria-level={2}>
        {title}
      </Text>
      {text ? (
        <Text tone="muted" centred>
          {text}
        </Text>
      ) : null}
      {children ? (
        <Stack gap="sm" style={styles.actions}>
          {children}
        </Stack>
      ) : null}
    </Stack>
  );
}
