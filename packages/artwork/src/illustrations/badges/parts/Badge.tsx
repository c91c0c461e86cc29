import type { ReactElement, ReactNode } from 'react';
import { TileFrame } from '../../../parts/core/frames';
import { createRange, getPolarPoint } from '../../../parts/core/geometry';
import { Group } from '../../../parts/core/Group';
import { Clip, Gradient } from '../../../parts/core/paint';
import { PALETTE } from '../../../parts/core/palette';
import { Sparkle } from '../../../parts/core/sky';
import { darkenColor } from '../../../parts/scenery/colors';
import { GoldStar } from '../../../parts/scenery/symbols';

function getStarPolygonPath(pointCount: number, outerRadius: number, innerRadius: number): string {
  const vertices = createRange(pointCount * 2).map((index) =>
    getPolarPoint(index % 2 === 0 ? outerRadius : innerRadius, (index * 180) / pointCount - 90),
  );
  return `M${vertices.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
}

const THEMES = {
  learning: {
    path: 'M0-86Q36-70 74-70C82 14 64 60 0 88-64 60-82 14-74-70Q-36-70 0-86Z',
    colors: ['#3F86F5', '#23309E'],
  },
  quiz: { path: 'M0-88 77-44V44L0 88-77 44V-44Z', colors: ['#14AFA0', '#0E5178'] },
  habit: { path: getStarPolygonPath(10, 88, 76), colors: ['#B5357F', '#4D1A78'] },
  collection: { path: 'M-48-78H48L86-26 62 52 0 88-62 52-86-26Z', colors: ['#8757F2', '#3A1D9A'] },
  multiplayer: { path: 'M-72-78H72V50L0 88-72 50Z', colors: ['#F2648F', '#8F2585'] },
  exploration: { path: 'M-76 74V-10a76 76 0 0 1 152 0V74Z', colors: ['#171B5E', '#4433B5'] },
};

const TIERS = {
  bronze: { rimColors: ['#FFC79A', '#C9733F'], ribbonColor: '#C9642F', starCount: 1 },
  silver: { rimColors: [PALETTE.white, PALETTE.midMetal], ribbonColor: '#6672CC', starCount: 2 },
  gold: { rimColors: ['#FFEE9E', PALETTE.gold, '#F29A2E'], ribbonColor: '#E88A1A', starCount: 3 },
  cosmic: { rimColors: [PALETTE.cyan, '#C9B8FF', PALETTE.pink, PALETTE.gold], ribbonColor: '#D940A6', starCount: 4 },
};

function Ribbon({ color, starCount }: { color: string; starCount: number }): ReactElement {
  return (
    <Group y={77}>
      <path d="M-72-7H72L64 3 72 13H-72L-64 3Z" fill={darkenColor(color, 0.35)} />
      <rect x={-52} y={-13} width={104} height={30} rx={7} fill={color} />
      {createRange(starCount).map((index) => (
        <GoldStar key={index} x={(index - (starCount - 1) / 2) * 22} y={2} scale={0.19} color={PALETTE.white} />
      ))}
    </Group>
  );
}

type BadgeProps = {
  theme: keyof typeof THEMES;
  tier: keyof typeof TIERS;
  /** The emblem, about 100 units square around the origin. It is clipped to the badge's face. */
  children: ReactNode;
};

export function Badge({ theme, tier, children }: BadgeProps): ReactElement {
  const { path, colors } = THEMES[theme];
  const { rimColors, ribbonColor, starCount } = TIERS[tier];
  const face = <path d={path} transform="scale(0.87)" />;
  return (
    <TileFrame>
      <Group x={100} y={100} scale={1.04}>
        <path d={path} stroke={ribbonColor} strokeWidth={11} />
        <Gradient colors={rimColors} direction="diagonal">
          <path d={path} transform="scale(1.02)" />
        </Gradient>
        <Gradient colors={colors}>{face}</Gradient>
        <Clip shape={face}>
          {createRange(10).map((index) => (
            <path
              key={index}
              d="M0 0-15-100H15Z"
              transform={`rotate(${index * 36})`}
              fill={PALETTE.white}
              fillOpacity={0.06}
            />
          ))}
          <Group y={-3}>{children}</Group>
        </Clip>
        <Ribbon color={ribbonColor} starCount={starCount} />
        {tier === 'cosmic' && (
          <>
            <Sparkle x={72} y={-70} radius={17} />
            <Sparkle x={-80} y={42} radius={11} />
          </>
        )}
      </Group>
    </TileFrame>
  );
}
