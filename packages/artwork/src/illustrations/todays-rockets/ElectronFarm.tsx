import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Electron } from '../../parts/rockets/Electron';
import { ExhaustFlame } from '../../parts/rockets/ExhaustFlame';
import { LIVERY } from '../../parts/rockets/livery';
import { SmokeCloud } from '../../parts/rockets/SmokeCloud';
import { Cloud } from '../../parts/scenery/Cloud';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Hills, Sea } from '../../parts/scenery/terrain';

function Sheep(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-14-12V0M-5-12V1M8-12V0M16-12V1" stroke={LIVERY.carbon} strokeWidth={4} />
      <ShadedShape
        path="M-22-34a10 10 0 0 1 15-8 11 11 0 0 1 18 0 10 10 0 0 1 13 12 10 10 0 0 1-6 17 11 11 0 0 1-17 2 11 11 0 0 1-19-3 11 11 0 0 1-4-20Z"
        color={PALETTE.white}
        depth={3}
      />
      <Group x={25} y={-39} rotation={-18}>
        <ellipse cy={-4} rx={16} ry={3.5} fill={LIVERY.carbon} />
        <ellipse rx={9} ry={11} fill={LIVERY.carbon} />
        <ellipse cy={-10} rx={8} ry={5} fill={PALETTE.white} />
        {[-3.5, 4].map((x) => (
          <Group key={x} x={x} y={-1}>
            <circle r={2.8} fill={PALETTE.white} />
            <circle cx={0.7} cy={-0.9} r={1.4} fill={PALETTE.night} />
          </Group>
        ))}
        <ellipse cy={6} rx={2.4} ry={1.6} fill={PALETTE.pink} />
      </Group>
    </Group>
  );
}

export function ElectronFarm(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#49B4F2', '#B5ECFA', '#FFF6DA']} />
      <Cloud x={84} y={190} />
      <Cloud x={356} y={224} scale={0.6} />
      <Sea y={290} depth={150} color="#22AFD0" />
      <ShadedShape path="M0 340H330L338 362 330 376 346 400H0Z" color="#EBCDA8" depth={10} />
      <path d="M0 306Q90 296 170 322T334 338Q320 356 230 358T0 380Z" fill="#6FD694" />
      <Group x={246} y={292} scale={10.5}>
        <ExhaustFlame width={1.15} length={6} />
        <Electron />
      </Group>
      <SmokeCloud x={246} y={346} scale={0.62} />
      <Hills y={400} height={44} seed={1} color="#36B878" />
      <Sheep x={42} y={340} scale={0.55} />
      <Sheep x={92} y={416} scale={1.5} />
      <Sheep x={330} y={430} scale={1.05} isMirrored />
      <Sheep x={190} y={424} scale={0.7} />
    </SceneFrame>
  );
}
