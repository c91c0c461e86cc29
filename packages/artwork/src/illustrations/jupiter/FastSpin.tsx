import type { ReactElement } from 'react';
import { Jupiter } from '../../parts/bodies/Jupiter';
import { SceneFrame } from '../../parts/core/frames';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';
import { OrbitPath } from '../../parts/diagram/OrbitPath';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

const WINDS = [
  { y: 196, fromX: 160, toX: 236 },
  { y: 226, fromX: 206, toX: 126 },
  { y: 258, fromX: 160, toX: 256 },
];

export function FastSpin(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={504} tone="magenta" />
      {[40, 76, 116].map((radius) => (
        <OrbitPath key={radius} x={200} y={410} radius={radius} radiusY={radius / 6} color={PALETTE.pink} width={2} />
      ))}
      <ShadedShape path="M168 366H232L204 410Q200 414 196 410Z" color={PALETTE.gold} />
      <ShadedShape path="M192 140V112a8 8 0 0 1 16 0V140Z" color={PALETTE.gold} />
      <OrbitPath x={200} y={282} radius={168} radiusY={44} half="far" color={PALETTE.gold} width={7} />
      <Jupiter x={200} y={254} radius={122} />
      {WINDS.map(({ y, fromX, toX }) => (
        <Arrow key={y} from={{ x: fromX, y }} to={{ x: toX, y }} color={PALETTE.purple} />
      ))}
      <path d="M32 282C32 340 250 352 330 322" fill="none" stroke={PALETTE.gold} strokeWidth={8} />
      <Arrow from={{ x: 330, y: 322 }} to={{ x: 356, y: 310 }} color={PALETTE.gold} width={8} />
      <path
        d="M62 190Q48 214 48 240M42 190Q32 206 30 224M338 190Q352 214 352 240M358 190Q368 206 370 224"
        fill="none"
        stroke={PALETTE.white}
        strokeWidth={3}
        strokeOpacity={0.6}
      />
    </SceneFrame>
  );
}
