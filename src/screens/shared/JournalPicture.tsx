import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColours } from '../../ui/theme';

const PIN = 'M0 0C-7-9-12-14-12-21a12 12 0 0 1 24 0C12-14 7-9 0 0Z';
const PINS = [
  { x: 118, y: 150, colour: '#00866B' },
  { x: 170, y: 84, colour: '#C8431B' },
  { x: 222, y: 140, colour: '#1668B3' },
];

/** A folded map with a route, and two snapshots laid on it. */
export function JournalPicture({ height = 200 }: { height?: number }): ReactElement {
  const { surface, hairline, accent, tints } = useColours();
  const [sand, green, water] = tints;
  return (
    <Svg viewBox="0 0 340 200" width="100%" height={height} aria-hidden>
      <Path d="M62 30l72-16 72 16 72-16v156l-72 16-72-16-72 16z" fill={sand} />
      <Path d="M62 150c50-6 44-44 96-36s60-22 120-42v22c-56 20-66 48-120 40s-40 32-96 38z" fill={water} />
      <Path
        d="M142 40c20-8 44 0 52 10s-6 16-24 12-42-12-28-22zM214 152c14-14 50-18 56-6s-14 20-32 22-32-6-24-16z"
        fill={green}
      />
      <Path d="M134 14l72 16v156l-72-16z" fill="#000" opacity={0.06} />
      <Path
        d="M118 150c30-6 20-56 52-66s26 46 52 56"
        fill="none"
        stroke={accent}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeDasharray="1 7"
      />
      {PINS.map(({ x, y, colour }) => (
        <G key={colour} transform={`translate(${x} ${y})`}>
          <Path d={PIN} fill={colour} stroke="#FFF" strokeWidth={2} />
          <Circle cy={-21} r={4.5} fill="#FFF" />
        </G>
      ))}
      <G transform="translate(8 34) rotate(-9)">
        <Rect width={84} height={96} rx={6} fill={surface} stroke={hairline} />
        <Rect x={7} y={7} width={70} height={66} rx={3} fill="#E9B98A" />
        <Path d="M55 38h4a7 7 0 0 1 0 14h-6" fill="none" stroke="#FFF" strokeWidth={3.5} />
        <Path d="M23 33h33v13a16 16 0 0 1-33 0zM18 63h44a5 5 0 0 1-5 4H23a5 5 0 0 1-5-4z" fill="#FFF" />
        <Path
          d="M34 27c-4-5 4-7 0-12M45 27c-4-5 4-7 0-12"
          fill="none"
          stroke="#8A4B22"
          strokeWidth={2}
          strokeLinecap="round"
        />
        <Rect x={9} y={81} width={44} height={5} rx={2.5} fill={hairline} />
      </G>
      <G transform="translate(254 52) rotate(8)">
        <Rect width={84} height={96} rx={6} fill={surface} stroke={hairline} />
        <Rect x={7} y={7} width={70} height={66} rx={3} fill="#BBD8E8" />
        <Circle cx={61} cy={23} r={7} fill="#E2603A" />
        <Path d="M7 73v-6c14-8 22-22 28-36h11c6 14 16 28 31 36v6z" fill="#456C92" />
        <Path d="M35 31h11l8 15-7-3-5 6-6-6-8 3z" fill="#FFF" />
        <Rect x={9} y={81} width={52} height={5} rx={2.5} fill={hairline} />
      </G>
    </Svg>
  );
}
