import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { radius, themed, TOUCH } from '../theme';
import { Touchable } from '../Touchable';
import type { SwitchProps } from './switch-props';

const THUMB = 26;
const TRAVEL = 20;
const RIM = 3;

const useStyles = themed((colours) => ({
  target: { minHeight: TOUCH, justifyContent: 'center', borderRadius: radius.pill },
  track: { width: THUMB + TRAVEL + 2 * RIM, padding: RIM, borderRadius: radius.pill, backgroundColor: colours.outline },
  trackOn: { backgroundColor: colours.accent },
  thumb: {
    width: THUMB,
    height: THUMB,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colours.surface,
    transitionProperty: 'transform',
    transitionDuration: '120ms',
  },
  thumbOn: { transform: [{ translateX: TRAVEL }] },
}));

/** Drawn at a phone's size, since react-native-web's own is too small for a thumb. */
export function Switch({ label, value, onChange }: SwitchProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]}>
          {value && <Icon shape={Check} size={16} tone="accent" />}
        </View>
      </View>
    </Touchable>
  );
}
