import type { ReactElement } from 'react';
import { RunningFox } from '../../parts/animals/RunningFox';
import { scatterPoints } from '../../parts/bodies/shapes';
import { SceneFrame } from '../../parts/core/frames';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space, Sparkle } from '../../parts/core/sky';
import { Pine } from '../../parts/scenery/plants';
import { Hills, Mountains } from '../../parts/scenery/terrain';
import { AuroraCurtain, OXYGEN_RED } from '../../parts/space-weather/AuroraCurtain';

function TailSparks(): ReactElement {
  return (
    <g>
      <Glow x={104} y={266} radius={56} color="#D6FFE0" opacity={0.9} />
      {scatterPoints(4, 26, 50).map(({ x, y, weight }) => (
        <Sparkle
          key={x}
          x={98 + x * (0.7 - y / 90)}
          y={226 + y}
          radius={2.5 + weight * 5}
          color={weight > 0.5 ? PALETTE.cream : PALETTE.gold}
        />
      ))}
    </g>
  );
}

export function FoxFires(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={61} tone="teal" />
      <AuroraCurtain y={128} color="#FF7EC8" topColor={OXYGEN_RED} phase={3.4} opacity={0.7} />
      <AuroraCurtain y={206} height={170} topColor={OXYGEN_RED} phase={5.2} />
      <Mountains y={346} height={76} color="#3D56A8" seed={5} depth={40} />
      <Hills y={368} height={28} color="#A8DCEA" seed={2} depth={72} />
      <Pine x={26} y={378} color="#17707A" />
      <Pine x={66} y={366} scale={0.55} color="#17707A" />
      <Pine x={376} y={372} scale={0.9} color="#17707A" />
      <Hills y={412} height={24} color="#EAF8FF" seed={3} depth={90} />
      <ellipse cx={226} cy={410} rx={74} ry={6} fill={PALETTE.shadow} opacity={0.18} />
      <path d="M40 420h5M66 414h5M92 420h5M118 413h5" fill="none" stroke="#9BA8E0" strokeWidth={5} />
      <TailSparks />
      <RunningFox x={220} y={404} scale={1.05} />
    </SceneFrame>
  );
}
