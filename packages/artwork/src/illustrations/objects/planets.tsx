import type { ReactElement } from 'react';
import { Earth as EarthPart } from '../../parts/bodies/Earth';
import { Jupiter as JupiterPart } from '../../parts/bodies/Jupiter';
import { Mars as MarsPart } from '../../parts/bodies/Mars';
import { Mercury as MercuryPart } from '../../parts/bodies/Mercury';
import { Neptune as NeptunePart } from '../../parts/bodies/Neptune';
import { Saturn as SaturnPart } from '../../parts/bodies/Saturn';
import { Uranus as UranusPart } from '../../parts/bodies/Uranus';
import { Venus as VenusPart } from '../../parts/bodies/Venus';
import { ObjectTile } from '../../parts/core/ObjectTile';

export function Mercury(): ReactElement {
  return (
    <ObjectTile>
      <MercuryPart radius={80} />
    </ObjectTile>
  );
}

export function Venus(): ReactElement {
  return (
    <ObjectTile>
      <VenusPart radius={80} />
    </ObjectTile>
  );
}

export function Earth(): ReactElement {
  return (
    <ObjectTile>
      <EarthPart radius={80} />
    </ObjectTile>
  );
}

export function Mars(): ReactElement {
  return (
    <ObjectTile>
      <MarsPart radius={80} />
    </ObjectTile>
  );
}

export function Jupiter(): ReactElement {
  return (
    <ObjectTile>
      <JupiterPart radius={80} />
    </ObjectTile>
  );
}

export function Saturn(): ReactElement {
  return (
    <ObjectTile>
      <SaturnPart radius={49} tilt={-28} ringOpening={0.34} />
    </ObjectTile>
  );
}

export function Uranus(): ReactElement {
  return (
    <ObjectTile>
      <UranusPart radius={60} />
    </ObjectTile>
  );
}

export function Neptune(): ReactElement {
  return (
    <ObjectTile>
      <NeptunePart radius={80} />
    </ObjectTile>
  );
}
