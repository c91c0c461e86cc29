import type { ReactElement } from 'react';
import { Sun } from '../../parts/bodies/Sun';
import { SceneFrame } from '../../parts/core/frames';
import { getPolarPoint } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Sphere } from '../../parts/core/Sphere';
import { Inset } from '../../parts/diagram/Inset';
import { Cloud } from '../../parts/scenery/Cloud';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Hills, Sea } from '../../parts/scenery/terrain';

function Frog(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M0 6 62 16C110-10 40-22 0-20-110-20-100 26 30 22Z" fill="#1F9C6E" />
      {[-1, 1].map((side) => (
        <ellipse key={side} cx={side * 36} cy={-14} rx={18} ry={15} fill="#4FBF4F" />
      ))}
      <ShadedShape path="M-30 0Q-38-26-36-44C-34-72 34-72 36-44Q38-26 30 0Z" color="#7ADB5C" />
      <ellipse cy={-14} rx={19} ry={15} fill="#EAFAC0" />
      {[-20, 20].map((x) => (
        <g key={x}>
          <circle cx={x} cy={-65} r={13} fill="#7ADB5C" />
          <circle cx={x} cy={-66} r={8.5} fill={PALETTE.white} />
          <circle cx={x} cy={-68} r={4.5} fill={PALETTE.navy} />
          <circle cx={x * 1.3} cy={-45} r={4.5} fill={PALETTE.pink} />
          <path fill="none" d={`M${x}-18V2m-7 2 7-4 7 4`} stroke="#3FA84A" strokeWidth={5} />
        </g>
      ))}
      <path fill="none" d="M-15-46Q0-33 15-46" stroke={PALETTE.navy} strokeWidth={2.5} />
    </Group>
  );
}

function Reeds(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path fill="none" d="M0 0Q-4-60 2-110M14 0Q16-50 28-84M-8 0Q-12-40-26-66" stroke="#1A8A6B" strokeWidth={4} />
      <path d="M1-96 3-120M25-76 31-96" stroke="#8A5240" strokeWidth={10} />
    </Group>
  );
}

function Molecule(): ReactElement {
  return (
    <g>
      {[30, 150, 270].map((angle) => {
        const atom = getPolarPoint(27, angle);
        return (
          <g key={angle}>
            <path d={`M0 0 ${atom.x} ${atom.y}`} stroke={PALETTE.white} strokeWidth={5} />
            <Sphere {...atom} radius={10} color={angle === 270 ? PALETTE.coral : PALETTE.cream} />
          </g>
        );
      })}
      <Sphere radius={14} color={PALETTE.indigo} />
    </g>
  );
}

export function LifeRecipe(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#4FB0F5', '#D0F2FF', '#D0F2FF']} />
      <Cloud x={70} y={110} />
      <Cloud x={340} y={126} scale={0.7} />
      <Hills y={312} height={36} color="#6FD68F" />
      <Sea y={318} depth={122} color="#35B5DC" />
      <Frog x={200} y={388} scale={1.45} />
      <Reeds x={28} y={440} />
      <Reeds x={374} y={444} isMirrored />
      <Inset x={72} y={188} radius={44} color="#FF9A4F">
        <Sun radius={26} />
      </Inset>
      <Inset x={200} y={162} radius={44} color={PALETTE.violet}>
        <Molecule />
      </Inset>
      <Inset x={328} y={188} radius={44} color="#2450C9">
        <ShadedShape path="M0-31C36 8 22 29 0 29S-36 8 0-31Z" color={PALETTE.cyan} />
      </Inset>
    </SceneFrame>
  );
}
