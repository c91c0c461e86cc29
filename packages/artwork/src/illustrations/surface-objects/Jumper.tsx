import type { ReactElement } from 'react';
import { Astronaut } from '../../parts/characters/Astronaut';
import { Frame } from '../../parts/core/frames';

export function Jumper(): ReactElement {
  return (
    <Frame width={136} height={136} density={1.2}>
      <Astronaut x={68} y={134} pose="jump" visor="gold" />
    </Frame>
  );
}
