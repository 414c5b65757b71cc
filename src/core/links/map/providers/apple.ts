import { hosts } from '../../parts';
import { exact, latLng, readQuery, seenFrom, view, type MapProvider } from '../stated-place';

const HOSTS = hosts('*.maps.apple.com *.maps.apple');

export const apple: MapProvider = {
  schemes: ['maps'],
  ownsWebLink: ({ host }) => HOSTS.test(host),
  read({ path }, parameter) {
    const destination = parameter('destination', 'daddr');
    if (destination) return readQuery(destination);

    const label = parameter('name', 'q');
    const address = parameter('address');
    const asked = readQuery(label || parameter('query'));
    const marked = latLng(parameter('coordinate'));
    const centre = latLng(parameter('ll', 'center'));
    if (path.startsWith('/look-around')) return { pin: view(marked) };
    if (marked) return { name: label, address, pin: exact(marked) };
    if (asked.pin) return { ...asked, address };
    // `ll` is a pin only when it is labelled. `sll` and `near` say where to search, not where the place is.
    if (parameter('ll') && (label || address)) return { name: label, address, pin: exact(centre) };
    return seenFrom(address ? { name: label, address } : asked, centre);
  },
};
