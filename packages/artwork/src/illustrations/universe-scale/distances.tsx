import type { ReactElement } from 'react';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { CenteredFrame } from './parts/CenteredFrame';

/** Flat symbols, so that a pin is not mistaken for a body at true scale. */
const SYMBOL_PATHS = {
  home: 'M-13 0 0-12 13 0M-9-3V11H-3V3H3V11H9V-3',
  moon: 'M0-13A13 13 0 1 0 12 4 10.5 10.5 0 0 1 0-13Z',
  probe: 'M-13-4H13A14 14 0 0 1-13-4ZM0-4V-13M0 5V9M-9 13 0 9 9 13',
  flag: 'M-7 13V-12L11-5-7 2',
  star: 'M0-13 4-5 12-4 6 3 8 11 0 7-8 11-6 3-12-4-4-5Z',
  spiral: 'M0 0C8-4 10 12-5 13M0 0C-8 4-10-12 5-13M0 0C-4-8 12-10 13 5M0 0C4 8-12 10-13-5',
};

function MapPin({ x, color, symbolPath }: { x: number; color: string; symbolPath: string }): ReactElement {
  return (
    <Group x={x} y={-14}>
      <ShadedShape path="M0 42-19 17A25.5 25.5 0 1 1 19 17Z" color={color} depth={3} />
      <path d={symbolPath} fill="none" stroke={PALETTE.navy} strokeWidth={3.4} />
    </Group>
  );
}

/** Two map pins whose tips are 144 units apart. */
function Route({ color, destination }: { color: string; destination: keyof typeof SYMBOL_PATHS }): ReactElement {
  return (
    <CenteredFrame>
      <path d="M-72 33H72" stroke={color} strokeWidth={12} strokeOpacity={0.2} />
      <path d="M-72 33H73" stroke={PALETTE.white} strokeWidth={4} strokeDasharray="0.01 8.99" />
      <MapPin x={-72} color={PALETTE.sky} symbolPath={SYMBOL_PATHS.home} />
      <MapPin x={72} color={color} symbolPath={SYMBOL_PATHS[destination]} />
    </CenteredFrame>
  );
}

export function MoonDistance(): ReactElement {
  return <Route color={PALETTE.lightMetal} destination="moon" />;
}

export function VoyagerDistance(): ReactElement {
  return <Route color={PALETTE.green} destination="probe" />;
}

export function LightMonth(): ReactElement {
  return <Route color={PALETTE.gold} destination="flag" />;
}

export function ProximaDistance(): ReactElement {
  return <Route color={PALETTE.coral} destination="star" />;
}

export function AndromedaDistance(): ReactElement {
  return <Route color={PALETTE.pink} destination="spiral" />;
}
