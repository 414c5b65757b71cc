import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Group } from '../../ui/Group';
import { Icon } from '../../ui/Icon';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface Props<T> {
  label: string;
  options: { value: T; title: string; detail: string }[];
  value: T;
  onChange(value: T): void;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});

/** One of a few options that each need a line of explanation. */
export function OptionRows<T extends string>({ label, options, value, onChange }: Props<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <Group>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={styles.row}
            >
              <Icon shape={chosen ? CircleCheck : Circle} tone={chosen ? 'accent' : 'muted'} />
              <Stack gap="none" fill>
                <Text>{option.title}</Text>
                <Text variant="caption" tone="muted">
                  {option.detail}
                </Text>
              </Stack>
            </Touchable>
          );
        })}
      </Group>
    </View>
  );
}
