import type { ReactElement } from 'react';
import { Frame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sparkle, Starfield } from '../../parts/core/sky';

const MOON = { cx: 312, cy: 318, radius: 160 };
const CRATERS = [
  { cx: 268, cy: 177, rx: 13 },
  { cx: 312, cy: 168, rx: 8 },
  { cx: 338, cy: 181, rx: 15 },
];

/** The background of the Daily Challenge card. Its left half stays plain, behind the text. */
export function ChallengeSky(): ReactElement {
  return (
    <Frame width={360} height={190}>
      <Gradient colors={['#4B2BD0', '#7238DD']} direction="diagonal">
        <rect width={360} height={190} />
      </Gradient>
      <Glow x={320} y={150} radius={180} color={PALETTE.pink} opacity={0.75} />
      <Group x={196}>
        <Starfield seed={8} width={164} height={150} starCount={30} />
      </Group>
      <Sparkle x={340} y={138} radius={6} color={PALETTE.cream} />
      {[22, 10].map((haloWidth) => (
        <circle
          key={haloWidth}
          cx={MOON.cx}
          cy={MOON.cy}
          r={MOON.radius + haloWidth}
          fill={PALETTE.white}
          opacity={0.1}
        />
      ))}
      <circle cx={MOON.cx} cy={MOON.cy} r={MOON.radius} fill={PALETTE.white} />
      <circle cx={MOON.cx + 2} cy={MOON.cy + 3} r={MOON.radius} fill={PALETTE.lightMetal} />
      {CRATERS.map((crater) => (
        <ellipse key={crater.cx} {...crater} ry={crater.rx * 0.3} fill={PALETTE.metal} />
      ))}
    </Frame>
  );
}
