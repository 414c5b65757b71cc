import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';
import type { Scheme } from '../../theme';
import { colours } from '../../theme/colours';

const PALETTES = {
  light: { sea: '#C9DCDC', shallows: '#B4CFD1', coast: '#93B0B1', land: '#F8F1E3', town: '#ECDCBD', rule: '#C9B896' },
  dark: { sea: '#16262D', shallows: '#1F3640', coast: '#3F5C68', land: '#1B1714', town: '#30271E', rule: '#54493C' },
};

/** The coast is right to about a kilometre, so it fades between these zooms, before it could put a pin in the sea. */
const COAST_FADES = [11, 13] as const;
const LAST_TILE_ZOOM = 9;
const DOT_SPACING = 44;

const byZoom = (...stops: (number | string)[]): ExpressionSpecification =>
  ['interpolate', ['linear'], ['zoom'], ...stops] as ExpressionSpecification;
const fading = <T extends number | string>(from: T, to: T): ExpressionSpecification =>
  byZoom(COAST_FADES[0], from, COAST_FADES[1], to);
const isKind = (kind: string): ExpressionSpecification => ['==', ['get', 'kind'], kind];

export const PAPER_SOURCES: StyleSpecification['sources'] = {
  'paper-land': {
    type: 'vector',
    tiles: ['land://{z}/{x}/{y}'],
    maxzoom: LAST_TILE_ZOOM,
    attribution: 'Natural Earth · GeoNames · © OpenStreetMap',
  },
};

/** One square of a journal's dotted page, at two pixels to the point. */
function dottedPaper(scheme: Scheme): ImageData {
  const context = new OffscreenCanvas(DOT_SPACING, DOT_SPACING).getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.fillStyle = PALETTES[scheme].rule;
  context.arc(DOT_SPACING / 2, DOT_SPACING / 2, 1.8, 0, 2 * Math.PI);
  context.fill();
  return context.getImageData(0, 0, DOT_SPACING, DOT_SPACING);
}

/** The pictures that the style names. */
export const paperImages = (): Record<string, ImageData> => ({
  'paper-dots-light': dottedPaper('light'),
  'paper-dots-dark': dottedPaper('dark'),
  'paper-pin-room': new ImageData(64, 80),
  'paper-named-pin-room': new ImageData(160, 120),
});

function groundLayers(scheme: Scheme): LayerSpecification[] {
  const { sea, shallows, coast, land, town, rule } = PALETTES[scheme];
  const shore = { source: 'paper-land', 'source-layer': 'land' };
  const outline = { ...shore, type: 'line', layout: { 'line-join': 'round' } } as const;
  return [
    // The sea comes with each tile, so that a city is not blue while its tiles are being cut.
    { id: 'paper-page', type: 'background', paint: { 'background-color': land } },
    {
      id: 'paper-sea',
      type: 'fill',
      source: 'paper-land',
      'source-layer': 'sea',
      paint: { 'fill-color': fading(sea, land), 'fill-antialias': false },
    },
    {
      ...outline,
      id: 'paper-shallows',
      paint: {
        'line-color': shallows,
        'line-width': byZoom(0, 4, 9, 22),
        'line-blur': byZoom(0, 3, 9, 12),
        'line-opacity': fading(1, 0),
      },
    },
    { ...shore, id: 'paper-land', type: 'fill', paint: { 'fill-color': land } },
    {
      id: 'paper-towns',
      type: 'circle',
      source: 'paper-names',
      minzoom: 9,
      filter: isKind('station'),
      paint: {
        'circle-color': town,
        'circle-radius': ['interpolate', ['exponential', 1.6], ['zoom'], 10, 30, 15, 230],
        'circle-blur': 1,
        'circle-opacity': 0.75,
      },
    },
    {
      id: 'paper-dots',
      type: 'background',
      minzoom: 9,
      paint: { 'background-pattern': `paper-dots-${scheme}`, 'background-opacity': byZoom(9, 0, 11, 0.7) },
    },
    { ...outline, id: 'paper-coast', paint: { 'line-color': coast, 'line-width': 0.9, 'line-opacity': fading(1, 0) } },
    {
      id: 'paper-borders',
      type: 'line',
      source: 'paper-land',
      'source-layer': 'borders',
      paint: { 'line-color': rule, 'line-width': byZoom(1, 0.6, 8, 1.4), 'line-dasharray': [3, 2] },
    },
  ];
}

function nameLayers(scheme: Scheme): LayerSpecification[] {
  const { muted, outline, surface } = colours[scheme];
  const names = { source: 'paper-names', type: 'symbol' } as const;
  const text = { 'text-field': ['get', 'name'], 'symbol-sort-key': ['get', 'rank'] } satisfies Record<
    string,
    ExpressionSpecification
  >;
  const paint = { 'text-color': muted, 'text-halo-color': PALETTES[scheme].land, 'text-halo-width': 1.5 };
  return [
    {
      id: 'paper-stations',
      type: 'circle',
      source: 'paper-names',
      filter: isKind('station'),
      paint: {
        'circle-radius': byZoom(10, 2, 14, 3.5),
        'circle-color': surface,
        'circle-stroke-color': outline,
        'circle-stroke-width': 1.5,
      },
    },
    {
      ...names,
      id: 'paper-station-names',
      filter: isKind('station'),
      layout: {
        ...text,
        'text-font': ['system-ui', 'sans-serif'],
        'text-size': byZoom(10, 10.5, 15, 12.5),
        'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
        'text-radial-offset': 0.7,
      },
      paint,
    },
    {
      ...names,
      id: 'paper-city-names',
      filter: isKind('city'),
      layout: {
        ...text,
        'text-font': ['Georgia', 'Noto Serif', 'serif'],
        'text-size': byZoom(2, 11, 8, 13, 13, 16),
        'text-letter-spacing': byZoom(6, 0.04, 12, 0.16),
        'text-padding': 4,
        'text-variable-anchor': ['center', 'top', 'bottom', 'left', 'right'],
      },
      paint,
    },
    // Markers are not part of the canvas. A blank picture under each keeps the names out from beneath it.
    {
      id: 'paper-marker-room',
      type: 'symbol',
      source: 'paper-markers',
      layout: { 'icon-image': ['get', 'room'], 'icon-offset': ['get', 'offset'], 'icon-allow-overlap': true },
    },
  ];
}

/** The map that needs no network: land, borders and names, drawn as on a page of the journal. */
export const paperLayers = (scheme: Scheme): LayerSpecification[] => [...groundLayers(scheme), ...nameLayers(scheme)];
