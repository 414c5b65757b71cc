import { LIMITS } from '../../model';
import { locateAbroad } from './abroad';
import { countryNamed } from './country';
import { locateInJapan } from './japan';
import { findMentions } from './mentions';
import { isAbroad, type GazetteerFile } from './places';
import type { Found } from './results';
import { respell } from './spelling';
import { splitWords } from './words';

const LINK_OR_HANDLE = /https?:\/\/\S+|(?<!\S)@[\w.]+/g;
const POSTCODE = /〒\s?(\d{3})[- ]?(\d{4})(?!\d)|(?<![\d-])(\d{3})-?(\d{4})(?![\d-])/;

/** Most of the app's users mean the Japanese place when a name alone could be either. */
const HOME_ADVANTAGE = 10;

export async function locate(file: GazetteerFile, address: string): Promise<Found | null> {
  const text = respell(address.slice(0, LIMITS.address)).replace(LINK_OR_HANDLE, ',');
  const postcode = POSTCODE.exec(text)?.slice(1).join('');
  const words = splitWords(text.replace(POSTCODE, ','));
  const mentions = await findMentions(file, words);
  const country = countryNamed(words, mentions);
  const saysJapan = country?.place.detail === 'JP';

  const inCountry = mentions.filter(({ place }) =>
    country ? place.within.includes(country.place.id) : isAbroad(place),
  );
  const abroad = saysJapan ? null : await locateAbroad(file, { words, mentions: inCountry, country });
  if (country && !saysJapan && (abroad || words[country.start]?.script === 'letters')) return abroad;

  const japan = await locateInJapan(file, {
    written: address,
    words,
    mentions: mentions.filter(({ place }) => !isAbroad(place)),
    postcode: postcode ? Number(postcode) : null,
    saysJapan: saysJapan || text.includes('〒'),
  });
  if (!japan || !abroad) return japan ?? abroad;
  if (japan.pieces !== abroad.pieces) return japan.pieces > abroad.pieces ? japan : abroad;
  return japan.place.fame * HOME_ADVANTAGE >= abroad.place.fame ? japan : abroad;
}
