import type { Bounds, Point } from '../model';

/** The side of a cell on the screen, in points, at the least. */
export const CELL = 40;
/** The world's width at zoom 0, in points. */
const WORLD = 512;
/** A ring of cells round the view holds the pins that reach into it. */
const MARGIN = 1;

/** Squares of the Mercator map. They depend on the zoom alone, so clusters hold still while the map is dragged. */
export interface Grid {
  /** How many cells go round the world. */
  across: number;
  /** The cells that cover the view. */
  bounds: Bounds;
  /** The latitudes between their rows, from the south. */
  rowEdges: number[];
  firstRow: number;
}

export const RADIANS = Math.PI / 180;

/** In cells, east from the antimeridian and north from the equator. */
export const placeOn = (across: number, { lat, lng }: Point): { x: number; y: number } => ({
  x: ((lng + 180) / 360) * across,
  y: (Math.asinh(Math.tan(Math.max(-89.9, Math.min(89.9, lat)) * RADIANS)) / (2 * Math.PI)) * across,
});

export function gridOver({ south, west, north, east }: Bounds, zoom: number): Grid {
  const across = Math.ceil((WORLD * 2 ** (Math.floor(zoom * 2) / 2)) / CELL);
  const from = placeOn(across, { lat: south, lng: west });
  const to = placeOn(across, { lat: north, lng: east < west ? east + 360 : east });
  const [firstRow, endRow] = [Math.floor(from.y) - MARGIN, Math.ceil(to.y) + MARGIN];
  const [firstColumn, endColumn] = [Math.floor(from.x) - MARGIN, Math.ceil(to.x) + MARGIN];

  const latOf = (row: number): number => Math.atan(Math.sinh((row / across) * 2 * Math.PI)) / RADIANS;
  const lngOf = (column: number): number => (((column + across) % across) / across) * 360 - 180;
  const whole = endColumn - firstColumn >= across;
  return {
    across,
    firstRow,
    rowEdges: Array.from({ length: endRow - firstRow - 1 }, (_, at) => latOf(firstRow + at + 1)),
    bounds: {
      south: Math.min(south, latOf(firstRow)),
      north: Math.max(north, latOf(endRow)),
      west: whole ? -180 : lngOf(firstColumn),
      east: whole ? 180 : lngOf(endColumn),
    },
  };
}
