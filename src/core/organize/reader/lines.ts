import { findAddress, type Address } from './addresses';
import { LABEL_AHEAD, readLabel, type Field } from './labels';

/** How a line is set off from the text around it. */
type Mark = 'pin' | 'number' | 'time' | 'bullet' | null;

export interface Line {
  /** Without its mark and its label. Empty for a blank line, a rule, or a label that stands alone. */
  text: string;
  mark: Mark;
  /** The sign that opens a bulleted line, which the other lines of its list share. */
  bullet: string;
  field: Field | null;
  address: Address | null;
}

const MAX_LINES = 400;
const MAX_LINE = 400;

const PIN = /📍|📌|🏠|🏡|🏪|🏨|🏢|🗺/;
const SIGN_AHEAD = /(?<=[\p{L}\p{N}.!?)」』】] ?|\p{So} )(?=📍|📌|🏠|🚃|🚉|⏰|🕐|☎|📞)/gu;
const STOP_AHEAD = / (?=(?:stop|spot) ?#?\d:)/gi;
const TRAVEL_SIGN = /🚃|🚉|🚇|🚊|🚋|🚶/;
const DETAIL_SIGN = /⏰|⌚|\ud83d[\udd50-\udd67]|☎|📞|💰|💴|🈺|🗓|📅|🅿/;
const DECORATION = /^(?:[^\p{L}\p{N}@#「『【《〈〖〔[("“<〒¥$£€]|ー)+/u;
const NUMBER =
  /^(?:(?:no\.? ?|#|(?:spot|stop|shop)\.? ?|その)\d{1,2}(?!\d)[.:)]?|[[(【<]第?\d{1,2}(?:位|[軒件店]目)?[\])】>]|(?:slides?|pics?|photos?) ?\d[\d,&-]{0,5}[.:)]?|(?:\d{1,2}[,、・~〜-]){0,3}第?\d{1,2}(?:位|[軒件店つ枚]目|店舗目|[ヶか]所目)[はの]?|\d{1,2}(?:[.)、:/|](?!\d)|\. | [-–—|] )|0\d |[一二三四五六七八九十]、|\d{1,2}\/\d{1,2}(?:\(.\))? (?=[ぁ-鿿]))/i;
const TIME =
  /^[([]?(?:(?:\d{1,2}:)?\d{1,2}:\d\d(?: ?[ap]m\b)?|\d{1,2} ?[ap]m\b)[)\]]?(?!\d|:\d| ?(?:[-~〜–ー]|to|から) ?翌?\d| ?[ap]m\b)/i;
const OPENING_HOURS =
  /\d(?::\d\d|時半?| ?[ap]m) ?(?:[-~〜–ー]|to|から) ?翌?\d|^0\d{1,3}-\d{2,4}-\d{4}$|定休|^(?:open|closed)\b/i;
/** A line of a budget or a menu. */
const ONLY_PRICE = /^[^,(]{1,40}: ?(?:[$£€¥][\d,.]+|[\d,]+円)$/;
const DIRECTIONS =
  /徒歩 ?約?\d|駅.{0,12}(?:徒歩|直結|すぐ|\d分)|\bmin(?:ute)?s?'? (?:walk|from)\b|\S\S駅$|\S\S Station$|번 출구/;

/** A list typed on one line, as apps that drop line breaks leave it. */
function breakNumbered(line: string): string {
  if (!/(?:^|\D)1[.)](?!\d)/.test(line)) return line;
  let next = 1;
  const broken = line.replace(/(?<![\w.(])(\d)[.)](?!\d)/g, (number, digit: string) => {
    if (Number(digit) !== next) return number;
    next++;
    return `\n${number}`;
  });
  return next > 2 ? broken : line;
}

function pieces(line: string): string[] {
  let broken = breakNumbered(line).replace(STOP_AHEAD, '\n');
  if (/[\ud83c\ud83d⏰☎]/.test(broken)) broken = broken.replace(SIGN_AHEAD, '\n');
  if (/[:】》\]]|住所|所在地|店名|場所/.test(broken)) broken = broken.replace(LABEL_AHEAD, '\n');
  return broken
    .split('\n')
    .flatMap((piece) => (piece.length > MAX_LINE ? piece.split(/(?<=。|[a-z]{3}[.!?] )/) : piece))
    .map((piece) => piece.slice(0, MAX_LINE).trim());
}

function readLine(written: string): Line {
  let signs = DECORATION.exec(written)?.[0] ?? '';
  let text = written.slice(signs.length);
  const counter = TIME.exec(text) ?? NUMBER.exec(text);
  let mark: Mark = signs.trim() ? 'bullet' : null;
  if (PIN.test(signs)) mark = 'pin';
  if (counter) {
    mark = TIME.test(text) ? 'time' : 'number';
    signs = '';
    text = text.slice(counter[0].length).replace(DECORATION, '').replace(NUMBER, '').replace(DECORATION, '');
  }
  const label = readLabel(text);
  if (label) text = label.value.replace(DECORATION, '');
  let field = label?.field ?? null;
  const address =
    field === 'detail' ? null : findAddress(text, field === 'address' || field === 'location', mark === 'pin');
  if (!field && !address && !counter && text.length < 60 && !/[「『。]/.test(text)) {
    if (TRAVEL_SIGN.test(signs) || (DIRECTIONS.test(text) && !/.[(,]|さん|ました/.test(text))) field = 'access';
    else if (DETAIL_SIGN.test(signs) || ONLY_PRICE.test(text) || (mark !== 'pin' && OPENING_HOURS.test(text)))
      field = 'detail';
  }
  return { text, mark, bullet: signs.trim(), field, address };
}

/** Cleaned text as lines. A value on the line below its label, number or pin is moved up to it. */
export function linesOf(text: string): Line[] {
  const lines: Line[] = [];
  for (const written of text.split('\n', MAX_LINES).flatMap(pieces).slice(0, MAX_LINES)) {
    const line = readLine(written);
    const above = lines[lines.length - 1];
    const awaitsValue = above && !above.text && above.field !== 'heading' && above.field !== 'aside';
    if (awaitsValue && line.text && !line.field && (above.field || above.mark === 'pin')) {
      const stated = above.field === 'address' || above.field === 'location';
      above.text = line.text;
      above.address = line.address ?? findAddress(line.text, stated, above.mark === 'pin');
    } else if (awaitsValue && above.mark === 'number') {
      lines[lines.length - 1] = { ...line, mark: 'number' };
    } else if (above && !above.address && /^〒? ?\d{3}-\d{4}$/.test(above.text) && line.address) {
      lines[lines.length - 1] = { ...line, field: above.field };
    } else lines.push(line);
  }
  return lines;
}
