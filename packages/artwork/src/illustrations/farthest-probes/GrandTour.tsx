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

const ROUTE_PATH =
  'M-4 424C90 440 150 410 150 340S120 200 170 224C220 250 200 350 276 346S330 290 352 250 330 180 276 160';

export function GrandTour(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={79} tone="magenta" />
      <path d={ROUTE_PATH} fill="none" stroke={PALETTE.gold} strokeWidth={11} opacity={0.18} />
      <DottedTrail path={ROUTE_PATH} />
      <Jupiter x={78} y={352} radius={56} />
      <Saturn x={98} y={190} radius={36} />
      <Uranus x={268} y={298} radius={27} />
      <Neptune x={314} y={226} radius={26} />
      <Voyager x={244} y={152} rotation={-70} scale={0.55} />
    </SceneFrame>
  );
}
