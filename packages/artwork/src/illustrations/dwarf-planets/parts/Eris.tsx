import type { ReactElement } from 'react';
import { Mottling } from '../../../parts/bodies/surface';
import { PALETTE } from '../../../parts/core/palette';
import { Sphere, type BodyProps } from '../../../parts/core/Sphere';

export function Eris(props: BodyProps): ReactElement {
  return (
    <Sphere {...props} color="#F3F3FF">
      <Mottling seed={5} count={22} maxRadius={17} color={PALETTE.metal} />
    </Sphere>
  );
}
