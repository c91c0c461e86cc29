import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space, Sparkle } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';
import { Magnetosphere } from '../../parts/space-weather/Magnetosphere';
import { ParticleSpray } from '../../parts/space-weather/ParticleSpray';

const SLIDE_PATH = 'M190 0C190-44 14-104 0-36M190 0C190 44 14 104 0 36';

export function ParticleSlide(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={62} tone="blue" />
      <Glow x={-20} y={270} radius={170} color={PALETTE.orange} opacity={1} />
      <ParticleSpray x={-300} y={270} innerRadius={300} outerRadius={338} spreadDegrees={50} count={60} />
      <Group x={156} y={270} scale={1.14}>
        <Magnetosphere />
        <path d={SLIDE_PATH} fill="none" stroke="#FFC83D40" strokeWidth={16} />
        <path d={SLIDE_PATH} fill="none" stroke="#FFEE94" strokeWidth={8} strokeDasharray="0.1 17" />
        <Glow x={190} radius={44} color={PALETTE.pink} opacity={1} />
        <Sparkle x={190} y={0} radius={22} />
        {[-1, 1].map((side) => (
          <Arrow
            key={side}
            from={{ x: 150, y: side * 62 }}
            to={{ x: 56, y: side * 88 }}
            bend={side * 7}
            color={PALETTE.gold}
          />
        ))}
      </Group>
    </SceneFrame>
  );
}
