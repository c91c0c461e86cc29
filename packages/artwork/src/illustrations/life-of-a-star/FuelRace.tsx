import type { ReactElement } from 'react';
import { StarFace } from '../../parts/characters/StarFace';
import { SceneFrame } from '../../parts/core/frames';
import type { Point } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { Star } from '../../parts/deep-sky/Star';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Mountains } from '../../parts/scenery/terrain';

function Wheel(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <circle r={20} fill={PALETTE.navy} />
      <circle r={10} fill={PALETTE.lightMetal} />
      <circle r={4} fill={PALETTE.darkMetal} />
    </Group>
  );
}

function RaceCar(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape path="M-84-42Q-130-62-176-36-150-36-160-22-120-10-84-24Z" color={PALETTE.orange} />
      <path d="M-84-39Q-112-46-138-31-112-20-84-27Z" fill={PALETTE.cream} />
      <Star x={-8} y={-86} radius={54} color="#3D9BFF" glowScale={1.6} />
      <StarFace x={2} y={-88} scale={1.2} isSurprised />
      <ShadedShape path="M-90-14V-56L-104-76H-72L-62-50H40Q100-44 128-20V-14Z" color={PALETTE.coral}>
        <path d="M-90-34H120" stroke={PALETTE.white} strokeWidth={7} />
      </ShadedShape>
      <Wheel x={-56} y={-18} scale={1.2} />
      <Wheel x={78} y={-13} scale={0.95} />
    </Group>
  );
}

function Scooter(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path fill="none" d="M-36-12H34L26-70H14" stroke={PALETTE.green} strokeWidth={6} />
      <path fill="none" d="M-14-34V-16M0-34 4-16M10-54 22-68" stroke="#FF7A66" strokeWidth={5} />
      <Star x={-8} y={-52} radius={22} color="#FF5548" />
      <StarFace x={-5} y={-52} scale={0.58} />
      <Wheel x={-36} y={-8} scale={0.5} />
      <Wheel x={35} y={-8} scale={0.5} />
    </Group>
  );
}

function FuelGauge({ x, y, needleAngle }: Point & { needleAngle: number }): ReactElement {
  return (
    <g>
      <Group x={x} y={y}>
        <path d="M-38 10V0A38 38 0 0 1 38 0V10Z" fill={PALETTE.white} />
        <g fill="none" strokeWidth={9} strokeLinecap="butt">
          <path d="M-28 0A28 28 0 0 1-14-24" stroke={PALETTE.coral} />
          <path d="M-14-24A28 28 0 0 1 14-24" stroke={PALETTE.gold} />
          <path d="M14-24A28 28 0 0 1 28 0" stroke={PALETTE.green} />
        </g>
        <path d="M-4 0 0-31 4 0Z" transform={`rotate(${needleAngle})`} fill={PALETTE.navy} />
        <circle r={5} fill={PALETTE.navy} />
      </Group>
    </g>
  );
}

export function FuelRace(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#2A1A7A', '#C2569F', '#FFC28A', '#FFC28A']} />
      <Starfield seed={24} height={150} starCount={36} />
      <Mountains y={262} height={70} color="#9A55B0" hasSnow={false} />
      <Gradient colors={['#514AA8', '#2F2878']}>
        <rect y={262} width={400} height={178} />
      </Gradient>
      <path d="M0 264H400" stroke={PALETTE.white} strokeWidth={7} />
      <path d="M0 264H400" stroke={PALETTE.coral} strokeWidth={7} strokeDasharray="20 20" strokeLinecap="butt" />
      <path d="M0 330H400" stroke={PALETTE.gold} strokeWidth={4} strokeDasharray="28 24" />
      <RaceCar x={190} y={302} />
      <Scooter x={120} y={424} scale={1.1} />
      <FuelGauge x={316} y={170} needleAngle={-76} />
      <FuelGauge x={250} y={382} needleAngle={76} />
    </SceneFrame>
  );
}
