import type { ReactElement } from 'react';
import { getBlobPath } from '../../parts/bodies/shapes';
import { Frame } from '../../parts/core/frames';
import { Clip } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Cloud } from '../../parts/scenery/Cloud';

const GLOBE = { cx: 700, cy: 1116, r: 1100 };
const CONTINENTS = [
  { x: 330, y: 116, radius: 90 },
  { x: 560, y: 58, radius: 96 },
  { x: 800, y: 40, radius: 70 },
  { x: 760, y: 108, radius: 84 },
  { x: 1010, y: 92, radius: 100 },
];

export function DiagramSky(): ReactElement {
  return (
    <Frame width={600} height={600} density={2}>
      <Space seed={31} width={600} height={600} />
    </Frame>
  );
}

/** The ground of the app's `ColumnScene`: the top of Earth. */
export function DiagramEarth(): ReactElement {
  return (
    <Frame width={1400} height={130} density={2}>
      <circle {...GLOBE} r={GLOBE.r + 15} fill={PALETTE.sky} fillOpacity={0.14} />
      <circle {...GLOBE} r={GLOBE.r + 7} fill={PALETTE.cyan} fillOpacity={0.3} />
      <Clip shape={<circle {...GLOBE} />}>
        <circle {...GLOBE} fill="#2F8BEA" />
        {CONTINENTS.map(({ x, y, radius }, index) => (
          <path
            key={x}
            d={getBlobPath({ seed: index + 3, radius, roughness: 0.6, pointCount: 15 })}
            transform={`translate(${x} ${y}) rotate(${(x - GLOBE.cx) / 20}) scale(1 0.36)`}
            fill={PALETTE.green}
          />
        ))}
        <circle {...GLOBE} fill="none" stroke={PALETTE.white} strokeOpacity={0.4} strokeWidth={5} />
      </Clip>
      <Cloud x={540} y={78} scale={0.36} />
      <Cloud x={930} y={100} scale={0.3} />
    </Frame>
  );
}
