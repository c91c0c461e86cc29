import type { ReactElement } from 'react';
import { EmperorPenguin } from '../../parts/animals/EmperorPenguin';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Sea } from '../../parts/scenery/terrain';
import { AuroraCurtain, OXYGEN_RED } from '../../parts/space-weather/AuroraCurtain';

function PenguinChick(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-10-1h6M5-1h6" fill="none" stroke={PALETTE.indigo} strokeWidth={4} />
      <ShadedShape path="M-17-3Q-29-24-13-42H13Q29-24 17-3Q0 2-17-3Z" color="#C4C9E8" />
      <circle cy={-47} r={16} fill="#3B4296" />
      <path d="M0-47C-6-60-18-48-11-39Q0-30 11-39C18-48 6-60 0-47Z" fill={PALETTE.white} />
      <path d="M-6-46h.1M6-46h.1" fill="none" stroke={PALETTE.night} strokeWidth={4} />
      <path d="M-3-43H3L0-38Z" fill={PALETTE.indigo} />
    </Group>
  );
}

export function SouthernLights(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={65} />
      <AuroraCurtain y={150} height={160} color="#FF6EC0" topColor={OXYGEN_RED} phase={0.4} />
      <AuroraCurtain y={222} height={120} phase={2.4} topColor="#FF6EC0" />
      <Sea y={308} depth={70} color="#1F6A9C" />
      <ShadedShape
        path="M290 318 300 280 356 276 366 294 400 290V318ZM0 316V286L44 282 58 316Z"
        color="#A8DCF5"
        depth={9}
      />
      <Gradient colors={['#E4FFF6', '#A9B0F0']}>
        <path d="M0 352 70 342 130 350 250 338 320 352 400 346V440H0Z" />
      </Gradient>
      <EmperorPenguin x={34} y={366} scale={0.42} />
      <EmperorPenguin x={346} y={368} scale={0.45} isMirrored />
      <EmperorPenguin x={378} y={362} scale={0.34} isMirrored />
      <ellipse cx={196} cy={414} rx={126} ry={9} fill={PALETTE.shadow} opacity={0.18} />
      <EmperorPenguin x={120} y={412} scale={1.4} />
      <EmperorPenguin x={272} y={412} scale={1.3} isMirrored />
      <PenguinChick x={198} y={418} scale={1.15} />
    </SceneFrame>
  );
}
