import { at, drawing, repeat, shadow } from './drawing';

const table = `<rect width="1200" height="900" fill="#BFD8CC"/><rect y="520" width="1200" height="380" fill="#FBF4E6"/>
  <g fill="#E9B949" opacity=".3">
    ${repeat(14, (index) => `<path d="M${index * 110 - 130} 520h55L${index * 160 - 400} 900h-80Z"/>`)}
    ${repeat(4, (index) => `<rect y="${540 + index * 80 + index * index * 7}" width="1200" height="${34 + index * 9}"/>`)}
  </g>`;

const pancake = `<path d="M-262 0v34a262 74 0 0 0 524 0V0Z" fill="#C9853A"/>
  <path d="M-264 0v24a264 72 0 0 0 528 0V0Z" fill="#FBE3A6"/>
  <ellipse rx="262" ry="68" fill="#EBB45F"/><ellipse cy="-3" rx="238" ry="57" fill="#D58B38"/>`;

const syrup = `<path d="M-170-8Q-150-48 0-48Q170-46 184 0Q176 26 150 36V120q-15 28-30 0V60Q100 44 70 56V200q-17 32-34 0V74
  Q0 50-60 58V130q-15 26-30 0V58Q-100 38-130 30Q-176 16-170-8Z" fill="#9C4A12" opacity=".88"/>
  <path d="M47 90V186M-130-8Q-110 12-70 18" fill="none" stroke="#F0B673" stroke-width="6"/>`;

const butter =
  '<path d="M-56-24L8-44L62-22V10L0 32L-56 8Z" fill="#F5D465"/><path d="M-56-24L8-44L62-22L0 0Z" fill="#FFF0A8"/>';

const blueberry = `<circle r="25" fill="#35427F"/><circle cx="-5" cy="-6" r="16" fill="#4D5EA3"/><circle cx="3" cy="-11" r="6" fill="#232A55"/>`;

const strawberry = `<path d="M0 58C-70 16-58-48 0-42C58-48 70 16 0 58Z" fill="#DB3A34"/>
  ${repeat(9, (index) => `<ellipse cx="${((index % 3) - 1) * (28 - Math.floor(index / 3) * 7)}" cy="${-16 + Math.floor(index / 3) * 22}" rx="2.5" ry="4" fill="#FFD9A0"/>`)}
  <path d="M0-34L-40-38L-16-50L-20-70L0-56L20-70L16-50L40-38Z" fill="#4E8F45"/>`;

export const pancakes = drawing(`${table}${shadow(620, 700, 440, 110)}
  <ellipse cx="600" cy="676" rx="440" ry="128" fill="#D8DEE2"/><ellipse cx="600" cy="662" rx="440" ry="126" fill="#fff" stroke="#3F6C9B" stroke-width="7"/>
  <ellipse cx="600" cy="664" rx="340" ry="92" fill="#EFF1F1"/>
  ${repeat(6, (index) => at(600 + ((index % 3) - 1) * 9, 612 - index * 58, pancake, (index % 2) * 2 - 1))}
  ${at(605, 322, syrup)}${at(600, 292, butter)}
  ${at(490, 262, strawberry, -28)}${at(706, 296, blueberry)}${at(748, 316, blueberry, 40)}${at(672, 332, blueberry, -30)}
  ${at(290, 660, strawberry, -60)}${at(372, 726, blueberry)}${at(900, 672, strawberry, 50)}${at(820, 730, blueberry)}${at(770, 748, blueberry, 60)}`);
