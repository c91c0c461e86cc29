import type { ReactElement } from 'react';
import { Sun } from '../../parts/bodies/Sun';
import { Mottling } from '../../parts/bodies/surface';
import { Tycho } from '../../parts/characters/Tycho';
import { SceneFrame } from '../../parts/core/frames';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space, Sparkle } from '../../parts/core/sky';
import { Sphere } from '../../parts/core/Sphere';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

/** Top to bottom: a prism bends red light least. */
const SPECTRUM_COLORS = ['#FF4F5E', PALETTE.orange, '#FFE14F', PALETTE.green, '#45D0F0', '#4C7BFF', '#8A55F0'];
const ABSORPTION_LINE_POSITIONS = [226, 258, 306, 320, 372];

function Spectrum(): ReactElement {
  return (
    <g>
      {SPECTRUM_COLORS.map((color, index) => (
        <path key={color} d={`M246 186L334 ${202 + index * 30}v30Z`} fill={color} opacity={0.6} />
      ))}
      <Gradient colors={SPECTRUM_COLORS}>
        <rect x={330} y={200} width={54} height={214} rx={8} />
      </Gradient>
      {ABSORPTION_LINE_POSITIONS.map((y, index) => (
        <rect key={y} x={330} y={y} width={54} height={4 + (index % 3) * 2} fill={PALETTE.night} />
      ))}
    </g>
  );
}

export function AirRainbow(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={84} tone="teal" />
      <circle cx={142} cy={250} r={76} fill={PALETTE.cyan} opacity={0.2} />
      <circle cx={142} cy={250} r={67} fill={PALETTE.cyan} opacity={0.35} />
      <path d="M40 186H236" stroke={PALETTE.cream} strokeWidth={7} opacity={0.9} />
      <Sphere x={142} y={250} radius={55} color="#3F8FE0" lightAngle={200}>
        <Mottling seed={6} count={12} maxRadius={30} color="#B58AE0" />
      </Sphere>
      <Sun x={0} y={180} radius={56} />
      <Spectrum />
      <ShadedShape path="M240 144 280 216H200Z" color="#DDF6FF" depth={9} />
      <Sparkle x={217} y={186} radius={13} />
      <Tycho x={84} y={378} scale={0.46} pose="think" />
    </SceneFrame>
  );
}
