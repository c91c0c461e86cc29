import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Clip, Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { SpiralGalaxy } from '../../parts/deep-sky/SpiralGalaxy';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { FoilBox, SolarWing, StationModule } from '../../parts/spacecraft/hardware';

const PUZZLE_PIECE_PATH = 'M0 0H28C18-24 58-24 48 0H76V64Q76 76 64 76H0V48C24 58 24 18 0 28Z';
const PIECE_COLORS = [PALETTE.pink, PALETTE.sky, PALETTE.orange, PALETTE.green];

function GalaxyPuzzle(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      {PIECE_COLORS.map((color, index) => {
        const piece = <path d={PUZZLE_PIECE_PATH} transform={`rotate(${index * 90})`} />;
        return (
          <g key={color}>
            <Clip shape={piece}>
              <circle r={110} fill={PALETTE.night} />
              <circle r={110} fill={color} opacity={0.3} />
              <SpiralGalaxy radius={80} color={color} />
            </Clip>
            <g fill="none" stroke={PALETTE.white} strokeWidth={2}>
              {piece}
            </g>
          </g>
        );
      })}
    </Group>
  );
}

function Chandra(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      {[90, 270].map((rotation) => (
        <SolarWing key={rotation} x={26} rotation={rotation} length={56} width={18} />
      ))}
      <ShadedShape path="M-48-8 24-14V14L-48 8Z" color={PALETTE.lightMetal} />
      <FoilBox x={-50} width={16} height={22} />
      <FoilBox x={28} width={28} height={32} />
      <ellipse cx={43} rx={5} ry={13} fill={PALETTE.navy} />
    </Group>
  );
}

function Gaia(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <ellipse cy={14} rx={54} ry={16} fill={PALETTE.gold} />
      <ellipse cy={11} rx={54} ry={15} fill={PALETTE.lightMetal} />
      <path d="M-54 11H54M-34 0 34 23M34 0-34 23" stroke={PALETTE.midMetal} />
      <ShadedShape path="M-20 12V-22L-12-32H12L20-22V12Q0 22-20 12Z" color={PALETTE.darkMetal} />
      <rect x={-13} y={-18} width={20} height={9} rx={3} fill={PALETTE.navy} />
    </Group>
  );
}

function Roman(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <SolarWing x={-44} y={-22} length={68} width={18} />
      <StationModule width={84} height={34} />
      <FoilBox x={-36} width={20} height={38} />
      <path d="M30-19H60L42 18H30Z" fill={PALETTE.darkMetal} />
      <path d="M56-15 42 14Q36-4 56-15Z" fill={PALETTE.navy} />
    </Group>
  );
}

export function TelescopeTeam(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={26} tone="teal" />
      <Glow x={200} y={276} radius={150} color={PALETTE.violet} opacity={0.6} />
      <GalaxyPuzzle x={196} y={290} rotation={-8} scale={1.02} />
      <Chandra x={74} y={168} rotation={32} />
      <Gaia x={322} y={160} rotation={-16} />
      <Roman x={338} y={366} rotation={34} isMirrored scale={0.9} />
    </SceneFrame>
  );
}
