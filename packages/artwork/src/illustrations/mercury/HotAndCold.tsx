import type { ReactElement } from 'react';
import { Mercury } from '../../parts/bodies/Mercury';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Starfield } from '../../parts/core/sky';

type ThermometerProps = TransformProps & { color: string; columnHeight: number };

function Thermometer({ color, columnHeight, ...transform }: ThermometerProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M0 0V-124" fill="none" stroke={PALETTE.white} strokeWidth={24} />
      <circle r={22} fill={PALETTE.white} />
      <path d={`M0 0V${-columnHeight}`} fill="none" stroke={color} strokeWidth={12} />
      <circle r={16} fill={color} />
      <path d="M5-40h6M5-60h6M5-80h6M5-100h6" fill="none" stroke={PALETTE.darkMetal} strokeWidth={2} />
    </Group>
  );
}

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
      <Thermometer x={44} y={318} color="#F0443F" columnHeight={122} />
      <Thermometer x={356} y={318} color={PALETTE.sky} columnHeight={22} />
    </SceneFrame>
  );
}
