import type { ReactElement } from 'react';
import { Asteroid } from '../../parts/bodies/Asteroid';
import { TileFrame } from '../../parts/core/frames';

/** The rock spans about the width of its tile, so the app can draw it to scale. */
function RockTile({ seed, color }: { seed: number; color: string }): ReactElement {
  return (
    <TileFrame>
      <Asteroid x={100} y={100} radius={95} seed={seed} color={color} />
    </TileFrame>
  );
}

export function GrayRock(): ReactElement {
  return <RockTile seed={4} color="#B9B2CC" />;
}

export function TanRock(): ReactElement {
  return <RockTile seed={9} color="#D2AE8C" />;
}

export function RedRock(): ReactElement {
  return <RockTile seed={15} color="#C98F86" />;
}
