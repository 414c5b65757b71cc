import type { ReactElement } from 'react';
import { Switch as SystemSwitch } from 'react-native';
import { space, useColours } from '../theme';
import type { SwitchProps } from './switch-props';

export function Switch({ label, value, onChange }: SwitchProps): ReactElement {
  const { accent, outline, surface } = useColours();
  return (
    <SystemSwitch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      trackColor={{ true: accent, false: outline }}
      thumbColor={surface}
      hitSlop={space.md}
    />
  );
}
