import type { ReactElement } from 'react';
import { getBlobPath } from '../../parts/bodies/shapes';
import { Mottling } from '../../parts/bodies/surface';
import { SceneFrame } from '../../parts/core/frames';
import { createRange, getPolarPoint } from '../../parts/core/geometry';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Inset } from '../../parts/diagram/Inset';
import { MarsRover } from '../../parts/landers/MarsRover';
import { Hills, Mountains, Rock } from '../../parts/scenery/terrain';

function LeopardSpots(): ReactElement {
  return (
    <g>
      <Mottling seed={3} count={50} maxRadius={9} color="#A8452F" opacity={0.5} />
      <path fill="none" d="M-70-34Q-20-70 30-66M-50 62Q10 50 66 36" stroke="#FFE9D0" strokeWidth={13} />
      {createRange(17).map((index) => (
        <path
          key={index}
          d={getBlobPath({
            seed: index,
            ...getPolarPoint(Math.sqrt(index) * 14, index * 137.5),
            radius: 5 + (index % 3) * 1.6,
            roughness: 0.4,
          })}
          fill="#F5DCA8"
          stroke="#47203F"
          strokeWidth={2.5}
        />
      ))}
    </g>
  );
}

export function SpottedRock(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#C9707A', '#F5B088', '#FFE0B0']} />
      <Glow x={70} y={150} radius={60} color={PALETTE.white} />
      <circle cx={70} cy={150} r={10} fill={PALETTE.white} />
      <Mountains y={300} height={64} color="#D9805F" hasSnow={false} />
      <Hills y={322} height={26} color="#E07545" />
      <path d="M150 306Q260 326 130 350T0 400V440H300Q200 400 270 360T190 306Z" fill="#F5B583" opacity={0.7} />
      <MarsRover x={122} y={394} scale={1.25} />
      <Rock x={290} y={404} scale={1.9} color="#C4603F" />
      <path d="M272 384l14-12 14 14 12-6" fill="none" stroke="#F5DCA8" strokeWidth={4} strokeDasharray="0 9" />
      <Rock x={368} y={428} scale={0.8} color="#A8493F" />
      <Inset x={300} y={222} radius={72} color="#CC6A42" target={{ x: 290, y: 376 }}>
        <LeopardSpots />
      </Inset>
    </SceneFrame>
  );
}
