import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Jupiter } from '../../parts/bodies/Jupiter';
import { Mars } from '../../parts/bodies/Mars';
import { Mercury } from '../../parts/bodies/Mercury';
import { Moon } from '../../parts/bodies/Moon';
import { Neptune } from '../../parts/bodies/Neptune';
import { Pluto } from '../../parts/bodies/Pluto';
import { Saturn } from '../../parts/bodies/Saturn';
import { Uranus } from '../../parts/bodies/Uranus';
import { Venus } from '../../parts/bodies/Venus';
import { ObjectTile } from '../../parts/core/ObjectTile';
import { Clip } from '../../parts/core/paint';

/** The app adds the night side and the rings at run time. */
const UNSHADED = { radius: 80, shading: 'none' } as const;
/** Clips the halo, which would dull the rings behind it. */
const DISC_OUTLINE = <circle r={UNSHADED.radius} />;

export function MercuryDisc(): ReactElement {
  return (
    <ObjectTile>
      <Mercury {...UNSHADED} />
    </ObjectTile>
  );
}

export function VenusDisc(): ReactElement {
  return (
    <ObjectTile>
      <Venus {...UNSHADED} />
    </ObjectTile>
  );
}

export function EarthDisc(): ReactElement {
  return (
    <ObjectTile>
      <Earth {...UNSHADED} />
    </ObjectTile>
  );
}

export function MoonDisc(): ReactElement {
  return (
    <ObjectTile>
      <Moon {...UNSHADED} />
    </ObjectTile>
  );
}

export function MarsDisc(): ReactElement {
  return (
    <ObjectTile>
      <Mars {...UNSHADED} />
    </ObjectTile>
  );
}

export function JupiterDisc(): ReactElement {
  return (
    <ObjectTile>
      <Jupiter {...UNSHADED} />
    </ObjectTile>
  );
}

export function SaturnDisc(): ReactElement {
  return (
    <ObjectTile>
      <Clip shape={DISC_OUTLINE}>
        <Saturn {...UNSHADED} hasRings={false} />
      </Clip>
    </ObjectTile>
  );
}

export function UranusDisc(): ReactElement {
  return (
    <ObjectTile>
      <Clip shape={DISC_OUTLINE}>
        <Uranus {...UNSHADED} hasRings={false} />
      </Clip>
    </ObjectTile>
  );
}

export function NeptuneDisc(): ReactElement {
  return (
    <ObjectTile>
      <Neptune {...UNSHADED} />
    </ObjectTile>
  );
}

export function PlutoDisc(): ReactElement {
  return (
    <ObjectTile>
      <Pluto {...UNSHADED} />
    </ObjectTile>
  );
}
