import type { ReactElement } from 'react';
import { Venus } from '../../parts/bodies/Venus';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { Cactus } from '../../parts/scenery/Cactus';
import { RadioDish } from '../../parts/scenery/instruments';
import { Hills, Mountains, Rock } from '../../parts/scenery/terrain';

function Waves({ color, ...transform }: TransformProps & { color: string }): ReactElement {
  return (
    <Group {...transform}>
      {createRange(6).map((index) => (
        <path
          fill="none"
          key={index}
          d={`M${index * 22} ${-10 - index * 3}q${9 + index * 2} ${10 + index * 3} 0 ${20 + index * 6}`}
          stroke={color}
          strokeWidth={4.5}
          opacity={1 - index * 0.08}
        />
      ))}
    </Group>
  );
}

export function RadarEcho(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#1B1B66', '#5A3AA8', '#E0679A', '#FFC27A']} />
      <Starfield seed={32} height={220} starCount={50} />
      <Venus x={322} y={160} radius={40} lightAngle={120} />
      <Mountains y={385} height={62} color="#A8508C" hasSnow={false} />
      <Hills y={405} height={22} color="#E8935C" />
      <RadioDish x={92} y={424} scale={1.45} elevation={42} />
      <Waves x={166} y={262} rotation={-38} color={PALETTE.gold} />
      <Waves x={284} y={222} rotation={138} scale={0.85} color={PALETTE.cyan} opacity={0.8} />
      <Cactus x={350} y={428} scale={0.8} />
      <Cactus x={290} y={408} scale={0.4} />
      <Rock x={230} y={430} color="#B8605C" scale={0.7} />
    </SceneFrame>
  );
}
