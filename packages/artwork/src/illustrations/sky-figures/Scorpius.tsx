import type { ReactElement } from 'react';
import { Pincer } from './parts/anatomy';
import { createLimb } from './parts/curves';
import { Beads, Eye, Strokes } from './parts/details';
import { FarSide, FigureFrame, Shape } from './parts/Figure';

const BODY = [createLimb('290,132,21 262,146,28 228,168,31 200,202,27 178,245,17')];
const ARMS = [
  createLimb('288,120,9 280,88,8'),
  createLimb('280,88,8 300,66,8'),
  createLimb('298,144,9 308,176,8'),
  createLimb('308,176,8 334,178,8'),
];
const LEGS = [
  createLimb('262,128,6 244,92,4'),
  createLimb('244,92,4 246,72,3 256,56,1'),
  createLimb('240,140,6 212,106,4'),
  createLimb('212,106,4 206,84,3 212,64,1'),
  createLimb('218,154,6 182,128,4'),
  createLimb('182,128,4 168,108,3 168,86,1'),
  createLimb('200,176,6 160,160,4'),
  createLimb('160,160,4 140,146,3 130,124,1'),
  createLimb('272,164,6 284,204,4'),
  createLimb('284,204,4 300,218,3 320,222,1'),
  createLimb('254,178,6 266,222,4'),
  createLimb('266,222,4 282,240,3 302,248,1'),
  createLimb('236,192,6 246,238,4'),
  createLimb('246,238,4 258,260,3 278,272,1'),
  createLimb('216,210,6 224,254,4'),
  createLimb('224,254,4 230,278,3 246,294,1'),
];
const STING = [createLimb('56,322,13 68,302,8 86,290,4 106,292,0.5')];

/** Antares is the heart, and Shaula is the sting. */
export function Scorpius(): ReactElement {
  return (
    <FigureFrame>
      <FarSide>
        <Shape tone="coral" paths={LEGS} />
      </FarSide>
      <Shape tone="coral" paths={ARMS} />

      <Pincer tone="coral" x={298} y={68} rotation={66} scale={0.8} isMirrored />
      <Pincer tone="coral" x={332} y={179} rotation={34} scale={0.8} />
      <Shape tone="gold" paths={STING} />

      <Beads tone="coral" curve="46,341,13 73,368,14 126,368,15 163,350,16 170,302,17 173,258,19" count={12} />
      <Shape tone="coral" paths={BODY} />

      <Strokes
        curves={[
          '258,120 264,146 282,163',
          '232,131 240,160 260,178',
          '208,148 218,176 241,195',
          '189,170 202,195 225,211',
          '175,196 190,215 211,227',
          '166,220 180,234 199,242',
        ]}
      />
      <Beads tone="gold" curve="270,141,3 228,168,4 200,202,3.5 182,238,3" count={7} />
      <Eye x={294} y={123} />
      <Eye x={301} y={137} />
    </FigureFrame>
  );
}
