import type { ReactElement } from 'react';
import { Jupiter } from '../../parts/bodies/Jupiter';
import { Neptune } from '../../parts/bodies/Neptune';
import { Saturn } from '../../parts/bodies/Saturn';
import { Uranus } from '../../parts/bodies/Uranus';
import { SceneFrame } from '../../parts/core/frames';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { DottedTrail } from '../../parts/spacecraft/effects';
import { Voyager } from '../../parts/spacecraft/Voyager';

/** Each planet lies inside a bend of the route, because its gravity pulls the probe toward it. */
const ROUTE_PATH =
  'M-4 414C80 424 150 414 158 345C164 290 186 274 240 270L288 266C340 260 354 226 334 190C318 162 280 136 236 140C200 143 170 162 132 176';

export function GrandTour(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={79} tone="magenta" />
      <path d={ROUTE_PATH} fill="none" stroke={PALETTE.gold} strokeWidth={11} opacity={0.18} />
      <DottedTrail path={ROUTE_PATH} />
      <Jupiter x={84} y={340} radius={56} />
      <Saturn x={256} y={328} radius={38} />
      <Uranus x={298} y={214} radius={25} />
      <Neptune x={230} y={180} radius={25} />
      <Voyager x={92} y={184} rotation={72} scale={0.6} />
    </SceneFrame>
  );
}
