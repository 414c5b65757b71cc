import { Marker, type MapLibreMap } from 'maplibre-gl';
import { memo, useLayoutEffect, useRef, type CSSProperties, type ReactElement, type ReactNode } from 'react';
import { boxOf, layerOf, lookKey, MarkerShape, sideOf } from '../MarkerShape';
import type { MapMarker, Point } from '../props';

interface AnchoredProps extends Point {
  map: MapLibreMap;
  /** How far the content's middle is below the point. */
  below?: number;
  layer?: number;
  children: ReactNode;
}

/** Keeps its content over a point. MapLibre moves it, so a moving map renders nothing. */
export function Anchored({ map, lat, lng, below = 0, layer = 0, children }: AnchoredProps): ReactElement {
  const element = useRef<HTMLDivElement>(null);
  const marker = useRef<Marker>(null);
  useLayoutEffect(() => {
    marker.current ??= new Marker({ element: element.current as HTMLDivElement });
    marker.current.setLngLat([lng, lat]).setOffset([0, below]);
  }, [lat, lng, below]);
  useLayoutEffect(() => {
    const added = marker.current?.addTo(map);
    return () => void added?.remove();
  }, [map]);
  // MapLibre takes the inner element away, and React removes only the outer. A portal would do the same, but React
  // puts a listener for every kind of event on each portal.
  return (
    <div hidden>
      <div ref={element} style={{ zIndex: layer }}>
        {children}
      </div>
    </div>
  );
}

interface Props {
  map: MapLibreMap;
  marker: MapMarker;
  onPress: ((id: string) => void) | undefined;
}

export const WebMarker = memo(
  function WebMarker({ map, marker, onPress }: Props): ReactElement {
    const { height, anchor } = boxOf(marker);
    const shape = <MarkerShape look={marker} />;
    return (
      <Anchored map={map} lat={marker.lat} lng={marker.lng} below={height / 2 - anchor} layer={layerOf(marker)}>
        {onPress ? (
          <button
            type="button"
            className="marker"
            aria-label={marker.label}
            style={{ '--side': `${sideOf(marker)}px` } as CSSProperties}
            onClick={() => onPress(marker.id)}
          >
            {shape}
          </button>
        ) : (
          <div className="marker" role="img" aria-label={marker.label}>
            {shape}
          </div>
        )}
      </Anchored>
    );
  },
  ({ marker: a, ...before }, { marker: b, map, onPress }) =>
    before.map === map &&
    before.onPress === onPress &&
    a.lat === b.lat &&
    a.lng === b.lng &&
    a.label === b.label &&
    lookKey(a) === lookKey(b),
);
