import { at, drawing, repeat, shadow, strew } from './drawing';

const table = repeat(6, (index) => {
  const grain = repeat(
    4,
    (line) => `<path d="M0 ${22 + line * 34}q300 ${((index + line) % 3) * 14 - 14} 600 0t600 0"/>`,
  );
  return at(
    0,
    index * 150,
    `<rect width="1200" height="150" fill="${index % 2 ? '#DDB98A' : '#E3C296'}" stroke="#C39A68" stroke-width="4"/>
    <g fill="none" stroke="#D2AA78" stroke-width="2">${grain}</g>`,
  );
});

const cup = (glaze: string, rim: string, drink: string): string => `${shadow(16, 20, 200, 200)}
  <circle r="200" fill="${glaze}"/><circle r="184" fill="none" stroke="${rim}" stroke-width="4"/>${shadow(12, 16, 142, 142)}
  <rect x="120" y="-24" width="102" height="48" rx="24" fill="${rim}"/>
  <circle r="146" fill="${rim}"/><circle r="136" fill="#FFFBF2"/>${drink}`;

const heart = (ground: string): string =>
  `<path d="M0 62C-110-4-52-84 0-36C52-84 110-4 0 62Z" fill="#FFF6E3" stroke="${ground}" stroke-width="9"/>`;

const latte = `<circle r="122" fill="#8E4F22"/><circle r="112" fill="#BC7D42"/>
  ${repeat(4, (index) => at(0, 34 - index * 33, heart('#BC7D42'), 0, 1.15 - index * 0.23))}`;
const matcha = `<circle r="122" fill="#5F8A32"/><circle r="112" fill="#88B04B"/>${at(0, 4, heart('#B4CF82'), -25, 1.25)}`;
const black = `<circle r="122" fill="#A5642C"/><circle r="113" fill="#34190D"/>
  <path d="M-84-30A90 90 0 0 1-20-88" fill="none" stroke="#fff" stroke-width="12" opacity=".25"/>`;

const bean =
  '<ellipse rx="21" ry="15" fill="#4B2814"/><path d="M-18 2Q0-7 18-1" fill="none" stroke="#A06B40" stroke-width="3"/>';
const sprig = `<path d="M0 0V-330" stroke="#4C6B45" stroke-width="6"/>
  ${repeat(9, (index) => at(0, -50 - index * 35, `<path d="M0 0Q-42-52 0-112Q42-52 0 0Z" fill="${index % 3 ? '#5F8558' : '#7BA06E'}"/>`, index % 2 ? 52 : -52))}`;

export const coffees = drawing(
  table +
    at(1170, 900, sprig, -22) +
    at(40, -30, sprig, 160) +
    at(190, 730, strew(11, 100, bean)) +
    at(1070, 130, strew(5, 66, bean)) +
    at(360, 340, cup('#2F6F73', '#48898C', latte), -18) +
    at(810, 290, cup('#F4EBDD', '#E0D2BB', matcha), 20) +
    at(650, 665, cup('#C4552F', '#D9714A', black), 25),
);
