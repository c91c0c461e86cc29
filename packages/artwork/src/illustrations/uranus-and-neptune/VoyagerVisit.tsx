import type { ReactElement } from 'react';
import { Neptune } from '../../parts/bodies/Neptune';
import { Triton } from '../../parts/bodies/Triton';
import { Uranus } from '../../parts/bodies/Uranus';
import { SceneFrame } from '../../parts/core/frames';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { OrbitPath } from '../../parts/diagram/OrbitPath';
import { Voyager } from '../../parts/spacecraft/Voyager';

export function VoyagerVisit(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={527} tone="teal" />
      {[140, 162].map((radius) => (
        <OrbitPath key={radius} x={296} y={292} radius={radius} radiusY={radius / 4} tilt={-24} half="far" />
      ))}
      <Neptune x={296} y={292} radius={108} tilt={-24} />
      {[140, 162].map((radius) => (
        <OrbitPath key={radius} x={296} y={292} radius={radius} radiusY={radius / 4} tilt={-24} half="near" />
      ))}
      <Uranus x={96} y={176} radius={34} />
      <path d="M0 130C40 150 10 240 84 282" fill="none" stroke={PALETTE.gold} strokeWidth={3} strokeDasharray="1 9" />
      <Voyager x={100} y={312} scale={0.9} rotation={-36} />
      <Triton x={190} y={408} radius={14} />
    </SceneFrame>
  );
}
