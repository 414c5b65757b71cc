import { decodeWords } from '../../parts';
import { readQuery, type MapProvider } from '../stated-place';

export const plusCodes: MapProvider = {
  schemes: [],
  ownsWebLink: ({ host, path }) => host === 'plus.codes' && /\+|%2B/i.test(path),
  read: ({ path }) => readQuery(decodeWords(path.slice(1).replace(/\+/, '%2B'))),
};
