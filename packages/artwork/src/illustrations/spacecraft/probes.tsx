import type { ReactElement } from 'react';
import { TileFrame } from '../../parts/core/frames';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { BepiColombo as BepiColomboPart } from '../../parts/spacecraft/BepiColombo';
import { EuropaClipper as EuropaClipperPart } from '../../parts/spacecraft/EuropaClipper';
import { Juice as JuicePart } from '../../parts/spacecraft/Juice';
import { Juno as JunoPart } from '../../parts/spacecraft/Juno';
import { Jwst as JwstPart } from '../../parts/spacecraft/Jwst';
import { Lucy as LucyPart } from '../../parts/spacecraft/Lucy';
import { NewHorizons as NewHorizonsPart } from '../../parts/spacecraft/NewHorizons';
import { ParkerSolarProbe as ParkerSolarProbePart } from '../../parts/spacecraft/ParkerSolarProbe';
import { Psyche as PsychePart } from '../../parts/spacecraft/Psyche';

export function NewHorizons(): ReactElement {
  return (
    <TileFrame>
      <NewHorizonsPart x={108} y={98} rotation={-16} scale={1.12} />
    </TileFrame>
  );
}

export function ParkerSolarProbe(): ReactElement {
  return (
    <TileFrame>
      <Glow x={62} y={76} radius={62} color={PALETTE.orange} />
      <ParkerSolarProbePart x={104} y={104} rotation={25} />
    </TileFrame>
  );
}

export function Juno(): ReactElement {
  return (
    <TileFrame>
      <JunoPart x={100} y={116} rotation={10} />
    </TileFrame>
  );
}

export function Jwst(): ReactElement {
  return (
    <TileFrame>
      <JwstPart x={96} y={100} rotation={-6} />
    </TileFrame>
  );
}

export function Lucy(): ReactElement {
  return (
    <TileFrame>
      <LucyPart x={100} y={100} rotation={-32} scale={1.08} />
    </TileFrame>
  );
}

export function Psyche(): ReactElement {
  return (
    <TileFrame>
      <PsychePart x={100} y={100} rotation={-28} scale={1.06} />
    </TileFrame>
  );
}

export function EuropaClipper(): ReactElement {
  return (
    <TileFrame>
      <EuropaClipperPart x={100} y={100} rotation={30} scale={1.04} />
    </TileFrame>
  );
}

export function Juice(): ReactElement {
  return (
    <TileFrame>
      <JuicePart x={100} y={98} rotation={26} scale={1.04} />
    </TileFrame>
  );
}

export function Bepicolombo(): ReactElement {
  return (
    <TileFrame>
      <BepiColomboPart x={91} y={88} rotation={-24} scale={1.04} />
    </TileFrame>
  );
}
