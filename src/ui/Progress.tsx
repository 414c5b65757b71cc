import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { radius, themed, useColours } from './theme';

const useStyles = themed((colours) => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colours.hairline, overflow: 'hidden' },
  done: { height: '100%', backgroundColor: colours.accent },
}));

export function Spinner({ label, large }: { label: string; large?: boolean }): ReactElement {
  return <ActivityIndicator aria-label={label} size={large ? 'large' : 'small'} color={useColours().accent} />;
}

export function ProgressBar({ label, done, total }: { label: string; done: number; total: number }): ReactElement {
  const styles = useStyles();
  const percent = total > 0 ? Math.min(100, Math.round((100 * done) / total)) : 0;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}
