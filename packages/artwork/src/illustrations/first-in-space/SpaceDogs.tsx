import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Clip } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Starfield } from '../../parts/core/sky';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { EarthHorizon } from '../../parts/spacecraft/EarthHorizon';
import { Porthole } from '../../parts/spacecraft/Porthole';
import { StationInterior } from '../../parts/spacecraft/StationInterior';

function Dog({
  suitColor,
  patchColor,
  ...transform
}: TransformProps & { suitColor: string; patchColor: string }): ReactElement {
  return (
    <Group {...transform}>
      <ellipse rx={46} ry={6} fill={PALETTE.shadow} opacity={0.3} />
      <path d="M-26-14Q-52-20-46-46" fill="none" stroke={PALETTE.cream} strokeWidth={9} />
      <ellipse cy={-13} rx={37} ry={14} fill="#EBD9C8" />
      <ShadedShape path="M-27-8Q-32-50-16-70H16Q32-50 27-8Z" color={suitColor} depth={6}>
        <path d="M-30-44H30" stroke={PALETTE.white} strokeWidth={4} />
        <circle cy={-44} r={5} fill={PALETTE.gold} />
      </ShadedShape>
      <path d="M-12-26V-5H-16M12-26V-5H16" fill="none" stroke={PALETTE.cream} strokeWidth={12} />
      <rect x={-23} y={-70} width={46} height={12} rx={6} fill={PALETTE.metal} />
      <Group y={-90} rotation={7}>
        <path d="M-27-6Q-38-30-28-44-12-38-7-22ZM27-6Q38-30 28-44 12-38 7-22Z" fill={patchColor} />
        <path d="M-25-18-26-34-15-24ZM25-18 26-34 15-24Z" fill={PALETTE.pink} />
        <Clip shape={<ellipse rx={30} ry={27} />}>
          <circle r={31} fill={PALETTE.cream} />
          <path d="M-8-28Q0 4-32 14V-28ZM8-28Q0 4 32 14V-28Z" fill={patchColor} />
        </Clip>
        {[-13, 13].map((x) => (
          <g key={x}>
            <circle cx={x} cy={-4} r={4.2} fill={PALETTE.night} />
            <circle cx={x - 1.3} cy={-5.5} r={1.5} fill={PALETTE.white} />
          </g>
        ))}
        <ellipse cy={12} rx={15} ry={12} fill={PALETTE.white} />
        <path d="M-5 16V22a5 5 0 0 0 10 0V16Z" fill={PALETTE.coral} />
        <path d="M-9 14Q-4 19 0 13 4 19 9 14M0 8V13" fill="none" stroke={PALETTE.night} strokeWidth={1.8} />
        <ellipse cy={6} rx={5.6} ry={4} fill={PALETTE.night} />
      </Group>
    </Group>
  );
}

export function SpaceDogs(): ReactElement {
  return (
    <SceneFrame>
      <StationInterior colors={['#3B3FB0', '#8A66E8']} />
      <Porthole x={200} y={206} radius={104}>
        <Group x={-100} y={-100}>
          <Starfield seed={4} width={200} height={200} starCount={40} />
        </Group>
        <EarthHorizon y={-34} scale={0.62} />
      </Porthole>
      <Dog x={108} y={400} scale={1.42} suitColor={PALETTE.coral} patchColor="#F5DDB4" />
      <Dog x={292} y={400} scale={1.42} isMirrored suitColor={PALETTE.green} patchColor="#B5774E" />
    </SceneFrame>
  );
}
