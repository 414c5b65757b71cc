import { useMemo, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { placeName } from '../../core/plans/place';
import { colours } from '../../ui/theme/colours';
import { PlacesMap } from '../map/PlacesMap';
import type { ShownStop } from './stop-edits';

interface Props {
  stops: ShownStop[];
  /** A map inside a page that scrolls keeps still. */
  interactive: boolean;
  onStopPress(id: string): void;
  style: StyleProp<ViewStyle>;
}

/** A marker's number is white, so its colour is the light scheme's in both. */
export const stopColour = ({ visited }: ShownStop): string => (visited ? colours.light.muted : colours.light.accent);

export function RouteMap({ stops, interactive, onStopPress, style }: Props): ReactElement {
  const markers = useMemo(
    () =>
      stops.flatMap((stop, i) => {
        if (!stop.pin) return [];
        const { lat, lng } = stop.pin;
        return {
          id: stop.id,
          lat,
          lng,
          number: i + 1,
          colour: stopColour(stop),
          label: `${i + 1}. ${placeName(stop)}`,
        };
      }),
    [stops],
  );
  return <PlacesMap {...{ markers, interactive, style }} line={markers} fit={markers} onMarkerPress={onStopPress} />;
}
