import type { ReactElement } from 'react';
import { Wing } from './parts/anatomy';
import { createLimb, createOutline } from './parts/curves';
import { Eye, Feathers } from './parts/details';
import { FigureFrame, Shape } from './parts/Figure';

const BODY = [
  createLimb('174,156,12 151,186,24 131,222,25 117,256,10'),
  createLimb('170,160,13 212,120,8 247,85,7 282,56,8'),
  createLimb('284,54,11 295,47,9'),
];
const BEAK = [createOutline('296,39! 346,22! 303,54!')];
const CROWN = [createOutline('276,48! 284,39 298,38! 290,46')];
const LEGS = [
  createLimb('124,250,5 119,298,3'),
  createLimb('119,298,4 92,356,2'),
  createLimb('112,250,5 102,292,3'),
  createLimb('102,292,4 68,346,2'),
];

/** Aldhanab is the head, and Alnair is on a wing. */
export function Grus(): ReactElement {
  return (
    <FigureFrame>
      <Wing tone="pearl" tipTone="violet" x={146} y={180} rotation={46} scale={0.76} isMirrored />
      <Wing tone="pearl" tipTone="violet" x={154} y={194} rotation={18} scale={0.94} />
      <Shape tone="coral" paths={LEGS} />
      <Feathers tone="coral" roots="92,354" tips="76,370 84,376 94,376" count={3} width={4} />
      <Feathers tone="coral" roots="68,344" tips="50,358 58,365 68,366" count={3} width={4} />
      <Feathers tone="violet" roots="124,232" tips="80,266 98,284 130,286" count={5} width={15} />
      <Shape tone="gold" paths={BEAK} />
      <Shape tone="pearl" paths={BODY} />
      <Shape tone="coral" paths={CROWN} />
      <Eye x={291} y={50} scale={0.65} />
    </FigureFrame>
  );
}
