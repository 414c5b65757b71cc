import * as fc from 'fast-check';

const STARTS = `https:// https://a.test/ geo: geo:0,0?q= nmap://place?lat= kakaomap://look?p= https://www.google.com/maps/place/
  https://www.google.com/maps/dir/ https://maps.google.com/?cid= https://maps.google.com/?q= https://maps.apple.com/?ll=
  https://osm.org/go/ https://waze.com/ul/h https://map.baidu.com/@ https://api.map.baidu.com/marker?location=
  https://uri.amap.com/marker?position= https://map.naver.com/p/directions/-/ https://map.kakao.com/link/map/
  https://bing.com/maps?sp=point. https://yandex.ru/maps/?pt= https://plus.codes/ https://consent.google.com/m?continue=`;
const PIECES =
  '35.5 139.5 -0 1e999 99999999 0x , , / ? & = # % %E3 %2C + @ ! !3d !4d ( ) [ ] : . _ ~ 〒 東京都 の ° 8Q7XMP5W';

const start = fc.constantFrom(...STARTS.split(/\s+/));
const piece = fc.oneof(
  { arbitrary: fc.constantFrom(...PIECES.split(' '), ' ', '\n', '\ud83d'), weight: 8 },
  { arbitrary: fc.string({ unit: 'binary', maxLength: 3 }), weight: 1 },
  { arbitrary: start, weight: 1 },
);

/** Text that starts like a link and goes wrong in the ways that reach deep into the readers. */
export const linkLikeText = fc
  .tuple(start, fc.array(piece, { maxLength: 12 }))
  .map(([head, rest]) => head + rest.join(''));
