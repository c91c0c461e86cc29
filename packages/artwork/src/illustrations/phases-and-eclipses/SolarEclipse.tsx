import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { createRandom, createRange } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Sparkle, Starfield } from '../../parts/core/sky';
import { Hills } from '../../parts/scenery/terrain';

function EclipsedSun(): ReactElement {
  const random = createRandom(4);
  return (
    <Group x={222} y={200}>
      <Glow radius={170} color="#BFD8FF" />
      {createRange(18).map((index) => (
        <Group key={index} rotation={index * 20}>
          <Gradient direction="horizontal" colors={['#FFFFFFDD', '#FFFFFF00']}>
            <path d={`M48-20Q76-6 ${96 + random() * 42} 0 76 6 48 20Z`} />
          </Gradient>
        </Group>
      ))}
      <circle r={61} fill={PALETTE.white} />
      <circle r={58} fill={PALETTE.night} />
      <Glow x={42} y={-42} radius={38} color={PALETTE.cream} opacity={1} />
      <Sparkle x={42} y={-42} radius={26} />
    </Group>
  );
}
/** Positioned on the face of a standing child. */
function EclipseGlasses(): ReactElement {
  return (
    <Group x={1.4} y={-79.5}>
      <rect x={-19} y={-6.5} width={37} height={13} rx={3} fill={PALETTE.white} />
      <path d="M-14-3.5h11v7h-11ZM3-3.5h11v7H3Z" fill={PALETTE.night} />
    </Group>
  );
}

function Pyramid(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-60 0 0-62 60 0Z" fill="#8A4C8C" />
      <path d="M18 0 0-62 60 0Z" fill="#5E3580" />
    </Group>
  );
}

export function SolarEclipse(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#10124A', '#1F2478', '#4A3A9E', '#FF9A62', '#FFC83D']} />
      <Starfield seed={44} starCount={22} height={230} />
      <EclipsedSun />
      <Pyramid x={344} y={364} scale={0.7} />
      <Pyramid x={274} y={366} />
      <Hills y={368} height={14} seed={2} color="#A85C80" />
      <Hills y={412} height={26} seed={5} color="#6E3D80" />
      <Group x={66} y={420} scale={1.35}>
        <Person pose="cheer" hairStyle="curly" skinTone="brown" clothingColor={PALETTE.green} />
        <EclipseGlasses />
      </Group>
      <Group x={150} y={426} scale={1.15}>
        <Person expression="wonder" hairStyle="long" outfit="dress" clothingColor={PALETTE.gold} />
        <EclipseGlasses />
      </Group>
    </SceneFrame>
  );
}
