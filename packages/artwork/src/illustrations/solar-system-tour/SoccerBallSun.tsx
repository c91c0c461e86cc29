import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Person } from '../../parts/characters/Person';
import { HANA } from '../../parts/characters/person-presets';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Clip, Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';
import { Cloud } from '../../parts/scenery/Cloud';
import { DAY_SKY_COLORS } from '../../parts/scenery/daylight';
import { Bush, Pine, Tree } from '../../parts/scenery/plants';
import { Bus } from '../../parts/scenery/vehicles';

const PENTAGON_PATH = 'M0-15 14-5 9 12H-9L-14-5Z';

function GlowingBall(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <ellipse cy={42} rx={40} ry={7} fill={PALETTE.shadow} opacity={0.2} />
      <Glow radius={100} color="#FFF08A" opacity={1} />
      <Clip shape={<circle r={42} />}>
        <Gradient colors={['#FFFBD9', PALETTE.gold]} direction="diagonal">
          <circle r={42} />
        </Gradient>
        <path d={PENTAGON_PATH} fill="#F5772A" />
        {createRange(5).map((index) => (
          <Group key={index} rotation={index * 72}>
            <path d="M0-14V-28M14-36 30-25" fill="none" stroke="#F5772A" strokeWidth={2} />
            <Group y={-41} rotation={180}>
              <path d={PENTAGON_PATH} fill="#F5772A" />
            </Group>
          </Group>
        ))}
      </Clip>
    </Group>
  );
}

function SeedCloseUp(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-18 30 12 84 20 30Z" fill={PALETTE.white} opacity={0.6} />
      <circle r={36} fill={PALETTE.navy} stroke={PALETTE.white} strokeWidth={5} />
      <Earth radius={19} lightAngle={170} />
    </Group>
  );
}

export function SoccerBallSun(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={DAY_SKY_COLORS} height={280} />
      <Cloud x={320} y={128} scale={0.8} />
      <Cloud x={40} y={110} scale={0.6} />
      <path d="M0 226Q50 190 110 186T260 226 400 206V300H0Z" fill="#9CE3B8" />
      <path d="M112 188V160" fill="none" stroke={PALETTE.white} strokeWidth={2.5} />
      <path d="M113 159 133 166 113 173Z" fill={PALETTE.blue} />
      <Gradient colors={['#7FE396', '#22A078']}>
        <path d="M0 250Q120 220 240 246T400 240V440H0Z" />
      </Gradient>
      <path
        d="M111 188C80 210 190 214 170 236S300 270 400 318V350H0V376H400V350C280 290 130 270 150 238S70 212 109 188Z"
        fill="#FFE9B8"
      />
      <Tree x={40} y={268} scale={0.62} />
      <Tree x={84} y={254} scale={0.4} color="#FF9BCB" />
      <Pine x={232} y={240} scale={0.36} />
      <Tree x={378} y={256} scale={0.5} />
      <Bus x={138} y={366} scale={0.62} />
      <Bus x={241} y={366} scale={0.62} color={PALETTE.coral} />
      <Arrow from={{ x: 90, y: 388 }} to={{ x: 292, y: 388 }} isDoubleHeaded width={3} />
      <GlowingBall x={46} y={340} scale={0.76} />
      <Person {...HANA} x={350} y={384} pose="hold" scale={1.35} isMirrored expression="wonder" />
      <SeedCloseUp x={298} y={226} />
      <circle cx={310} cy={311} r={2.4} fill={PALETTE.blue} />
      <Bush x={20} y={446} />
      <Bush x={390} y={446} />
    </SceneFrame>
  );
}
