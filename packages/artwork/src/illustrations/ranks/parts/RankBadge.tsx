import type { ReactElement, ReactNode } from 'react';
import { TileFrame } from '../../../parts/core/frames';
import { createRange, getPolarPoint } from '../../../parts/core/geometry';
import { Group } from '../../../parts/core/Group';
import { Clip, Gradient } from '../../../parts/core/paint';
import { PALETTE } from '../../../parts/core/palette';
import { BadgeCrown, BadgeRays, BadgeWings, FacetedStar, METALS, type Metal } from './ornaments';

const PLATE_PATHS = {
  hexagon: 'M0-76 66-38V38L0 76-66 38V-38Z',
  shield: 'M0-76Q30-60 63-60V6Q63 54 0 80-63 54-63 6V-60Q-30-60 0-76Z',
  crest: 'M0-78Q20-58 46-68L62-48Q54-24 61 6 64 52 0 80-64 52-61 6-54-24-62-48L-46-68Q-20-58 0-78Z',
  octagon: 'M-24-58H24L58-24V24L24 58H-24L-58 24V-24Z',
};

type RankBadgeProps = {
  plate: keyof typeof PLATE_PATHS;
  metal: Metal;
  enamelColors: string[];
  starCount: number;
  featherCount?: number;
  rayColor?: string;
  hasCrown?: boolean;
  /** The emblem, drawn within a radius of about 50 around the origin. */
  children: ReactNode;
};

export function RankBadge(props: RankBadgeProps): ReactElement {
  const { plate, metal, enamelColors, starCount, featherCount = 0, rayColor, hasCrown, children } = props;
  const platePath = PLATE_PATHS[plate];
  const enamel = <path d={platePath} transform="scale(0.9)" />;
  return (
    <TileFrame>
      <Group x={100} y={100}>
        {rayColor && <BadgeRays color={rayColor} />}
        <BadgeWings metal={metal} featherCount={featherCount} />
        <path d={platePath} transform="translate(0 2)" fill={metal.dark} stroke={metal.dark} strokeWidth={19} />
        <path d={platePath} transform="translate(-1 -1.5)" fill={metal.light} stroke={metal.light} strokeWidth={14} />
        <path d={platePath} transform="translate(.5 1)" fill={metal.base} stroke={metal.base} strokeWidth={11} />
        <Gradient colors={enamelColors}>{enamel}</Gradient>
        <Clip shape={enamel}>
          <path d="M-70-80H60L-70 40Z" fill={PALETTE.white} fillOpacity={0.1} />
          {children}
          <g fill="none" stroke={PALETTE.deepShadow} strokeOpacity={0.35} strokeWidth={6}>
            {enamel}
          </g>
        </Clip>
        {createRange(starCount).map((index) => {
          const offset = index - (starCount - 1) / 2;
          return (
            <FacetedStar
              key={index}
              {...getPolarPoint(plate === 'octagon' ? 68 : 74, 90 + offset * 24)}
              scale={1.7 - Math.abs(offset) * 0.2}
              metal={metal === METALS.gold ? METALS.silver : METALS.gold}
            />
          );
        })}
        {hasCrown && <BadgeCrown />}
      </Group>
    </TileFrame>
  );
}
