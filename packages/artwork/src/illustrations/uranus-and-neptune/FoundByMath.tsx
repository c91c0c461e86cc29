import type { ReactElement } from 'react';
import { Neptune } from '../../parts/bodies/Neptune';
import { Uranus } from '../../parts/bodies/Uranus';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Clip, Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';
import { OrbitPath } from '../../parts/diagram/OrbitPath';
import { Candle } from '../../parts/everyday/Candle';

function Chalkboard(): ReactElement {
  return (
    <g>
      <rect x={70} y={116} width={316} height={222} rx={10} fill="#C98555" />
      <Clip shape={<rect x={80} y={126} width={296} height={202} rx={4} />}>
        <rect x={80} y={126} width={296} height={202} fill="#17505E" />
        <Glow x={300} y={190} radius={130} color="#2F9C9A" opacity={0.5} />
        <OrbitPath x={140} y={300} radius={112} color={PALETTE.white} width={2} isDashed />
        <OrbitPath x={140} y={300} radius={208} color={PALETTE.white} width={2} isDashed />
        <path
          d="M100 178 146 146V178ZM138 178v-8h8M166 160q10-26 20 0t20 0"
          fill="none"
          stroke={PALETTE.cream}
          strokeWidth={1.8}
          strokeOpacity={0.6}
        />
        <circle cx={140} cy={300} r={13} fill={PALETTE.gold} />
      </Clip>
      <Uranus x={240} y={238} radius={17} hasRings={false} />
      <Arrow from={{ x: 260, y: 224 }} to={{ x: 282, y: 208 }} color={PALETTE.gold} />
      <Neptune x={316} y={186} radius={21} />
      <path d="M312 152C266 158 280 226 322 219S356 146 302 156" fill="none" stroke={PALETTE.pink} strokeWidth={3} />
      <path d="M66 338H390" fill="none" stroke="#8A4B3C" strokeWidth={8} />
      <path d="M290 331h20" fill="none" stroke={PALETTE.white} strokeWidth={5} />
    </g>
  );
}

export function FoundByMath(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#4A2260', '#A8506A']} />
      {createRange(10).map((index) => (
        <rect key={index} x={index * 42} width={18} height={400} fill={PALETTE.pink} fillOpacity={0.08} />
      ))}
      <rect y={396} width={400} height={44} fill="#4A2650" />
      <Chalkboard />
      <Person
        x={70}
        y={430}
        scale={1.5}
        age="adult"
        pose="point"
        outfit="robe"
        clothingColor="#4658C9"
        accessoryColor={PALETTE.white}
        skinTone="light"
        hairColor="#B57A45"
      />
      {[PALETTE.blue, PALETTE.coral, PALETTE.green].map((color, index) => (
        <Group key={color} x={226 + (index % 2) * 9} y={406 - index * 17}>
          <rect width={78} height={17} rx={4} fill={color} />
          <rect x={8} y={4} width={70} height={9} fill={PALETTE.cream} />
        </Group>
      ))}
      <Candle x={350} y={420} scale={0.75} />
      <path d="M134 412 178 404 196 424 148 432Z" fill={PALETTE.cream} />
    </SceneFrame>
  );
}
