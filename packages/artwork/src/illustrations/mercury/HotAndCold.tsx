import type { ReactElement } from 'react';
import { Mercury } from '../../parts/bodies/Mercury';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Starfield } from '../../parts/core/sky';
import { Thermometer } from '../../parts/diagram/Thermometer';

export function HotAndCold(): ReactElement {
  return (
    <SceneFrame>
      <Gradient direction="horizontal" colors={['#FFB03D', '#D9505F', '#3A1F85', '#101A5C', '#0A1445']}>
        <rect width={400} height={440} />
      </Gradient>
      <Group x={200}>
        <Starfield seed={64} width={200} starCount={50} />
      </Group>
      <Glow x={-10} y={250} radius={190} color={PALETTE.cream} />
      <Group x={200} y={256}>
        <Mercury radius={112} lightAngle={180} shading="half" />
        <Gradient direction="horizontal" colors={['#FF8A3DBB', '#FF8A3D33', '#3B6DF000', '#4CC3FF77']}>
          <circle r={112} />
        </Gradient>
      </Group>
      <Thermometer x={44} y={318} color="#F0443F" columnHeight={83} scale={1.35} />
      <Thermometer x={356} y={318} color={PALETTE.sky} columnHeight={16} scale={1.35} />
    </SceneFrame>
  );
}
