import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { SpiralGalaxy } from '../../parts/deep-sky/SpiralGalaxy';
import { Star } from '../../parts/deep-sky/Star';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

function MapPin(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Star radius={4} glowScale={4} />
      <ShadedShape path="M0-5C-8-20-19-28-19-42A19 19 0 0 1 19-42C19-28 8-20 0-5Z" color="#FF4F5E" />
      <circle cy={-42} r={7.5} fill={PALETTE.white} />
    </Group>
  );
}

export function YouAreHere(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={62} tone="midnight" />
      <SpiralGalaxy x={200} y={268} radius={196} inclination={30} armCount={4} hasBar color="#6F9BFF" />
      <MapPin x={256} y={334} />
    </SceneFrame>
  );
}
