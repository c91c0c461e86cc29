import type { ReactElement } from 'react';
import { DebrisRing } from '../../parts/bodies/DebrisRing';
import { Jupiter } from '../../parts/bodies/Jupiter';
import { Neptune } from '../../parts/bodies/Neptune';
import { Pluto } from '../../parts/bodies/Pluto';
import { Saturn } from '../../parts/bodies/Saturn';
import { Sun } from '../../parts/bodies/Sun';
import { Uranus } from '../../parts/bodies/Uranus';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { OrbitPath } from '../../parts/diagram/OrbitPath';
import { Eris } from './parts/Eris';

export function KuiperBelt(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={623} tone="midnight" starCount={40} />
      <Group x={196} y={280} rotation={-12}>
        <circle
          r={158}
          transform="scale(1 0.62)"
          fill="none"
          stroke={PALETTE.blue}
          strokeWidth={70}
          strokeOpacity={0.25}
        />
        {[24, 42, 76, 112].map((radius) => (
          <OrbitPath key={radius} radius={radius} radiusY={radius * 0.62} />
        ))}
        <DebrisRing
          innerRadius={124}
          outerRadius={194}
          aspectRatio={0.62}
          count={800}
          maxRadius={2.8}
          color="#BFE9FF"
        />
        <Sun radius={9} />
        <Jupiter x={24} radius={6} />
        <Saturn x={-34} y={15} radius={5} />
        <Uranus x={54} y={-33} radius={6} hasRings={false} />
        <Neptune x={-79} y={-49} radius={10} lightAngle={30} />
      </Group>
      <Glow x={272} y={356} radius={48} color={PALETTE.gold} />
      <Pluto x={272} y={356} radius={23} />
      <Eris x={352} y={146} radius={22} lightAngle={140} />
    </SceneFrame>
  );
}
