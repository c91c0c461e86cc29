import type { ReactElement } from 'react';
import { Group } from '../core/Group';
import { Sphere, type BodyProps } from '../core/Sphere';
import { getBlobPath } from './shapes';
import { Crater, CraterField, Mottling, RayCrater } from './surface';

const CRATER_COLORS = { rim: '#F4F4FF', wall: '#A3A6D2', floor: '#C6C8E8' };

/** Near-side positions, north up. */
const MARIA = {
  imbrium: { x: -24, y: -53, radius: 26 },
  northernProcellarum: { x: -64, y: -40, radius: 23 },
  centralProcellarum: { x: -74, y: -12, radius: 22 },
  southernProcellarum: { x: -56, y: 4, radius: 19 },
  insularum: { x: -40, y: -17, radius: 17 },
  cognitum: { x: -37, y: 16, radius: 14 },
  nubium: { x: -25, y: 36, radius: 16 },
  humorum: { x: -57, y: 40, radius: 11 },
  vaporum: { x: 4, y: -23, radius: 9 },
  serenitatis: { x: 27, y: -46, radius: 18 },
  tranquillitatis: { x: 49, y: -15, radius: 20 },
  fecunditatis: { x: 75, y: 11, radius: 14 },
  nectaris: { x: 55, y: 25, radius: 9 },
  crisium: { x: 81, y: -30, radius: 10 },
};

const MARIA_PATH = Object.values(MARIA)
  .map((mare, seed) => getBlobPath({ ...mare, seed, roughness: 0.34 }))
  .join('');

const NAMED_CRATERS = {
  clavius: { x: -10, y: 86, radius: 8 },
  ptolemaeus: { x: -2, y: 16, radius: 6 },
  theophilus: { x: 38, y: 22, radius: 5 },
  maurolycus: { x: 22, y: 66, radius: 7 },
  piccolomini: { x: 46, y: 50, radius: 5.5 },
  petavius: { x: 77, y: 43, radius: 6.5 },
};

function NightSide({ phase }: { phase: number }): ReactElement {
  const terminatorX = 100.5 * Math.cos(phase * 2 * Math.PI);
  return (
    <Group isMirrored={phase > 0.5}>
      <path
        d={`M0-100.5A100.5 100.5 0 0 0 0 100.5A${Math.abs(terminatorX).toFixed(2)} 100.5 0 0 ${terminatorX > 0 ? 0 : 1} 0-100.5Z`}
        fill="#191552"
        fillOpacity={0.88}
      />
    </Group>
  );
}

type MoonProps = BodyProps & {
  /** 0 is new, 0.25 first quarter (lit on the right), 0.5 full, 0.75 last quarter. Overrides `shading`. */
  phase?: number;
};

export function Moon({ phase, ...body }: MoonProps): ReactElement {
  return (
    <Sphere {...body} shading={phase === undefined ? body.shading : 'none'} color="#E0E1F5">
      <Mottling seed={2} count={46} maxRadius={9} color="#CFD1EC" />
      <path d={MARIA_PATH} fill="none" stroke="#C5C7E7" strokeWidth={7} />
      <path d="M-38-81Q-4-90 30-77" fill="none" stroke="#B4B7DD" strokeWidth={7} />
      <path d={MARIA_PATH} fill="#A7ABD6" />
      <CraterField seed={5} count={44} maxRadius={3.8} colors={CRATER_COLORS} />
      {Object.entries(NAMED_CRATERS).map(([name, crater]) => (
        <Crater key={name} {...crater} colors={CRATER_COLORS} />
      ))}
      <RayCrater x={-14} y={68} radius={5} rayLength={68} />
      <RayCrater x={-34} y={-17} radius={3.8} rayLength={21} />
      <RayCrater x={-61} y={-14} radius={2.2} rayLength={12} />
      {phase !== undefined && <NightSide phase={phase} />}
    </Sphere>
  );
}
