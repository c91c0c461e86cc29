import type { ReactElement } from 'react';
import { Callisto as CallistoPart } from '../../parts/bodies/Callisto';
import { Charon as CharonPart } from '../../parts/bodies/Charon';
import { Enceladus as EnceladusPart } from '../../parts/bodies/Enceladus';
import { Europa as EuropaPart } from '../../parts/bodies/Europa';
import { Ganymede as GanymedePart } from '../../parts/bodies/Ganymede';
import { Io as IoPart } from '../../parts/bodies/Io';
import { Moon as MoonPart } from '../../parts/bodies/Moon';
import { Titan as TitanPart } from '../../parts/bodies/Titan';
import { Triton as TritonPart } from '../../parts/bodies/Triton';
import { ObjectTile } from '../../parts/core/ObjectTile';

export function Moon(): ReactElement {
  return (
    <ObjectTile>
      <MoonPart radius={80} />
    </ObjectTile>
  );
}

export function Io(): ReactElement {
  return (
    <ObjectTile>
      <IoPart radius={80} />
    </ObjectTile>
  );
}

export function Europa(): ReactElement {
  return (
    <ObjectTile>
      <EuropaPart radius={80} />
    </ObjectTile>
  );
}

export function Ganymede(): ReactElement {
  return (
    <ObjectTile>
      <GanymedePart radius={80} />
    </ObjectTile>
  );
}

export function Callisto(): ReactElement {
  return (
    <ObjectTile>
      <CallistoPart radius={80} />
    </ObjectTile>
  );
}

export function Titan(): ReactElement {
  return (
    <ObjectTile>
      <TitanPart radius={80} />
    </ObjectTile>
  );
}

export function Enceladus(): ReactElement {
  return (
    <ObjectTile>
      <EnceladusPart radius={80} />
    </ObjectTile>
  );
}

export function Triton(): ReactElement {
  return (
    <ObjectTile>
      <TritonPart radius={80} />
    </ObjectTile>
  );
}

export function Charon(): ReactElement {
  return (
    <ObjectTile>
      <CharonPart radius={80} />
    </ObjectTile>
  );
}

export function FullMoon(): ReactElement {
  return (
    <ObjectTile>
      <MoonPart radius={80} phase={0.5} />
    </ObjectTile>
  );
}

export function HalfMoon(): ReactElement {
  return (
    <ObjectTile>
      <MoonPart radius={80} phase={0.25} />
    </ObjectTile>
  );
}

export function CrescentMoon(): ReactElement {
  return (
    <ObjectTile>
      <MoonPart radius={80} phase={0.14} />
    </ObjectTile>
  );
}

export function NewMoon(): ReactElement {
  return (
    <ObjectTile>
      <MoonPart radius={80} phase={0} />
    </ObjectTile>
  );
}
