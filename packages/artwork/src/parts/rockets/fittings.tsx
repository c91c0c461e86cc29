import type { ReactElement } from 'react';
import { createRange } from '../core/geometry';
import { PALETTE } from '../core/palette';
import { Hull, type Profile } from './Hull';
import { LIVERY } from './livery';

type NozzlesProps = { offsets: number[]; diameter: number; height: number; y?: number };

/** Engine bells whose openings lie at `y`, one at each x in `offsets`. */
export function Nozzles({ offsets, diameter, height, y = 0 }: NozzlesProps): ReactElement {
  const profile: Profile = [
    [y, diameter],
    [y + height * 0.55, diameter * 0.82],
    [y + height * 1.05, diameter * 0.5],
  ];
  return (
    <>
      {offsets.map((x) => (
        <Hull key={x} x={x} profile={profile} color={LIVERY.nozzle} />
      ))}
    </>
  );
}

/** `path` outlines the right fin, which is shaded. The left fin is its mirror image. */
export function FinPair({ path, color = LIVERY.white }: { path: string; color?: string }): ReactElement {
  return (
    <>
      <path d={path} fill={color} transform="scale(-1 1)" />
      <path d={path} fill={color} />
      <path d={path} fill={PALETTE.shadow} fillOpacity={0.25} />
    </>
  );
}

type TrussProps = { y: number; width: number; height: number; color: string };

/** An open interstage of diagonal struts. */
export function Truss({ y, width, height, color }: TrussProps): ReactElement {
  const points = createRange(9).map((index) => `${width * (index / 8 - 0.5)},${y + (index % 2) * height}`);
  return <polyline points={points.join(' ')} fill="none" stroke={color} strokeWidth={width * 0.055} />;
}
