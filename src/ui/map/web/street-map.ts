import type { MapLibreMap, StyleSpecification } from 'maplibre-gl';
import { useEffect, useMemo, useState } from 'react';

export interface StreetMap {
  /** Null until it has been fetched. */
  style: StyleSpecification | null;
  /** Its tiles are arriving, so the bundled map is not needed. */
  covers: boolean;
}

async function fetchStyle(url: string, signal: AbortSignal): Promise<StyleSpecification | null> {
  const style = (await (await fetch(url, { signal })).json()) as StyleSpecification;
  return Array.isArray(style.layers) && style.sources ? style : null;
}

export function useStreetMap(map: MapLibreMap | null, url: string | null, online: boolean): StreetMap {
  const [style, setStyle] = useState<StyleSpecification | null>(null);
  const [covers, setCovers] = useState(false);

  useEffect(() => {
    if (!url || style) return undefined;
    const request = new AbortController();
    // With no street map, the bundled one stays.
    fetchStyle(url, request.signal).then(setStyle, () => undefined);
    return () => request.abort();
  }, [url, style, online]);

  useEffect(() => {
    if (!map || !style) return undefined;
    const isStreet = (event: object): boolean => 'sourceId' in event && String(event.sourceId) in style.sources;
    let failedHere = false;
    const subscriptions = [
      map.on('movestart', () => (failedHere = false)),
      map.on('sourcedata', (event) => isStreet(event) && event.tile && !failedHere && setCovers(true)),
      map.on('error', (event) => {
        if (!isStreet(event)) return;
        failedHere = true;
        setCovers(false);
      }),
    ];
    return () => subscriptions.forEach(({ unsubscribe }) => unsubscribe());
  }, [map, style]);

  return useMemo(() => ({ style, covers }), [style, covers]);
}
