import type { ReactElement } from 'react';
import { Astronaut } from '../../parts/characters/Astronaut';
import { SceneFrame } from '../../parts/core/frames';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';
import { Feather } from '../../parts/everyday/Feather';
import { Hammer } from '../../parts/everyday/Hammer';
import { ApolloLander } from '../../parts/landers/ApolloLander';
import { CrateredGround, Hills } from '../../parts/scenery/terrain';

export function HammerAndFeather(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#090B2B', '#241A66']} />
      <Glow x={0} y={110} radius={200} color={PALETTE.blue} opacity={0.4} />
      <Hills y={335} height={60} seed={2} color={PALETTE.darkMetal} />
      <CrateredGround y={335} depth={105} seed={5} craterCount={6} />
      <ApolloLander x={196} y={346} scale={0.42} />
      <Glow x={296} y={250} radius={110} color={PALETTE.violet} opacity={0.5} />
      {[116, 270, 340].map((x) => (
        <ellipse key={x} cx={x} cy={412} rx={26} ry={5} fill={PALETTE.shadow} fillOpacity={0.25} />
      ))}
      <Astronaut x={112} y={412} scale={2.05} pose="wave" />
      <path
        d="M262 196V224M280 184V224M332 196V222M350 184V218"
        stroke={PALETTE.cyan}
        strokeWidth={3}
        strokeOpacity={0.6}
      />
      <Hammer x={270} y={278} />
      <Feather x={340} y={278} />
      {[270, 340].map((x) => (
        <Arrow key={x} from={{ x, y: 340 }} to={{ x, y: 398 }} color={PALETTE.gold} width={6} />
      ))}
    </SceneFrame>
  );
}
