import type { ReactElement } from 'react';
import { Jupiter } from '../../parts/bodies/Jupiter';
import { Neptune } from '../../parts/bodies/Neptune';
import { Saturn } from '../../parts/bodies/Saturn';
import { TileFrame } from '../../parts/core/frames';
import { Pioneer } from '../../parts/spacecraft/Pioneer';
import { Voyager } from '../../parts/spacecraft/Voyager';

export function Voyager1(): ReactElement {
  return (
    <TileFrame>
      <Saturn x={156} y={34} radius={18} />
      <Voyager x={92} y={102} rotation={-18} />
    </TileFrame>
  );
}

export function Voyager2(): ReactElement {
  return (
    <TileFrame>
      <Neptune x={34} y={34} radius={24} />
      <Voyager x={108} y={102} rotation={22} isMirrored />
    </TileFrame>
  );
}

export function Pioneer10(): ReactElement {
  return (
    <TileFrame>
      <Jupiter x={164} y={160} radius={26} />
      <Pioneer x={92} y={86} rotation={-20} />
    </TileFrame>
  );
}

export function Pioneer11(): ReactElement {
  return (
    <TileFrame>
      <Saturn x={50} y={34} radius={20} />
      <Pioneer x={101} y={112} rotation={12} />
    </TileFrame>
  );
}
