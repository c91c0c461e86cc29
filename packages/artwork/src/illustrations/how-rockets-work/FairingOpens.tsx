import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space, Sparkle } from '../../parts/core/sky';
import { Hull } from '../../parts/rockets/Hull';
import { Vehicle } from '../../parts/rockets/Vehicle';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { AntennaDish, FoilBox, SolarWing } from '../../parts/spacecraft/hardware';

/** The left half, hinged at the origin. */
function FairingHalf(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M0 0-16-22V-110Q-14-176 42-206V0Z" fill={PALETTE.white} />
      <ShadedShape path="M12-3 0-24V-110Q2-168 42-200V-3Z" color={PALETTE.darkMetal} depth={8}>
        <path
          d="M0-35H42M0-70H42M0-105H42M0-140H42M21 0V-190"
          stroke={PALETTE.indigo}
          strokeOpacity={0.35}
          strokeWidth={3}
        />
      </ShadedShape>
      <path d="M-16-60H0V-48H-16Z" fill={PALETTE.coral} />
    </Group>
  );
}

function FoldedSatellite(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <SolarWing x={-43} y={44} rotation={-90} length={84} width={20} />
      <SolarWing x={43} y={44} rotation={-90} length={84} width={20} />
      <FoilBox width={64} height={92} />
      <AntennaDish y={-46} scale={0.7} />
      <circle cy={-4} r={15} fill={PALETTE.indigo} stroke={PALETTE.white} strokeWidth={6} />
      <circle cx={-4} cy={-9} r={4} fill={PALETTE.cyan} />
    </Group>
  );
}

export function FairingOpens(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={73} tone="teal" />
      <Earth x={130} y={660} radius={300} latitude={-20} />
      <Group x={196} y={340} rotation={6}>
        <Glow y={-90} radius={150} color={PALETTE.gold} opacity={0.6} />
        <FairingHalf x={-84} y={4} rotation={-24} />
        <FairingHalf x={84} y={4} rotation={24} isMirrored />
        <Vehicle>
          <Hull
            profile={[
              [-120, 88],
              [0, 88],
              [32, 44],
            ]}
            bands={[
              [-32, -20, PALETTE.coral],
              [0, 32, PALETTE.darkMetal],
            ]}
            seams={[-64]}
          />
        </Vehicle>
        <FoldedSatellite y={-82} scale={1.1} />
      </Group>
      <Sparkle x={146} y={176} radius={9} color={PALETTE.gold} />
      <Sparkle x={272} y={186} radius={6} color={PALETTE.cream} />
    </SceneFrame>
  );
}
