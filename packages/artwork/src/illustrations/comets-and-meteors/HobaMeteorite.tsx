import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Cloud } from '../../parts/scenery/Cloud';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Specks } from '../../parts/scenery/Specks';
import { Hills } from '../../parts/scenery/terrain';

const DIMPLES = [
  { x: 150, y: 312 },
  { x: 204, y: 304 },
  { x: 250, y: 314 },
  { x: 196, y: 322 },
  { x: 132, y: 356 },
  { x: 200, y: 366 },
  { x: 262, y: 354 },
];

function Acacia(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M0 0V-34L-24-62M0-34 26-64M0-34-2-66" fill="none" stroke="#7A4638" strokeWidth={6} />
      <ShadedShape path="M-62-60Q-56-80-28-80-4-98 26-82 58-82 64-60Z" color="#5DAF5A" />
    </Group>
  );
}

export function HobaMeteorite(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#2A7FE0', '#8FDBFF', '#FFF0C4', '#FFF0C4']} />
      <Cloud x={80} y={166} scale={0.8} />
      <Cloud x={330} y={140} scale={0.55} />
      <Hills y={264} height={26} color="#B5B58A" />
      <Hills y={280} height={10} seed={3} color="#EDC465" />
      <Acacia x={270} y={276} scale={1.15} />
      <Acacia x={140} y={274} scale={0.5} />
      <ellipse cx={200} cy={374} rx={240} ry={82} fill="#D99A5E" />
      <ellipse cx={200} cy={378} rx={204} ry={62} fill="#F0C08A" />
      <Specks seed={8} y={340} height={100} color="#B56A45" />
      <ellipse cx={210} cy={386} rx={122} ry={18} fill={PALETTE.shadow} fillOpacity={0.3} />
      <ShadedShape
        path="M98 326Q100 304 128 296L250 290Q292 296 302 320L306 366Q300 384 270 386L130 390Q100 386 96 368Z"
        color="#5E4658"
        depth={10}
      >
        <path d="M90 326 120 286H280L306 322Q260 340 200 338T90 326Z" fill="#94788A" />
        {DIMPLES.map(({ x, y }) => (
          <ellipse key={x} cx={x} cy={y} rx={14} ry={5} fill={PALETTE.deepShadow} fillOpacity={0.25} />
        ))}
        <path d="M108 328Q130 336 164 337" fill="none" stroke={PALETTE.lightMetal} strokeWidth={3} />
      </ShadedShape>
      <Person
        x={64}
        y={398}
        scale={1.1}
        pose="hold"
        skinTone="dark"
        hairStyle="puffs"
        outfit="dress"
        clothingColor={PALETTE.pink}
        expression="wonder"
      />
      <Person x={342} y={402} scale={1.08} pose="cheer" skinTone="dark" isMirrored clothingColor={PALETTE.green} />
    </SceneFrame>
  );
}
