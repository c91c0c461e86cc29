import type { ReactElement } from 'react';
import { Asteroid } from '../../parts/bodies/Asteroid';
import { DebrisRing } from '../../parts/bodies/DebrisRing';
import { Meteor } from '../../parts/bodies/Meteor';
import { Sun } from '../../parts/bodies/Sun';
import { Mottling } from '../../parts/bodies/surface';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Sphere } from '../../parts/core/Sphere';

const DUST_LANES = [
  { radius: 250, color: '#7A2F7A' },
  { radius: 196, color: '#B8457A' },
  { radius: 142, color: '#EE7058' },
  { radius: 90, color: '#FFB45E' },
];

export function PlanetLeftovers(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={601} tone="ember" />
      <Group x={180} y={226} rotation={-14}>
        {DUST_LANES.map(({ radius, color }) => (
          <circle
            key={radius}
            r={radius}
            transform="scale(1 0.38)"
            fill="none"
            stroke={color}
            strokeWidth={46}
            strokeOpacity={0.75}
          />
        ))}
        <DebrisRing innerRadius={64} outerRadius={270} aspectRatio={0.38} count={700} maxRadius={2.4} color="#FFE2B8" />
      </Group>
      <Sun x={180} y={220} radius={30} coronaScale={3} />
      <Sphere x={300} y={296} radius={48} color="#7A3F52" haloColor={PALETTE.orange}>
        <Mottling seed={4} count={18} maxRadius={17} color={PALETTE.orange} opacity={1} />
        <Mottling seed={4} count={18} maxRadius={9} color={PALETTE.gold} opacity={1} />
        <Glow x={60} y={-64} radius={80} color={PALETTE.gold} opacity={1} />
      </Sphere>
      <Meteor x={346} y={246} radius={7} />
      <Asteroid x={84} y={366} radius={62} seed={4} lightAngle={305} />
      <Asteroid x={206} y={384} radius={28} seed={7} lightAngle={265} color="#C4926C" />
      <Asteroid x={350} y={402} radius={22} seed={2} />
      <Asteroid x={196} y={316} radius={13} seed={9} />
    </SceneFrame>
  );
}
