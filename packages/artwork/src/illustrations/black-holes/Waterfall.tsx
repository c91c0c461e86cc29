import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { RubberDuck } from '../../parts/everyday/RubberDuck';
import { Cloud } from '../../parts/scenery/Cloud';
import { Pine } from '../../parts/scenery/plants';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Mountains } from '../../parts/scenery/terrain';

function Kayak(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Person y={4} pose="sit" hairStyle="cap" skinTone="brown" outfit="winter-coat" clothingColor={PALETTE.orange} />
      <ShadedShape path="M-62-16Q0-4 66-16 48 12 0 12T-62-16Z" color="#F0435A" />
      <path d="M42-50-6 12" stroke={PALETTE.cream} strokeWidth={4} />
      <path d="M48-58 40-47M-4 10-14 22" stroke={PALETTE.gold} strokeWidth={11} />
      <path fill="none" d="M-66 14q12 6 24 0M14 18q14 6 28 0" stroke={PALETTE.white} strokeWidth={3} />
    </Group>
  );
}

function River(): ReactElement {
  return (
    <g>
      <ShadedShape path="M0 300H270L296 440H0Z" color="#8A5A8C" depth={12}>
        <path fill="none" d="M0 372q80-14 140 4t140-4M0 408q80 14 150 0t140 6" stroke="#6A407C" strokeWidth={7} />
      </ShadedShape>
      <Gradient colors={['#6FDCF5', '#3B9BF0', '#3A2FA8']} direction="diagonal">
        <path d="M0 244H290Q366 244 372 340L378 440H276L270 360Q268 322 230 322H0Z" />
      </Gradient>
      {createRange(5).map((index) => (
        <path
          fill="none"
          key={index}
          d={`M${226 - index * 3} ${256 + index * 14}H${286 - index * 11}Q${354 - index * 18} ${256 + index * 14} ${358 - index * 19} ${340 + index * 5}l4 80`}
          stroke={PALETTE.white}
          strokeWidth={2.5}
          strokeDasharray={`${30 + index * 6} 16`}
          opacity={0.6}
        />
      ))}
      <path d="M0 324H232" stroke="#3DBE84" strokeWidth={9} />
      <path d="M214 212V244L196 322" fill="none" stroke="#F0284A" strokeWidth={5} strokeDasharray="9 9" />
    </g>
  );
}

export function Waterfall(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#4FA8F5', '#C4ECFF', '#7A6BD6', '#1B0F55']} />
      <Cloud x={70} y={146} scale={0.8} />
      <Cloud x={340} y={160} scale={0.6} />
      <Mountains y={240} height={80} color="#8F9BE0" depth={4} />
      <Gradient colors={['#8F9BE0', PALETTE.deepShadow]}>
        <rect y={240} width={400} height={200} />
      </Gradient>
      <path d="M0 220Q150 212 296 246H0Z" fill="#3DBE84" />
      <Pine x={20} y={234} scale={0.7} />
      <Pine x={146} y={236} scale={0.5} />
      <River />
      <Kayak x={92} y={288} isMirrored />
      <RubberDuck x={286} y={272} rotation={18} scale={0.48} />
      <Cloud x={290} y={452} scale={0.8} color="#C9D6FF" />
      <Cloud x={366} y={448} scale={0.8} color="#C9D6FF" />
    </SceneFrame>
  );
}
