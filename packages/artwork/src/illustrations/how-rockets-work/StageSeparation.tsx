import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Sparkle, Starfield } from '../../parts/core/sky';
import { CloudBank } from '../../parts/rockets/CloudBank';
import { ExhaustFlame } from '../../parts/rockets/ExhaustFlame';
import { FinPair, Nozzles } from '../../parts/rockets/fittings';
import { Hull } from '../../parts/rockets/Hull';
import { Vehicle } from '../../parts/rockets/Vehicle';

function EmptyStage(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Vehicle>
        <Nozzles offsets={[-11, 11]} diameter={19} height={16} />
        <FinPair path="M22 20 44 6V34L22 62Z" color={PALETTE.coral} />
        <Hull
          profile={[
            [15, 46],
            [150, 46],
          ]}
          bands={[
            [15, 30, PALETTE.purple],
            [128, 150, PALETTE.purple],
          ]}
          seams={[78]}
        />
        <ellipse cy={150} rx={23} ry={6} fill={PALETTE.navy} stroke={PALETTE.violet} strokeWidth={2} />
      </Vehicle>
    </Group>
  );
}

function FiringStage(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <ExhaustFlame width={25} length={74} />
      <Vehicle>
        <Nozzles offsets={[0]} diameter={28} height={20} />
        <Hull
          profile={[
            [19, 46],
            [72, 46],
            [82, 55],
            [108, 55],
          ]}
          tipY={165}
          bands={[
            [19, 26, PALETTE.gold],
            [122, 165, PALETTE.coral],
          ]}
          seams={[70]}
        >
          <Sparkle x={0} y={100} radius={15} color={PALETTE.purple} />
        </Hull>
      </Vehicle>
    </Group>
  );
}

export function StageSeparation(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#15144F', '#3D2A9E', '#B765D0', '#FFB79A']} />
      <Starfield seed={72} height={260} starCount={60} />
      <CloudBank y={372} seed={2} colors={['#FFD0C4', '#C47AD0']} />
      <CloudBank y={410} seed={5} colors={['#FFEFE4', '#EDB0DA']} />
      <EmptyStage x={42} y={366} rotation={64} scale={0.95} />
      <FiringStage x={228} y={246} rotation={47} />
      <Sparkle x={176} y={248} color={PALETTE.gold} />
      <Sparkle x={222} y={304} radius={7} color={PALETTE.cream} />
      <Sparkle x={204} y={326} radius={4} />
    </SceneFrame>
  );
}
