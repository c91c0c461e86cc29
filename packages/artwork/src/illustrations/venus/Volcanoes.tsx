import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Cloud } from '../../parts/scenery/Cloud';
import { Mountains } from '../../parts/scenery/terrain';
import { CloudLayer } from './parts/CloudLayer';
import { RockyPlain } from './parts/RockyPlain';

const LAVA_PATH = 'M208 226Q200 250 180 264T168 300 120 336 176 372 130 440M222 226Q232 254 258 268T296 318';

function ShieldVolcano(): ReactElement {
  return (
    <g>
      <Glow x={214} y={216} radius={120} color={PALETTE.cream} />
      <path d="M-10 336Q120 290 184 222H244Q300 290 420 330V350H-10Z" fill="#853A45" />
      <path d="M226 222H244Q300 290 420 330V350H290Q250 290 226 222Z" fill="#5E2A4A" />
      <path d="M150 272l-44 34M206 282l-4 36M92 318l-30 12" fill="none" stroke="#A8524A" strokeWidth={4} />
      <ellipse cx={214} cy={222} rx={31} ry={7} fill={PALETTE.gold} />
    </g>
  );
}

export function Volcanoes(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#C9552F', '#F08A35', '#FFC65C', '#FFC65C']} />
      <CloudLayer y={128} color="#E57E38" isOverhead />
      <CloudLayer y={90} color="#C45C35" isOverhead />
      <CloudLayer y={44} color="#9C4238" isOverhead />
      <Mountains y={316} height={62} peakCount={4} seed={6} hasSnow={false} color="#D9793F" />
      <Cloud x={272} y={184} scale={0.8} color="#B5655A" />
      <Cloud x={230} y={210} scale={0.5} color="#C9785A" />
      <ShieldVolcano />
      <RockyPlain y={344} />
      <path d={LAVA_PATH} fill="none" stroke={PALETTE.orange} strokeWidth={26} opacity={0.3} />
      <path d={LAVA_PATH} fill="none" stroke="#FF6B35" strokeWidth={13} />
      <path d={LAVA_PATH} fill="none" stroke={PALETTE.gold} strokeWidth={5} />
    </SceneFrame>
  );
}
