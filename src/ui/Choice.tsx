import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';
import { radius, space, themed, TOUCH } from './theme';
import { Touchable } from './Touchable';

interface Props<T> {
  label: string;
  options: readonly { value: T; label: string; icon?: IconShape }[];
  value: T;
  onChange(value: T): void;
}

const useStyles = themed((colours) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radius.md,
    backgroundColor: colours.sunken,
  },
  option: {
    flexGrow: 1,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md - 2,
  },
  chosen: { backgroundColor: colours.inverse },
}));

/** One of a few options, side by side. */
export function Choice<T extends string>({ label, options, value, onChange }: Props<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        const tone = chosen ? 'onInverse' : 'ink';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.option, chosen && styles.chosen]}
          >
            {option.icon && <Icon shape={option.icon} size={18} tone={tone} />}
            <Text variant="label" tone={tone} centred>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
