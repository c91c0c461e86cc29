import type { ReactElement } from 'react';
import { scatterPoints } from '../../parts/bodies/shapes';
import { createRange } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sphere } from '../../parts/core/Sphere';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Ball } from './parts/Ball';
import { CenteredFrame } from './parts/CenteredFrame';
import { Eye } from './parts/Eye';
import { MirroredPair } from '../../parts/core/MirroredPair';
import { RadialCopies } from './parts/RadialCopies';
import { Specks } from './parts/Specks';

export function ColdVirus(): ReactElement {
  const rosette = (
    <g>
      <RadialCopies count={5}>
        <Ball y={-16} radius={10} color={PALETTE.green} />
      </RadialCopies>
      <Ball radius={8} color={PALETTE.gold} />
    </g>
  );
  return (
    <CenteredFrame>
      <RadialCopies count={26}>
        <Ball x={79} radius={11} color={PALETTE.blue} />
      </RadialCopies>
      <circle r={78} fill="#2A4FC0" />
      <RadialCopies count={20}>
        <Ball x={67} radius={11} color={PALETTE.sky} />
      </RadialCopies>
      <RadialCopies count={15}>
        <Ball x={49} radius={11} color={PALETTE.sky} />
        <Ball x={30} radius={9} color={PALETTE.sky} />
      </RadialCopies>
      <RadialCopies count={5}>
        <g transform="translate(0 -60) scale(1 0.8)">{rosette}</g>
      </RadialCopies>
      {rosette}
    </CenteredFrame>
  );
}

export function Coronavirus(): ReactElement {
  return (
    <CenteredFrame>
      <RadialCopies count={16}>
        <path d="M60-2 82-6V6L60 2Z" fill="#E0506A" />
        <Ball x={84} y={-4} radius={6} color={PALETTE.coral} />
        <Ball x={84} y={4} radius={6} color={PALETTE.coral} />
      </RadialCopies>
      <Sphere radius={64} color={PALETTE.metal}>
        <Specks count={40} radius={96} speckRadius={4} color={PALETTE.orange} />
      </Sphere>
      {scatterPoints(3, 10, 54).map(({ x, y, weight }) => (
        <Group key={x} x={x} y={y} rotation={weight * 90}>
          <RadialCopies count={3}>
            <Ball y={-5} radius={5.5} color={PALETTE.coral} />
          </RadialCopies>
        </Group>
      ))}
    </CenteredFrame>
  );
}

export function Phage(): ReactElement {
  return (
    <CenteredFrame>
      <MirroredPair>
        <path
          d="M10 54 46 30 70 78M10 56 34 44 48 88M6 58 18 58 22 88"
          fill="none"
          stroke={PALETTE.cyan}
          strokeWidth={4}
        />
      </MirroredPair>
      <rect x={-6} y={-14} width={12} height={68} fill={PALETTE.blue} />
      {createRange(7).map((index) => (
        <path key={index} d={`M-7 ${index * 8}H7`} stroke={PALETTE.sky} strokeWidth={6} />
      ))}
      <path d="M-13-9H13M-15 56H15" stroke={PALETTE.gold} strokeWidth={7} />
      <ShadedShape path="M0-90 33-72V-32L0-12-33-32V-72Z" color={PALETTE.violet} depth={7}>
        <path d="M0-72 20-38H-20Z" fill="#BFA9FF" />
        <path
          d="M0-90V-72L20-38H-20L0-72M-33-72H33L20-38 0-12-20-38ZM-33-32-20-38M33-32 20-38"
          fill="none"
          stroke="#DDD2FF"
          strokeWidth={1.6}
        />
      </ShadedShape>
    </CenteredFrame>
  );
}

function Cilia({ path, color, length }: { path: string; color: string; length: number }): ReactElement {
  return (
    <path d={path} fill="none" stroke={color} strokeWidth={length * 2} strokeDasharray="1.6 5" strokeLinecap="butt" />
  );
}

export function Bacterium(): ReactElement {
  const outline = 'M-36-24H36a24 24 0 0 1 0 48H-36a24 24 0 0 1 0-48Z';
  return (
    <CenteredFrame>
      <RadialCopies count={2}>
        <path
          d="M56-8Q72-26 78-10T96-20M40 20Q48 46 64 38T90 52M10-22Q10-46 28-42T50-58"
          fill="none"
          stroke="#B9F27C"
          strokeWidth={3}
        />
      </RadialCopies>
      <Cilia path={outline} color="#B9F27C" length={8} />
      <ShadedShape path={outline} color="#7ED957" depth={6}>
        <Specks count={60} radius={60} speckRadius={2} color="#3FA34D" />
        <path
          d="M-34 2C-30-22-8 20 0-2S30-16 32 0 8 12-4-6-38 20-34 2Z"
          fill="none"
          stroke={PALETTE.cream}
          strokeWidth={3}
        />
      </ShadedShape>
    </CenteredFrame>
  );
}

export function RedBloodCell(): ReactElement {
  return (
    <CenteredFrame>
      <ShadedShape path="M-90 0a90 74 0 1 0 180 0 90 74 0 1 0-180 0Z" color="#FF5468" depth={11}>
        <ellipse cx={-3} cy={-6} rx={50} ry={36} fill="#C22F55" />
        <ellipse cx={2} cy={0} rx={44} ry={30} fill="#E8435F" />
        <path d="M-72-18Q-60-52-22-59" fill="none" stroke="#FFA9B0" strokeWidth={7} />
      </ShadedShape>
    </CenteredFrame>
  );
}

export function CloudDroplet(): ReactElement {
  return (
    <CenteredFrame>
      <Sphere radius={80} color={PALETTE.sky}>
        <Glow x={26} y={34} radius={80} color={PALETTE.cyan} opacity={1} />
        <path d="M-74-14Q-68-52-34-68M-12-76h1" fill="none" stroke={PALETTE.white} strokeWidth={12} />
        <path d="M62 30Q52 56 26 64" fill="none" stroke="#D9FBFF" strokeWidth={6} />
      </Sphere>
    </CenteredFrame>
  );
}

export function Pollen(): ReactElement {
  return (
    <CenteredFrame>
      <RadialCopies count={20}>
        <path d="M62-11 90 0 62 11Z" fill="#F5A623" />
      </RadialCopies>
      <Sphere radius={68} color={PALETTE.gold}>
        {scatterPoints(2, 30, 92).map(({ x, y }) => (
          <g key={x}>
            <circle cx={x} cy={y} r={9} fill="#F09A1F" />
            <circle cx={x * 1.05 - 1} cy={y * 1.05 - 1} r={4.5} fill={PALETTE.cream} />
          </g>
        ))}
      </Sphere>
    </CenteredFrame>
  );
}

export function Paramecium(): ReactElement {
  const outline = 'M-90 4C-90-30-44-38-6-26 26-16 44-32 68-26 98-18 98 18 60 26 10 36-90 48-90 4Z';
  return (
    <CenteredFrame>
      <Cilia path={outline} color={PALETTE.cyan} length={8} />
      <ShadedShape path={outline} color="#6FE3CB" depth={6}>
        <Specks count={60} radius={90} speckRadius={4} color="#2FAF9F" />
        <ellipse cx={-10} cy={4} rx={21} ry={13} fill={PALETTE.violet} />
        <Ball x={26} y={10} radius={7} color={PALETTE.gold} />
        <MirroredPair>
          <Group x={60}>
            <RadialCopies count={7}>
              <path d="M0 0H13" stroke={PALETTE.white} strokeWidth={3} />
            </RadialCopies>
            <circle r={7} fill={PALETTE.white} />
          </Group>
        </MirroredPair>
      </ShadedShape>
    </CenteredFrame>
  );
}

function WaterBearLeg({ x, color }: { x: number; color: string }): ReactElement {
  return (
    <Group x={x} y={16}>
      <path d="M-5 28-7 37M1 30V39M6 28 9 36" stroke={PALETTE.cream} strokeWidth={2.4} />
      <ShadedShape path="M-13 0H13L10 24Q0 36-10 24Z" color={color} />
    </Group>
  );
}

export function WaterBear(): ReactElement {
  return (
    <CenteredFrame>
      {[-56, -20, 16, 50].map((x) => (
        <WaterBearLeg key={x} x={x} color="#D97F8C" />
      ))}
      {[-70, -34, 2, 36].map((x) => (
        <WaterBearLeg key={x} x={x} color="#FFB3A7" />
      ))}
      <rect x={70} y={-8} width={20} height={20} rx={7} fill="#E88A94" />
      <ellipse cx={86} cy={2} rx={2.5} ry={6} fill="#8A3A66" />
      <ShadedShape
        path="M-90 2Q-90-30-58-34-44-46-24-41-6-50 12-42 32-45 44-34 80-32 80 2 78 28 44 28-10 38-60 30-90 28-90 2Z"
        color="#FFB3A7"
        depth={6}
      >
        <path
          d="M-58-34Q-48-4-54 26M-24-41Q-14-4-18 30M12-42Q22-4 18 30M44-34Q36-4 44 24"
          fill="none"
          stroke="#E88A94"
          strokeWidth={3}
        />
      </ShadedShape>
      <Eye x={60} y={-10} radius={5} />
    </CenteredFrame>
  );
}
