import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Astronaut } from '../../parts/characters/Astronaut';
import { Frame, SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Space } from '../../parts/core/sky';
import { MarsDesert, Mesa } from '../../parts/landers/sites/MarsDesert';
import { Cloud } from '../../parts/scenery/Cloud';
import { Bush, Tree } from '../../parts/scenery/plants';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { CrateredGround, Hills } from '../../parts/scenery/terrain';

const CHILD = { visor: 'clear', hairStyle: 'bob', skinTone: 'light' } as const;

/** The app stands the astronaut at (190, 386) and draws the needle from (314, 276). */
function WeighingScale(): ReactElement {
  return (
    <g>
      <ellipse cx={236} cy={408} rx={116} ry={8} fill={PALETTE.shadow} opacity={0.25} />
      <path d="M240 399H302Q314 399 314 387V320" fill="none" stroke={PALETTE.violet} strokeWidth={12} />
      <ShadedShape path="M146 386H234Q246 386 246 398V408H134V398Q134 386 146 386Z" color={PALETTE.purple} depth={5} />
      <rect x={142} y={383} width={96} height={7} rx={3.5} fill={PALETTE.lightMetal} />
      <Group x={314} y={276}>
        <circle r={60} fill={PALETTE.purple} />
        <circle r={52} fill={PALETTE.metal} />
        <circle cx={1.5} cy={1.5} r={50} fill={PALETTE.white} />
        {createRange(17).map((index) => (
          <Group key={index} rotation={-120 + index * 15}>
            <path d={index % 2 === 0 ? 'M0-45v9' : 'M0-45v3'} stroke={PALETTE.indigo} strokeWidth={2.6} />
          </Group>
        ))}
      </Group>
    </g>
  );
}

export function ScaleOnEarth(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#3D8BF0', '#9BDCFF', '#E6F8FF']} />
      <Cloud x={320} y={170} scale={0.9} />
      <Cloud x={130} y={220} scale={0.55} />
      <Hills y={350} height={34} seed={2} color="#6FD69A" />
      <Tree x={384} y={366} scale={0.8} />
      <Hills y={380} height={14} seed={3} />
      <Bush x={366} y={432} />
      <WeighingScale />
    </SceneFrame>
  );
}

export function ScaleOnMoon(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={12} tone="midnight" />
      <Earth x={340} y={156} radius={18} shading="half" />
      <CrateredGround y={340} seed={4} />
      <WeighingScale />
    </SceneFrame>
  );
}

export function ScaleOnMars(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#B5605F', '#F5A878', '#FFDDAA']} />
      <Glow x={330} y={156} radius={50} color={PALETTE.cream} />
      <circle cx={330} cy={156} r={10} fill={PALETTE.white} />
      <Mesa x={350} y={350} scale={0.9} />
      <Mesa x={110} y={350} scale={0.5} />
      <MarsDesert y={346} seed={5} />
      <WeighingScale />
    </SceneFrame>
  );
}

/** Jupiter has no ground, so the scale stands on a deck that hovers over the clouds. */
export function ScaleOnJupiter(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#3B2A7A', '#B9708A', '#F7C590', '#F7C590']} />
      {['#E39A6B', '#FBE0BC', '#C9714F'].map((color, row) =>
        createRange(4).map((column) => (
          <Cloud
            key={`${color}${column}`}
            x={column * 124 + (row % 2) * 40}
            y={372 + row * 42}
            scale={1.6}
            color={color}
          />
        )),
      )}
      {[150, 320].map((x) => (
        <g key={x}>
          <Glow x={x} y={432} radius={30} color={PALETTE.cyan} opacity={1} />
          <rect x={x - 14} y={414} width={28} height={14} rx={5} fill={PALETTE.darkMetal} />
        </g>
      ))}
      <rect x={112} y={404} width={248} height={15} rx={7.5} fill={PALETTE.lightMetal} />
      <WeighingScale />
    </SceneFrame>
  );
}

export function StandingAstronaut(): ReactElement {
  return (
    <Frame width={140} height={140}>
      <Astronaut x={70} y={136} {...CHILD} pose="stand" />
    </Frame>
  );
}

export function JumpingAstronaut(): ReactElement {
  return (
    <Frame width={140} height={140}>
      <Astronaut x={70} y={136} {...CHILD} pose="jump" />
    </Frame>
  );
}
