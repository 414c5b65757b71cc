import { at, drawing, repeat, shadow, strew } from './drawing';

const cloth = `<rect width="1200" height="900" fill="#24405F"/>
  ${repeat(180, (index) => {
    const row = Math.floor(index / 12);
    const waves = repeat(
      4,
      (ring) => `<circle r="${60 - ring * 15}" fill="#24405F" stroke="#38597D" stroke-width="4"/>`,
    );
    return at((index % 12) * 120 - (row % 2) * 60, row * 66, waves);
  })}`;

const noodles = repeat(13, (index) => {
  const path = `d="M${-250 + index * 4} ${-40 + index * 19} q45 -50 90 -15 t90 -5 t90 5 t90 0 t80 20" fill="none"`;
  return `<path ${path} stroke="#C99436" stroke-width="17"/><path ${path} stroke="#F8DB86" stroke-width="12"/>`;
});

const pork = `<ellipse cx="4" cy="7" rx="98" ry="84" opacity=".2"/><ellipse rx="98" ry="84" fill="#8C4A2B"/><ellipse rx="88" ry="74" fill="#E9B7A0"/>
  <path d="M-62 12C-62-62 62-66 62 0C62 54-30 56-30 6C-30-26 24-26 22 4" fill="none" stroke="#F9E4D2" stroke-width="12"/>`;

const egg = `<ellipse cx="4" cy="8" rx="60" ry="76" opacity=".2"/><ellipse rx="60" ry="76" fill="#E2BE8B"/><ellipse rx="55" ry="71" fill="#FFF8EA"/>
  <circle cy="8" r="38" fill="#F7B02B"/><circle cy="8" r="27" fill="#F08616"/><ellipse cx="-10" cy="-4" rx="9" ry="5" fill="#FFDFA0"/>`;

const fishCake = `${repeat(12, (index) => at(0, 0, '<circle cy="42" r="13" fill="#FFFDF7"/>', index * 30))}<circle r="44" fill="#FFFDF7"/>
  <path d="M0 0c10-8 16 10 0 15s-24-26 0-31s40 36 4 46" fill="none" stroke="#EC6A8C" stroke-width="7"/>`;

const nori =
  '<rect x="-65" y="-110" width="130" height="200" rx="6" fill="#1F3326" stroke="#35503A" stroke-width="4"/>';
const chopstick = '<path d="M-9-380H9L4 380H-4Z" fill="#E8C48E"/><path d="M-9-380H9L8-250H-8Z" fill="#C23B28"/>';

const bowl = `${shadow(22, 30, 385, 385)}
  <circle r="380" fill="#B9382A"/><circle r="366" fill="#FBF1DE"/>
  ${repeat(36, (index) => at(0, 0, '<path d="M-18-332v-22h34v22h-20v-10h8" fill="none" stroke="#B9382A" stroke-width="4"/>', index * 10))}
  <circle r="316" fill="#8F4E1C"/><circle cy="4" r="306" fill="#BF7A2E"/>
  ${strew(70, 292, '<circle r="8" fill="#E5AC50" opacity=".7"/>')}
  ${at(-10, 20, noodles, -12)}
  ${at(120, -230, nori, 22)}${at(200, -175, nori, 44)}
  ${at(-70, -190, pork, 10)}${at(-170, -110, pork, 70)}${at(-200, 15, pork, 140)}
  ${at(205, 10, egg, 55)}${at(160, 135, egg, 100)}${at(-50, 185, fishCake)}
  ${at(25, -30, strew(30, 72, '<ellipse rx="13" ry="10" fill="#E6F2C2" stroke="#5B9A3A" stroke-width="7"/>'))}`;

export const ramen = drawing(cloth + at(570, 450, bowl) + at(1030, 460, chopstick, 7) + at(1068, 465, chopstick, 9));
