import type { ReactElement } from 'react';
import { Sun } from '../../parts/bodies/Sun';
import { Mottling } from '../../parts/bodies/surface';
import { Sphere } from '../../parts/core/Sphere';
import { SceneFrame } from '../../parts/core/frames';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space, Sparkle } from '../../parts/core/sky';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

const SPECTRUM_COLORS = ['#8A55F0', '#4C7BFF', '#45D0F0', PALETTE.green, '#FFE14F', PALETTE.orange, '#FF4F5E'];

function Spectrum(): ReactElement {
  return (
    <g>
      {SPECTRUM_COLORS.map((color, index) => (
        <path key={color} d={`M306 236L${25 + index * 50} 336h50Z`} fill={color} opacity={0.5} />
      ))}
      <Gradient colors={SPECTRUM_COLORS} direction="horizontal">
        <rect x={22} y={334} width={356} height={58} rx={10} />
      </Gradient>
      {[92, 170, 186, 268, 330].map((x, index) => (
        <rect key={x} x={x} y={334} width={6 + (index % 3) * 3} height={58} fill={PALETTE.night} />
      ))}
    </g>
  );
}

export function AirRainbow(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={84} tone="teal" />
      <circle cx={168} cy={214} r={60} fill={PALETTE.cyan} opacity={0.2} />
      <circle cx={168} cy={214} r={52} fill={PALETTE.cyan} opacity={0.35} />
      <path d="M70 152 168 164 300 208" fill="none" stroke={PALETTE.cream} strokeWidth={7} opacity={0.9} />
      <Sphere x={168} y={214} radius={42} color="#3F8FE0" lightAngle={200}>
        <Mottling seed={6} count={12} maxRadius={30} color="#B58AE0" />
      </Sphere>
      <Sun x={20} y={160} radius={56} />
      <Spectrum />
      <ShadedShape path="M312 166 354 242H270Z" color="#DDF6FF" depth={9} />
      <Sparkle x={290} y={205} radius={13} />
    </SceneFrame>
  );
}
