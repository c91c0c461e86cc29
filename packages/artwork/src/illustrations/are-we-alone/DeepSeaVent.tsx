import type { ReactElement } from 'react';
import { getBlobPath, scatterPoints } from '../../parts/bodies/shapes';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Inset } from '../../parts/diagram/Inset';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Hills, Mountains } from '../../parts/scenery/terrain';

function Submarine(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Gradient colors={['#FFF3B0B0', '#FFF3B000']} direction="horizontal">
        <path d="M44-4 190-30V76L44 10Z" />
      </Gradient>
      <path d="M-40 0-62-18V18Z" fill={PALETTE.orange} />
      <path fill="none" d="M0-36V-50H10" stroke={PALETTE.orange} strokeWidth={5} />
      <rect x={-16} y={-40} width={30} height={20} rx={6} fill={PALETTE.orange} />
      <ShadedShape path="M-50 0C-50-38 50-38 50 0S-50 38-50 0Z" color={PALETTE.gold} />
      {[-24, 0, 24].map((x) => (
        <circle key={x} cx={x} cy={-2} r={8} fill={PALETTE.sky} stroke={PALETTE.cream} strokeWidth={3} />
      ))}
    </Group>
  );
}

function Chimney(): ReactElement {
  return (
    <g>
      {createRange(9).map((index) => (
        <path
          key={index}
          d={getBlobPath({ seed: index, x: 196 + 9 * Math.sin(index), y: 296 - index * 22, radius: 12 + index * 3.5 })}
          fill="#1A1547"
          opacity={0.85 - index * 0.08}
        />
      ))}
      <Glow x={196} y={308} radius={50} color={PALETTE.orange} />
      <ShadedShape
        path="M146 440 166 384 172 350 182 338 186 308H208L212 346 222 366 232 344H244L250 400 270 440Z"
        color="#8A62A8"
        depth={12}
      >
        <path fill="none" d="M196 312 192 350 200 372 188 410" stroke={PALETTE.orange} strokeWidth={3} />
      </ShadedShape>
    </g>
  );
}

function TubeWorms(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      {createRange(6).map((index) => (
        <Group key={index} x={index * 9} rotation={index * 9 - 22} scale={0.8 + (index % 3) * 0.2}>
          <path fill="none" d="M0 0Q-5-24 0-46" stroke={PALETTE.cream} strokeWidth={6} />
          <path d="M0-47 3-60" stroke="#FF4560" strokeWidth={8} />
        </Group>
      ))}
    </Group>
  );
}

function Microbe({ color, ...transform }: TransformProps & { color: string }): ReactElement {
  return (
    <Group {...transform}>
      <path fill="none" d="M-18 0q-6-8-11 0t-11 0" stroke={color} strokeWidth={2} />
      <rect
        x={-20}
        y={-10}
        width={40}
        height={20}
        rx={10}
        fill={color}
        stroke={color}
        strokeWidth={6}
        strokeDasharray="0 7"
      />
      <path d="M-10 0H12" stroke={PALETTE.white} strokeWidth={6} strokeDasharray="1 9" opacity={0.7} />
    </Group>
  );
}

export function DeepSeaVent(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#0A1F5C', '#0F4F8A', '#127C94']} />
      {scatterPoints(8, 36, 200).map(({ x, y, weight }) => (
        <circle
          key={x}
          cx={200 + x}
          cy={220 + y}
          r={1 + weight * 3}
          fill="none"
          stroke={PALETTE.cyan}
          strokeOpacity={0.35}
        />
      ))}
      <Mountains y={410} height={80} color="#1A4A85" hasSnow={false} />
      <Hills y={428} height={20} color="#3A3585" />
      <Chimney />
      <Submarine x={80} y={226} rotation={24} />
      <TubeWorms x={76} y={438} />
      <TubeWorms x={322} y={440} scale={0.9} />
      <Inset x={312} y={196} radius={66} color="#E0FAF0" target={{ x: 238, y: 350 }}>
        <Microbe x={-14} y={-32} rotation={-15} color={PALETTE.coral} />
        <Microbe x={30} y={4} rotation={70} color={PALETTE.violet} />
        <Microbe x={-20} y={28} rotation={200} color="#1FB58A" />
        <Microbe x={-26} y={-2} scale={0.5} color={PALETTE.orange} />
      </Inset>
    </SceneFrame>
  );
}
