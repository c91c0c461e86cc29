import type { ReactElement } from 'react';
import { createRange } from '../../../parts/core/geometry';
import { Group, type TransformProps } from '../../../parts/core/Group';
import { Gradient } from '../../../parts/core/paint';
import { PALETTE } from '../../../parts/core/palette';

export type Metal = { light: string; base: string; dark: string };

export const METALS = {
  bronze: { light: '#FFCFA0', base: '#E8965A', dark: '#B0603F' },
  silver: { light: '#FFFFFF', base: '#C9D2F7', dark: '#8891CE' },
  gold: { light: '#FFF0A8', base: '#FFC83D', dark: '#DE8A1F' },
} satisfies Record<string, Metal>;

/** A five-pointed star of radius 10. */
export function FacetedStar({ metal = METALS.gold, ...transform }: TransformProps & { metal?: Metal }): ReactElement {
  return (
    <Group {...transform}>
      {createRange(5).map((index) => (
        <path
          key={index}
          d="M0 0-3.1-4.3 0-10 3.1-4.3Z"
          transform={`rotate(${index * 72})`}
          fill={metal.dark}
          stroke={metal.dark}
          strokeWidth={1.6}
        />
      ))}
      {createRange(5).map((index) => (
        <Group key={index} rotation={index * 72}>
          <path d="M0 0-3.1-4.3 0-10Z" fill={metal.light} />
          <path d="M0 0 3.1-4.3 0-10Z" fill={metal.base} />
        </Group>
      ))}
    </Group>
  );
}

export function BadgeWings({ metal, featherCount }: { metal: Metal; featherCount: number }): ReactElement {
  const feathers = createRange(featherCount)
    .reverse()
    .map((index) => (
      <Group
        key={index}
        x={45 - index * 7}
        y={24 - featherCount * 7 + index * 16}
        rotation={index * 9}
        scale={1 - index * 0.05}
      >
        <path d="M0-10Q30-16 50-42 58-2 0 20Z" fill={metal.dark} />
        <path d="M0-10Q30-16 50-42 54-8 0 13Z" fill={index % 2 === 0 ? metal.light : metal.base} />
      </Group>
    ));
  return (
    <g>
      {feathers}
      <Group isMirrored>{feathers}</Group>
    </g>
  );
}

export function BadgeRays({ color }: { color: string }): ReactElement {
  return (
    <g>
      {createRange(24).map((index) => (
        <path
          key={index}
          d={`M-14-50 0 ${index % 2 === 0 ? -98 : -88} 14-50Z`}
          transform={`rotate(${index * 15})`}
          fill={index % 2 === 0 ? METALS.gold.base : color}
        />
      ))}
    </g>
  );
}

export function BadgeCrown(): ReactElement {
  return (
    <Group y={-58}>
      <Gradient colors={[METALS.gold.light, METALS.gold.base]}>
        <path d="M-32 4-41-27-19-15 0-34 19-15 41-27 32 4Q0-3-32 4Z" stroke={METALS.gold.dark} strokeWidth={3} />
      </Gradient>
      <path d="M-41-28h.1M0-35h.1M41-28h.1" stroke={PALETTE.white} strokeWidth={10} />
      <path d="M0-22 7-13 0-4-7-13Z" fill="#F0437F" />
      <path d="M-22-6h.1M22-6h.1" stroke={PALETTE.blue} strokeWidth={7} />
    </Group>
  );
}
