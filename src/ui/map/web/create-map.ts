import { wrap, type Remote } from 'comlink';
import { addProtocol, LngLat, MapLibreMap, ScaleControl, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';
import { clamp, LAST_LATITUDE } from '../camera';
import type { Camera } from '../props';
import type { CutTile } from './land.worker';
import './map.css';
import { paperImages } from './paper-style';

/** Far enough out for a phone's width to hold the whole world. */
export const FURTHEST = -1.3;
const CLOSEST = 19;

let cutTile: Remote<CutTile> | undefined;

setWorkerUrl(workerUrl);
addProtocol('land', async ({ url }) => {
  cutTile ??= wrap<CutTile>(new Worker(new URL('./land.worker.ts', import.meta.url), { type: 'module' }));
  const [z = 0, x = 0, y = 0] = url.slice('land://'.length).split('/').map(Number);
  return { data: await cutTile(z, x, y) };
});

/** A flat map with north at the top. Throws where the browser has no WebGL. */
export function createMap(container: HTMLElement, { centre, zoom }: Camera, interactive: boolean): MapLibreMap {
  const map = new MapLibreMap({
    container,
    center: centre,
    zoom,
    interactive,
    minZoom: FURTHEST,
    maxZoom: CLOSEST,
    maxPitch: 0,
    fadeDuration: 120,
    dragRotate: false,
    attributionControl: { compact: false },
    // MapLibre's own rule keeps the world as tall as the map, and then pins on three continents cannot be fitted.
    transformConstrain: ({ lng, lat }, wanted) => ({
      center: new LngLat(lng, clamp(lat, -LAST_LATITUDE, LAST_LATITUDE)),
      zoom: clamp(wanted, FURTHEST, CLOSEST),
    }),
  });
  if (interactive) map.addControl(new ScaleControl({ maxWidth: 64 }));
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.on('style.load', () => {
    for (const [name, image] of Object.entries(paperImages()))
      if (!map.hasImage(name)) map.addImage(name, image, { pixelRatio: 2 });
  });
  return map;
}
