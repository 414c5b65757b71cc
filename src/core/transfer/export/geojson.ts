import type { Entry } from '../entry';
import { fieldsBeyond } from './fields';
import type { Writer } from './writer';

const feature = (entry: Entry): string =>
  JSON.stringify({
    type: 'Feature',
    geometry: entry.pin ? { type: 'Point', coordinates: [entry.pin.lng, entry.pin.lat] } : null,
    properties: { name: entry.title, ...Object.fromEntries(fieldsBeyond(entry, ['title', 'latitude', 'longitude'])) },
  });

export const geojson: Writer = {
  extension: 'geojson',
  mimeType: 'application/geo+json',
  holds: () => true,
  head: (name) => `{"type":"FeatureCollection","name":${JSON.stringify(name)},"features":[`,
  entry: (entry, index) => `${index === 0 ? '' : ','}\n${feature(entry)}`,
  foot: '\n]}\n',
};
