import type { ReactElement } from 'react';
import { createDisc, createLimb, createOutline } from './parts/curves';
import { Eye, Feathers, Strokes } from './parts/details';
import { FarSide, FigureFrame, Shape } from './parts/Figure';

const BODY = [createOutline('110,200 137,169 190,173 250,164 305,190 314,240 286,270 230,266 175,248 130,246')];
const NEAR_LEGS = [
  createOutline(
    '108,200 140,176 174,200 174,246 152,278 128,298 126,324! 140,330 140,343! 106,343! 102,318 102,288 116,262',
  ),
  createLimb('282,228,30 298,272,18 322,302,12 340,322,11'),
  createLimb('340,324,11 357,327,10'),
];
const FAR_LEGS = [
  createLimb('164,232,24 184,270,17 174,300,10 182,330,9'),
  createLimb('182,334,9 198,335,8'),
  createLimb('262,245,21 256,290,13 250,330,10'),
  createLimb('250,334,10 268,335,9'),
];
const TAIL = [createLimb('124,190,8 94,174,5 66,186,4 54,212,4')];
const TAIL_TUFT = [createOutline('56,202! 64,222 55,241 34,252! 38,232 41,214')];
const HEAD = [
  createOutline('304,138 322,118 346,119 360,133 379,146 382,161 372,171! 368,183 350,187 322,180 305,162'),
];
const EAR = [createDisc(313, 123, 12)];
const NOSE = [createOutline('369,145! 383,147 380,159!')];

/** Regulus is the heart, the Sickle is the mane and Denebola is the tuft of the tail. */
export function Leo(): ReactElement {
  return (
    <FigureFrame>
      <FarSide>
        <Shape tone="gold" paths={FAR_LEGS} />
      </FarSide>
      <Shape tone="gold" paths={[...BODY, ...NEAR_LEGS, ...TAIL]} />
      <Shape tone="amber" paths={TAIL_TUFT} />

      <Strokes curves={['164,200 175,226 170,254', '196,222 202,236 200,248', '212,222 218,238 216,252']} />
      <FarSide>
        <Feathers
          tone="amber"
          roots="330,170 300,180 296,150 326,136"
          tips="356,214 326,256 286,258 250,228 232,182 240,134 270,96 312,80 356,96"
          count={14}
          width={38}
          bend={-0.12}
        />
      </FarSide>
      <Feathers
        tone="amber"
        roots="336,168 312,170 308,148 332,132"
        tips="346,212 316,230 280,214 260,178 264,136 292,104 336,96"
        count={11}
        width={28}
        bend={-0.14}
      />
      <Shape tone="gold" paths={EAR} />
      <Shape tone="gold" paths={HEAD} />
      <Shape tone="violet" paths={NOSE} />

      <Strokes curves={['309,126 311,119 318,119', '342,130 349,128 355,132']} />
      <Strokes kind="ink" width={1.5} curves={['378,163 366,171 351,166']} />
      <Eye x={348} y={141} />
    </FigureFrame>
  );
}
