import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { radius, themed } from '../../ui/theme';

const useStyles = themed((colours) => ({
  ring: {
    width: 22,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colours.outline,
  },
  checked: { borderColor: colours.accent, backgroundColor: colours.accent },
}));

/** The mark of a checkbox. The control around it carries the state. */
export function Tick({ checked }: { checked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.ring, checked && styles.checked]}>
      {checked && <Icon shape={Check} size={15} tone="onAccent" />}
    </View>
  );
}
