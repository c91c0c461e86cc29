import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Jupiter } from '../../parts/bodies/Jupiter';
import { Mars } from '../../parts/bodies/Mars';
import { Mercury } from '../../parts/bodies/Mercury';
import { Moon } from '../../parts/bodies/Moon';
import { Neptune } from '../../parts/bodies/Neptune';
import { Saturn } from '../../parts/bodies/Saturn';
import { Sun } from '../../parts/bodies/Sun';
import { Uranus } from '../../parts/bodies/Uranus';
import { Venus } from '../../parts/bodies/Venus';
import { Frame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sparkle } from '../../parts/core/sky';
import { ToyRocket } from '../../parts/scenery/vehicles';

const PAPER_COLOR = '#FFFAEC';
const RULE_COLOR = '#D9A636';
const FINE_RULE_COLOR = '#E8CC85';
const MOON_PHASES = [0.12, 0.25, 0.37, 0.5, 0.63, 0.75, 0.88];

const SPARKLES = [
  { x: 146, y: 190, radius: 13, color: RULE_COLOR },
  { x: 112, y: 214, radius: 6, color: PALETTE.violet },
  { x: 206, y: 54, radius: 8, color: PALETTE.coral },
  { x: 950, y: 204, radius: 11, color: RULE_COLOR },
  { x: 990, y: 216, radius: 6, color: PALETTE.coral },
  { x: 894, y: 54, radius: 8, color: PALETTE.sky },
  { x: 62, y: 446, radius: 10, color: RULE_COLOR },
  { x: 148, y: 536, radius: 8, color: PALETTE.sky },
  { x: 956, y: 450, radius: 10, color: RULE_COLOR },
  { x: 1036, y: 546, radius: 8, color: PALETTE.violet },
];

function CornerOrbits(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      {[62, 98, 134].map((radius) => (
        <path
          key={radius}
          d={`M${radius} 0A${radius} ${radius * 1.25} 0 0 1 0 ${radius * 1.25}`}
          fill="none"
          stroke={FINE_RULE_COLOR}
          strokeWidth={2}
        />
      ))}
    </Group>
  );
}

function Border(): ReactElement {
  return (
    <g fill="none">
      <rect x={18} y={18} width={1064} height={764} rx={28} stroke={RULE_COLOR} strokeWidth={6} />
      <rect
        x={27.5}
        y={27.5}
        width={1045}
        height={745}
        rx={20}
        stroke={RULE_COLOR}
        strokeWidth={3}
        strokeDasharray="0.1 10"
      />
      <rect x={34} y={34} width={1032} height={732} rx={14} stroke={FINE_RULE_COLOR} strokeWidth={2} />
    </g>
  );
}

function MoonPhaseBanner(): ReactElement {
  return (
    <Group x={550} y={33}>
      <rect x={-146} y={-22} width={292} height={44} rx={22} fill={PAPER_COLOR} stroke={RULE_COLOR} strokeWidth={3} />
      {MOON_PHASES.map((phase, index) => (
        <Moon key={phase} x={(index - 3) * 39} radius={12} phase={phase} />
      ))}
    </Group>
  );
}

function GoldComet(): ReactElement {
  return (
    <Group x={968} y={532} rotation={-48}>
      <Gradient colors={[PALETTE.gold, '#FF7EC8AA', '#9B7BFF00']} direction="horizontal">
        <path d="M0-16 104-18 78-7 120 0 78 7 100 18 0 16Z" />
      </Gradient>
      <circle r={17} fill={PALETTE.gold} />
      <Sparkle x={0} y={0} radius={13} />
    </Group>
  );
}

export function Background(): ReactElement {
  return (
    <Frame width={1100} height={800} density={2}>
      <rect width={1100} height={800} fill={PAPER_COLOR} />
      <CornerOrbits x={34} y={34} />
      <CornerOrbits x={1066} y={34} isMirrored />
      <Border />
      <MoonPhaseBanner />
      <Sun x={50} y={52} radius={30} coronaScale={1.3} />
      <Venus x={126} y={76} radius={13} />
      <Mercury x={62} y={103} radius={8} />
      <Earth x={112} y={150} radius={29} />
      <Mars x={58} y={199} radius={14} />
      <Jupiter x={1048} y={54} radius={33} tilt={-14} />
      <Saturn x={996} y={146} radius={28} />
      <Uranus x={956} y={72} radius={14} />
      <Neptune x={1040} y={200} radius={14} />
      <ToyRocket x={116} y={476} scale={0.85} rotation={32} />
      <GoldComet />
      {SPARKLES.map((sparkle) => (
        <Sparkle key={sparkle.x} {...sparkle} />
      ))}
    </Frame>
  );
}
