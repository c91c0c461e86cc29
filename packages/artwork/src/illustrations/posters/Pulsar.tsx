import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Nebula } from '../../parts/deep-sky/Nebula';
import { Star } from '../../parts/deep-sky/Star';

function BeamAndField({ rotation }: { rotation: number }): ReactElement {
  return (
    <Group rotation={rotation}>
      {[34, 56, 80].map((radius) => (
        <ellipse
          key={radius}
          cx={radius}
          rx={radius}
          ry={radius * 0.72}
          fill="none"
          stroke={PALETTE.cyan}
          strokeWidth={1.8}
          strokeOpacity={1.1 - radius / 100}
        />
      ))}
      <Gradient colors={['#7CF3FF20', '#7CF3FFE0']}>
        <path d="M-62-300H62L6 0H-6Z" />
      </Gradient>
      <Gradient colors={['#FFFFFF40', '#FFFFFF']}>
        <path d="M-22-300H22L3 0H-3Z" />
      </Gradient>
    </Group>
  );
}

export function Pulsar(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={67} tone="magenta" />
      <Nebula x={200} y={240} radius={215} seed={6} colors={['#3B2FC0', '#8A35D9', '#F55FB8']} />
      <Group x={200} y={240} rotation={34}>
        <BeamAndField rotation={0} />
        <BeamAndField rotation={180} />
      </Group>
      <Star x={200} y={240} radius={27} color="#9FE4FF" glowScale={3} />
    </SceneFrame>
  );
}
