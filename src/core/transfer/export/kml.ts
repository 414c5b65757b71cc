import type { Entry } from '../entry';
import { WRAPPER_MARK } from '../own-files';
import { degrees, fieldsBeyond } from './fields';
import { element, escaped, XML_DECLARATION } from './markup';
import type { Writer } from './writer';

function placemark(entry: Entry): string {
  const { title, address, note, pin } = entry;
  // Map apps show a description as HTML, so the note is escaped once for that and once for XML.
  const description = element('description', escaped(note).replace(/\n/g, '<br>'));
  const data = fieldsBeyond(entry, ['title', 'address', 'note', 'latitude', 'longitude'])
    .map(([field, value]) => `<Data name="${field}">${element('value', value)}</Data>`)
    .join('');
  const point = pin ? `<Point><coordinates>${degrees(pin.lng)},${degrees(pin.lat)}</coordinates></Point>` : '';
  const labels = element('name', title) + element('address', address) + description;
  return `<Placemark>${labels}<ExtendedData>${data}</ExtendedData>${point}</Placemark>\n`;
}

export const kml: Writer = {
  extension: 'kml',
  mimeType: 'application/vnd.google-earth.kml+xml',
  holds: (entry) => Boolean(entry.pin ?? entry.address),
  head: (name) =>
    `${XML_DECLARATION}<kml xmlns="http://www.opengis.net/kml/2.2">\n` +
    `<Document id="${WRAPPER_MARK}">${element('name', name)}\n`,
  entry: placemark,
  foot: '</Document>\n</kml>\n',
};
