import type { Entry } from '../entry';
import { fieldOf, fieldsBeyond } from './fields';
import { element, escaped, XML_DECLARATION } from './markup';
import type { Writer } from './writer';

function waypoint(entry: Entry): string {
  const extensions = fieldsBeyond(entry, ['title', 'url', 'note', 'latitude', 'longitude', 'saved_at'])
    .map(([field, value]) => element(`sp:${field}`, value))
    .join('');
  return [
    `<wpt lat="${fieldOf(entry, 'latitude')}" lon="${fieldOf(entry, 'longitude')}">`,
    element('time', fieldOf(entry, 'saved_at')),
    element('name', entry.title),
    element('desc', entry.note),
    entry.url ? `<link href="${escaped(entry.url)}"/>` : '',
    `<extensions>${extensions}</extensions></wpt>\n`,
  ].join('');
}

export const gpx: Writer = {
  extension: 'gpx',
  mimeType: 'application/gpx+xml',
  holds: (entry) => entry.pin !== undefined,
  head: (name) =>
    `${XML_DECLARATION}<gpx version="1.1" creator="Saved Places" xmlns="http://www.topografix.com/GPX/1/1" ` +
    `xmlns:sp="urn:saved-places:gpx:1">\n<metadata>${element('name', name)}</metadata>\n`,
  entry: waypoint,
  foot: '</gpx>\n',
};
