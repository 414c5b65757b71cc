import { Marker, type MapLibreMap } from 'maplibre-gl';
import { memo, useLayoutEffect, useState, type CSSProperties, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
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
  const [marker] = useState(() => new Marker({ element: document.createElement('div') }));
  useLayoutEffect(() => {
    marker.setLngLat([lng, lat]).setOffset([0, below]);
    marker.getElement().style.zIndex = String(layer);
  }, [marker, lat, lng, below, layer]);
  useLayoutEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [marker, map]);
  return createPortal(children, marker.getElement());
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
