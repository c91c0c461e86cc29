import type { ReactElement } from 'react';
import { Asteroid as AsteroidPart } from '../../parts/bodies/Asteroid';
import { Ceres as CeresPart } from '../../parts/bodies/Ceres';
import { Comet as CometPart } from '../../parts/bodies/Comet';
import { Meteor as MeteorPart } from '../../parts/bodies/Meteor';
import { Pluto as PlutoPart } from '../../parts/bodies/Pluto';
import { ObjectTile } from '../../parts/core/ObjectTile';

export function Pluto(): ReactElement {
  return (
    <ObjectTile>
      <PlutoPart radius={80} />
    </ObjectTile>
  );
}

export function Ceres(): ReactElement {
  return (
    <ObjectTile>
      <CeresPart radius={80} />
    </ObjectTile>
  );
}

export function Comet(): ReactElement {
  return (
    <ObjectTile>
      <CometPart x={-54} y={52} radius={21} tailLength={158} tailAngle={-54} />
    </ObjectTile>
  );
}

export function Asteroid(): ReactElement {
  return (
    <ObjectTile>
      <AsteroidPart radius={88} seed={4} tilt={-24} />
    </ObjectTile>
  );
}

export function Meteor(): ReactElement {
  return (
    <ObjectTile>
      <MeteorPart x={-40} y={40} radius={24} tailLength={170} tailAngle={-45} />
    </ObjectTile>
  );
}
