import { at, drawing, repeat, shadow, strew } from './drawing';

const room = `<rect width="1200" height="900" fill="#F3C9B4"/>
  ${repeat(15, (index) => `<rect x="${index * 84}" width="42" height="660" fill="#F7D8C5"/>`)}
  <path d="M290 660V360a310 310 0 0 1 620 0V660Z" fill="#FFF3DC" stroke="#8A4B32" stroke-width="18"/>
  <path d="M600 50V660M290 360H910" stroke="#E3C39F" stroke-width="8"/>
  <rect y="640" width="1200" height="260" fill="#7A3F2A"/><rect y="640" width="1200" height="14" fill="#96563A"/>`;

const cherry = `<path d="M0-20Q6-70 42-88" fill="none" stroke="#6B4A22" stroke-width="6"/>
  <circle r="29" fill="#D3302F"/><ellipse cx="-10" cy="-10" rx="8" ry="6" fill="#FF9C90"/>`;

const foot = `<path d="M-12-110V-34Q-14-16-86-4Q0 22 86-4Q14-16 12-34V-110Z" fill="#DDE9E6"/>
  <path d="M-3-90V-34" stroke="#fff" stroke-width="6"/>`;

const ice = '<rect x="-32" y="-32" width="64" height="64" rx="14" fill="#fff" opacity=".28"/>';

const soda = `${shadow(20, 6, 130, 22)}${foot}
  <linearGradient id="melon" x2="0" y2="1"><stop stop-color="#9BE28A"/><stop offset="1" stop-color="#0E9B57"/></linearGradient>
  <path d="M40-440L128-650" stroke="#fff" stroke-width="17"/>
  <path d="M40-440L128-650" stroke="#D3302F" stroke-width="17" stroke-dasharray="18 20" stroke-linecap="butt"/>
  <circle cx="-12" cy="-495" r="94" fill="#F2DCAC"/><circle cx="-22" cy="-503" r="82" fill="#FFF9E6"/>
  <path d="M-136-470H136C140-280 104-100 0-96C-104-100-140-280-136-470Z" fill="url(#melon)" stroke="#D5EDE2" stroke-width="9"/>
  ${at(-48, -370, ice, 18)}${at(52, -335, ice, -22)}${at(-14, -260, ice, 40)}
  ${at(0, -270, strew(26, 104, '<circle r="5" fill="#fff" opacity=".7"/>'))}
  ${repeat(8, (index) => `<circle cx="${-116 + index * 33}" cy="${-462 + (index % 2) * 8}" r="26" fill="#F4FCE4"/>`)}
  <path d="M-108-400Q-104-250-64-170" fill="none" stroke="#fff" stroke-width="11" opacity=".55"/>
  ${at(-92, -535, cherry, -30)}`;

const pudding = `${shadow(20, 6, 140, 22)}${foot}
  <path d="M-185-140Q0-30 185-140Z" fill="#B9C4C4"/><ellipse cy="-140" rx="185" ry="36" fill="#EDF2F0"/>
  <ellipse cy="-140" rx="155" ry="26" fill="#9A4A16"/>
  <path d="M-88-300H88L120-146Q0-108-120-146Z" fill="#F8CE62"/><path d="M50-300H88L120-146Q96-138 68-134Z" fill="#EDB544"/>
  <path d="M-88-300Q0-334 88-300L95-266Q80-254 66-262Q62-206 44-256Q0-246-30-254Q-46-190-58-258Q-80-258-95-266Z" fill="#7C3410"/>
  <path d="M-52-306Q-66-340-28-348Q-24-378 4-380Q30-372 30-348Q66-338 52-306Q0-288-52-306Z" fill="#FFFDF6"/>
  ${at(2, -392, cherry)}`;

export const creamSoda = drawing(room + at(440, 780, soda) + at(785, 795, pudding));
