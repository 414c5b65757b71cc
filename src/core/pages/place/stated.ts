import { pointOf } from '../../links/map/coordinates';
import { LIMITS, type Pin, type StatedPlace } from '../../model';
import { shorten } from '../../text/tidy';
import { isThing, textOf, thingsOf, valuesOf, type Thing } from '../html/things';

/** Japanese and Chinese addresses run from the region down to the street, with nothing between. */
const WRITTEN_DOWNWARDS = /[\u3040-\u30ff\u4e00-\u9fff]/;
const HANGUL = /[\uac00-\ud7af]/;

export function pinOf(latitude: unknown, longitude: unknown): Pin | undefined {
  const [lat = NaN, lng = NaN] = [latitude, longitude].map((value) => Number(textOf(value).replace(',', '.') || NaN));
  const point = pointOf(lat, lng);
  return point ? { ...point, precision: 'exact' } : undefined;
}

function addressLine(address: Thing): string {
  const street = valuesOf(address.streetAddress).map(textOf).filter(Boolean).join(' ');
  const [locality, region] = [textOf(address.addressLocality), textOf(address.addressRegion)];
  const whole = street + locality + region;
  if (WRITTEN_DOWNWARDS.test(locality + region || street) || HANGUL.test(whole)) {
    const gap = HANGUL.test(whole) ? ' ' : '';
    // Sites often put the whole address in the street as well.
    return [locality, region].reduce((line, area) => (line.includes(area) ? line : area + gap + line), street).trim();
  }
  const postalCode = textOf(address.postalCode);
  if (postalCode && street.includes(',') && street.includes(postalCode)) return street;
  const area = `${region === locality ? '' : region} ${postalCode}`.trim();
  const parts = [street, locality, area, textOf(address.addressCountry)];
  return parts
    .map((part) => part.replace(/,$/, ''))
    .filter(Boolean)
    .join(', ');
}

export function statedPlace(name: string, address: string, pin: Pin | undefined): StatedPlace | null {
  if (!address && !pin) return null;
  return {
    ...(name && { name: shorten(name, LIMITS.shopName) }),
    ...(address && { address: shorten(address, LIMITS.address) }),
    ...(pin && { pin }),
  };
}

/** Where a thing is, or null if it gives neither coordinates nor an address finer than a city. */
export function placeOfThing(thing: Thing): StatedPlace | null {
  const [given] = valuesOf(thing.address);
  // Loose markup puts the parts of an address, or the coordinates, on the thing itself.
  const address = isThing(given) ? given : thing;
  const pin = [...thingsOf(thing.geo), ...thingsOf(address.geo), address, thing]
    .map((geo) => pinOf(geo.latitude, geo.longitude))
    .find(Boolean);
  const hasStreet = textOf(address.streetAddress) !== '';
  const line = hasStreet || isThing(given) || !given ? addressLine(address) : textOf(given);
  const isFine = hasStreet || /\d/.test(isThing(given) ? textOf(address.addressLocality) : line);
  return pin || isFine ? statedPlace(textOf(thing.name), line, pin) : null;
}
