import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { LIVERY } from '../../parts/rockets/livery';
import { Soyuz } from '../../parts/rockets/Soyuz';
import { Cloud } from '../../parts/scenery/Cloud';
import { Locomotive } from '../../parts/scenery/Locomotive';
import { Bush } from '../../parts/scenery/plants';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Hills, Rock } from '../../parts/scenery/terrain';

function Camel(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-22-26-24 0M-14-26-12 0M10-26 8 0M17-26 20 0M-28-40-33-26" stroke="#8A4E48" strokeWidth={5} />
      <ShadedShape
        path="M-29-36Q-28-48-22-50-16-70-8-50H-2Q6-70 13-48 26-40 27-58 26-72 38-70L50-65Q53-57 40-57 40-28 18-24-4-18-24-24Z"
        color="#B8744E"
        depth={3}
      />
      <circle cx={38} cy={-65} r={1.5} fill={PALETTE.night} />
      <path d="M30-69 28-74" stroke="#8A4E48" strokeWidth={3} />
    </Group>
  );
}

function Flatcar(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path
        d="M30-16 50-44 70-16 100-44 130-16 160-50 190-16 212-50V-16"
        fill="none"
        stroke="#2B7F78"
        strokeWidth={5}
      />
      <rect y={-20} width={284} height={9} rx={3} fill={PALETTE.indigo} />
      {[16, 34, 52, 124, 142, 160, 230, 248, 266].map((x) => (
        <circle key={x} cx={x} cy={-7} r={7} fill={LIVERY.carbon} />
      ))}
    </Group>
  );
}

export function SoyuzTrain(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#4B3AB8', '#E07AB0', '#FFC27A', '#FFE9A8']} />
      <Glow x={120} y={206} radius={170} color={PALETTE.gold} />
      <circle cx={120} cy={206} r={46} fill={PALETTE.cream} />
      <Cloud x={300} y={168} scale={0.8} color="#FFD0C4" />
      <Cloud x={46} y={206} scale={0.55} color="#FFDCC4" />
      <Hills y={306} height={16} color="#E39A7E" seed={2} />
      <Hills y={330} height={5} color="#F2B877" />
      <path d="M0 338H400" stroke="#8A4E48" strokeWidth={7} strokeDasharray="7 9" strokeLinecap="butt" />
      <path d="M0 334H400" stroke={PALETTE.indigo} strokeWidth={3} />
      <Flatcar x={92} y={333} />
      <Locomotive x={48} y={333} scale={0.84} isMirrored />
      <Soyuz x={96} y={274} rotation={90} scale={6} />
      <Camel x={96} y={424} scale={1.05} />
      <Camel x={190} y={420} scale={0.68} />
      <Rock x={330} y={404} scale={0.7} color="#C4806A" />
      <Bush x={372} y={426} scale={0.7} color="#B59A55" />
      <Bush x={268} y={376} scale={0.4} color="#B59A55" />
    </SceneFrame>
  );
}
