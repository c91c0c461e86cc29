import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Mars } from '../../parts/bodies/Mars';
import { Mercury } from '../../parts/bodies/Mercury';
import { Sun } from '../../parts/bodies/Sun';
import { Venus } from '../../parts/bodies/Venus';
import { SceneFrame } from '../../parts/core/frames';
import { createRange, getPolarPoint } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Space, Sparkle } from '../../parts/core/sky';

const RACERS = [
  { Planet: Mercury, orbitRadius: 128, angle: -80, radius: 23, color: PALETTE.gold },
  { Planet: Venus, orbitRadius: 190, angle: -46, radius: 28, color: PALETTE.cream },
  { Planet: Earth, orbitRadius: 252, angle: -28, radius: 29, color: PALETTE.sky },
  { Planet: Mars, orbitRadius: 314, angle: -17, radius: 24, color: PALETTE.coral },
];

function StartLine(): ReactElement {
  return (
    <g>
      {createRange(50).map((index) => (
        <rect
          key={index}
          x={96 + Math.floor(index / 2) * 10}
          y={(index % 2) * 10}
          width={10}
          height={10}
          fill={[0, 3].includes(index % 4) ? PALETTE.white : PALETTE.night}
        />
      ))}
    </g>
  );
}

function Racer({ Planet, orbitRadius, angle, radius, color }: (typeof RACERS)[number]): ReactElement {
  const position = getPolarPoint(orbitRadius, angle);
  return (
    <g>
      <circle r={orbitRadius} fill="none" stroke={PALETTE.violet} strokeWidth={56} strokeOpacity={0.2} />
      <path
        d={`M${orbitRadius} 0A${orbitRadius} ${orbitRadius} 0 0 0 ${position.x} ${position.y}`}
        fill="none"
        stroke={color}
        strokeWidth={16}
        strokeOpacity={0.55}
      />
      <Planet {...position} radius={radius} lightAngle={angle + 180} />
    </g>
  );
}

export function PlanetRace(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={63} />
      <Group x={48} y={366}>
        {RACERS.map((racer) => (
          <Racer key={racer.orbitRadius} {...racer} />
        ))}
        <StartLine />
        <Sun radius={72} />
      </Group>
      <Sparkle x={36} y={216} radius={9} color={PALETTE.gold} />
      <Sparkle x={30} y={252} color={PALETTE.gold} />
    </SceneFrame>
  );
}
