import { URLSearchParams } from 'whatwg-url-minimum';
import type { Point, StatedPlace } from '../../model';
import { tidyPlace } from './stated-place';

const MAPS = 'https://www.google.com/maps';

/** Seven decimals are a centimetre, and keep a tiny value out of exponent notation. */
const degrees = (value: number): string => value.toFixed(7).replace(/\.?0+$/, '');
const position = ({ lat, lng }: Point): string => `${degrees(lat)},${degrees(lng)}`;
/** A final `.` or `*` is escaped too, or it would be taken for punctuation when the link is shared. */
const encode = (parameters: Record<string, string>): string =>
  new URLSearchParams(parameters).toString().replace(/\.$/, '%2E').replace(/\*$/, '%2A');

/**
 * A Google Maps web link: to the point if the pin is exact, or else a search for the name and address.
 * Google's links have no label for a point, so the name goes in the fragment, which Google never sees. It keeps two
 * shops in one building apart.
 */
export function mapLinkTo(place: StatedPlace): string {
  const { name, address, pin } = tidyPlace(place) ?? {};
  if (pin?.precision === 'exact') {
    return `${MAPS}/search/?${encode({ api: '1', query: position(pin) })}${name ? `#${encode({ name })}` : ''}`;
  }
  const query = [name, address].filter(Boolean).join(', ');
  if (pin && !query) return `${MAPS}/@?${encode({ api: '1', map_action: 'map', center: position(pin) })}`;
  return `${MAPS}/search/?${encode({ api: '1', query })}`;
}

/** The same link, keeping what `mapLinkTo` leaves out, so that it can stand in for a map app's own link. */
export function mapLinkStating(place: StatedPlace): string {
  const { name, address, pin } = place;
  const link = mapLinkTo(place);
  if (pin?.precision === 'exact') return address ? `${link}${name ? '&' : '#'}${encode({ address })}` : link;
  return pin && (name || address) ? `${link}&${encode({ center: position(pin) })}` : link;
}
