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
import { Sea } from '../../parts/scenery/terrain';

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

function Headland(): ReactElement {
  return (
    <g>
      <ShadedShape path="M260 338H332L338 366 334 388 348 414 344 450H260Z" color="#E0A27E" depth={8}>
        <path d="M306 376H326M300 400H330M314 422H336" stroke="#B9776E" strokeWidth={4} />
      </ShadedShape>
      <path d="M0 306Q90 296 170 320T332 334Q340 346 304 358T284 440H0Z" fill="#6FD694" />
      <path d="M0 384Q140 366 250 402T292 440H0Z" fill="#36B878" />
    </g>
  );
}

export function ElectronFarm(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#49B4F2', '#B5ECFA', '#FFF6DA']} />
      <Cloud x={84} y={190} />
      <Cloud x={356} y={224} scale={0.6} />
      <Sea y={290} depth={150} color="#22AFD0" />
      <Headland />
      <Group x={246} y={292} scale={10.5}>
        <ExhaustFlame width={1.15} length={6} />
        <Electron />
      </Group>
      <SmokeCloud x={246} y={346} scale={0.62} />
      <Sheep x={42} y={340} scale={0.55} />
      <Sheep x={68} y={428} scale={1.5} />
      <Sheep x={240} y={430} scale={0.95} isMirrored />
      <Sheep x={166} y={402} scale={0.65} />
    </SceneFrame>
  );
}
