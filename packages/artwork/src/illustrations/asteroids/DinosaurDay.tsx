import type { ReactElement } from 'react';
import { Meteor } from '../../parts/bodies/Meteor';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Cloud } from '../../parts/scenery/Cloud';
import { darkenColor, lightenColor } from '../../parts/scenery/colors';
import { Palm } from '../../parts/scenery/plants';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Specks } from '../../parts/scenery/Specks';
import { Hills, Mountains, Sea } from '../../parts/scenery/terrain';

function Sauropod({ color, ...transform }: TransformProps & { color: string }): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-22-40H-2L0-3H-16ZM26-50H46L52-3H35Z" fill={darkenColor(color, 0.4)} />
      <ShadedShape
        color={color}
        depth={5}
        path="M-122-52C-70-40-62-88-6-86 30-86 38-92 42-148 42-172 62-176 80-176 96-174 94-158 80-154 62-150 68-130 64-100 62-66 48-48 30-38V0H11L8-30H-22L-26 0H-45V-36C-74-28-104-32-122-52Z"
      >
        <Specks
          seed={3}
          x={-46}
          y={-82}
          width={76}
          height={26}
          count={14}
          maxRadius={5}
          color={lightenColor(color, 0.5)}
        />
      </ShadedShape>
      <circle cx={67} cy={-166} r={4.6} fill={PALETTE.white} />
      <circle cx={68.5} cy={-167} r={2.4} fill={PALETTE.navy} />
    </Group>
  );
}

function Fern(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      {[-56, -28, 0, 28, 56].map((rotation) => (
        <Group key={rotation} rotation={rotation}>
          {createRange(7).map((index) => (
            <path
              d={`M${index * 1.5 - 12} ${-24 - index * 8}L0 ${-18 - index * 8} ${12 - index * 1.5} ${-24 - index * 8}`}
              fill="none"
              stroke="#1B8A7C"
              strokeWidth={4.5}
              key={index}
            />
          ))}
        </Group>
      ))}
    </Group>
  );
}

export function DinosaurDay(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#4A2680', '#E0607A', '#FFB45E', '#FFE29A']} />
      <Cloud x={50} y={190} scale={0.8} color="#FFB79E" />
      <Glow x={296} y={200} radius={110} color={PALETTE.cream} />
      <Meteor x={296} y={200} radius={16} tailAngle={-48} tailLength={150} />
      <Mountains y={352} height={70} color="#C0688A" hasSnow={false} />
      <Sea y={346} color="#E8958A" />
      <Hills y={392} height={28} color="#3F7F78" />
      <Palm x={368} y={390} scale={1.05} color="#1F7070" />
      <Sauropod x={122} y={402} scale={1.15} color="#46BFA0" />
      <Sauropod x={268} y={410} scale={0.58} color="#9B7BFF" />
      <Hills y={434} height={22} seed={4} color="#1F4F62" />
      <Fern x={26} y={452} />
      <Fern x={364} y={458} />
    </SceneFrame>
  );
}
