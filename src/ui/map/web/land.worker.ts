/** Cuts Natural Earth's land and borders into vector tiles, away from the page's thread and once for every map. */
import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { expose } from 'comlink';
import type { FeatureCollection, MultiPolygon, Position } from 'geojson';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import fineUrl from 'world-atlas/countries-10m.json?url';
import coarseUrl from 'world-atlas/countries-50m.json?url';
import { unwrapped } from '../camera';

type Atlas = Topology<{ land: GeometryCollection; countries: GeometryCollection }>;
type Layers = Record<'land' | 'borders', GeoJSONVT>;

const FIRST_FINE_ZOOM = 6;
const FIRST_ROUNDED_ZOOM = 8;
const CUTTING = { indexMaxZoom: 0, buffer: 256 };
/** Well within the buffer, so that neighbouring tiles round a corner alike. */
const LONGEST_CUT = 60;

type Ring = [number, number][];

const EXTENT = 4096;
const WHOLE_TILE: Ring = [
  [0, 0],
  [EXTENT, 0],
  [EXTENT, EXTENT],
  [0, EXTENT],
  [0, 0],
];

/** Cuts a closed ring's corners off. Close up, the data's coast is a few straight lines. */
function cutCorners(ring: Ring): Ring {
  const cut = ring.slice(1).flatMap(([toX, toY], at): Ring => {
    const [x, y] = ring[at] as Ring[number];
    const share = Math.min(0.25, LONGEST_CUT / Math.hypot(toX - x, toY - y));
    return [share, 1 - share].map((along) => [x + (toX - x) * along, y + (toY - y) * along]);
  });
  return [...cut, ...cut.slice(0, 1)];
}

const rounded = (ring: Ring): Ring =>
  cutCorners(cutCorners(cutCorners(ring))).map(([x, y]) => [Math.round(x), Math.round(y)]);

/** Antarctica's coast goes right round the world, and is closed through the pole. */
function ringOf(positions: Position[]): Position[] {
  const ring = unwrapped(positions);
  const [first = 0, last = 0] = [ring[0]?.[0], ring.at(-1)?.[0]];
  return Math.abs(last - first) < 180 ? ring : [...ring, [last, -90], [first, -90], ...ring.slice(0, 1)];
}

async function load(url: string): Promise<Layers> {
  const atlas = (await (await fetch(url)).json()) as Atlas;
  const land = feature(atlas, atlas.objects.land) as FeatureCollection<MultiPolygon>;
  const polygons = land.features.flatMap(({ geometry }) => geometry.coordinates);
  const features = polygons.map((rings) => ({
    type: 'Feature' as const,
    properties: null,
    geometry: { type: 'Polygon' as const, coordinates: rings.map(ringOf) },
  }));
  const borders = mesh(atlas, atlas.objects.countries, (a, b) => a !== b);
  return {
    land: new GeoJSONVT({ type: 'FeatureCollection', features }, CUTTING),
    borders: new GeoJSONVT({ ...borders, coordinates: borders.coordinates.map(unwrapped) }, CUTTING),
  };
}

const loaded = new Map<string, Promise<Layers>>();

async function cutTile(z: number, x: number, y: number): Promise<ArrayBuffer> {
  const url = z < FIRST_FINE_ZOOM ? coarseUrl : fineUrl;
  const loading = loaded.get(url) ?? load(url);
  loaded.set(url, loading);
  const layers = await loading.catch((error: unknown) => {
    loaded.delete(url);
    throw error;
  });
  const land = (layers.land.getTile(z, x, y)?.features ?? []).map((shape) =>
    z >= FIRST_ROUNDED_ZOOM && shape.type === 3 ? { ...shape, geometry: shape.geometry.map(rounded) } : shape,
  );
  const borders = layers.borders.getTile(z, x, y) ?? { features: [] };
  const sea = { features: [{ type: 3 as const, tags: null, geometry: [WHOLE_TILE] }] };
  return fromGeojsonVt({ sea, land: { features: land }, borders }, { version: 2, extent: EXTENT }).slice().buffer;
}

export type CutTile = typeof cutTile;

expose(cutTile);
