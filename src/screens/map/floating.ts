import type { ViewStyle } from 'react-native';
import { FLOATING, type Colours } from '../../ui/theme';

/** For what lies over a map. The hairline shows it in the dark, where a shadow does not. */
export const floating = (
  colours: Colours,
): Pick<ViewStyle, 'borderWidth' | 'borderColor' | 'backgroundColor' | 'boxShadow'> => ({
  borderWidth: 1,
  borderColor: colours.hairline,
  backgroundColor: colours.surface,
  boxShadow: FLOATING,
});
