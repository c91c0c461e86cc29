import type { ReactElement } from 'react';
import { createRandom, createRange } from '../core/geometry';
import { Group, type TransformProps } from '../core/Group';
import { Glow } from '../core/paint';
import { PALETTE } from '../core/palette';
import { darkenColor, lightenColor } from './colors';

const LIT_WINDOW_COLOR = '#FFDB70';

type HouseProps = TransformProps & { color?: string; roofColor?: string; isLit?: boolean };

/** 96 wide and 84 high, with the origin at the center of its base. */
export function House({
  color = PALETTE.cream,
  roofColor = PALETTE.coral,
  isLit,
  ...transform
}: HouseProps): ReactElement {
  const windowColor = isLit ? LIT_WINDOW_COLOR : PALETTE.sky;
  return (
    <Group {...transform}>
      <rect x={19} y={-80} width={11} height={26} rx={2} fill={darkenColor(roofColor)} />
      <path d="M-38 0V-46L0-78 38-46V0Z" fill={color} />
      <path d="M-38-46 0-78 38-46V0H32V-41L0-68-38-37Z" fill={darkenColor(color)} />
      <path d="M-44-43 0-79 44-43" fill="none" stroke={roofColor} strokeWidth={10} />
      <path d="M-8 0V-20a8 8 0 0 1 16 0V0Z" fill={darkenColor(roofColor)} />
      <circle cx={4} cy={-12} r={1.3} fill={PALETTE.gold} />
      <circle cy={-51} r={6} fill={windowColor} stroke={darkenColor(roofColor)} strokeWidth={1.6} />
      {[-22, 22].map((x) => (
        <Group key={x} x={x} y={-24}>
          {isLit && <Glow radius={22} color={PALETTE.gold} opacity={0.6} />}
          <rect
            x={-8}
            y={-9}
            width={16}
            height={18}
            rx={3}
            fill={windowColor}
            stroke={darkenColor(roofColor)}
            strokeWidth={1.6}
          />
          <path d="M0-9V9M-8 0H8" stroke={darkenColor(roofColor)} strokeWidth={1.6} />
        </Group>
      ))}
    </Group>
  );
}

type CitySkylineProps = TransformProps & {
  seed?: number;
  color?: string;
  width?: number;
  height?: number;
  isLit?: boolean;
};

const TOWER_WIDTH = 31;
const FLOOR_HEIGHT = 11;

/** Towers up to `height` high. The origin is the left end of the street. */
export function CitySkyline({
  seed = 1,
  color = '#3A4294',
  width = 400,
  height = 120,
  isLit = true,
  ...transform
}: CitySkylineProps): ReactElement {
  const random = createRandom(seed);
  return (
    <Group {...transform}>
      {createRange(Math.ceil(width / TOWER_WIDTH)).map((towerIndex) => {
        const towerHeight = height * (0.3 + random() * 0.6);
        const towerColor = darkenColor(color, (towerIndex % 3) * 0.18);
        const windowCount = Math.floor((towerHeight - 8) / FLOOR_HEIGHT) * 3;
        return (
          <Group key={towerIndex} x={towerIndex * TOWER_WIDTH} y={-towerHeight}>
            {towerHeight > height * 0.7 && <path d="M6 1V-6H14L15.5-20 17-6H25V1Z" fill={towerColor} />}
            <rect width={TOWER_WIDTH + 0.5} height={towerHeight} rx={2} fill={towerColor} />
            {createRange(windowCount).map((index) => (
              <rect
                key={index}
                x={5 + (index % 3) * 8}
                y={7 + Math.floor(index / 3) * FLOOR_HEIGHT}
                width={4.5}
                height={6}
                rx={1}
                fill={random() > 0.5 && isLit ? LIT_WINDOW_COLOR : lightenColor(towerColor, 0.16)}
              />
            ))}
          </Group>
        );
      })}
    </Group>
  );
}

/** 124 wide and 70 high, with the origin at the center of its base. */
export function Tent({ color = PALETTE.orange, isLit, ...transform }: Omit<HouseProps, 'roofColor'>): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-18-64-70 0M30-60 74 0" stroke={PALETTE.cream} strokeWidth={1} />
      <path d="M-18-64Q6-57 30-60 42-26 64 0H0Z" fill={darkenColor(color)} />
      <path d="M-60 0Q-32-30-18-64-4-30 24 0Z" fill={color} />
      {isLit && <Glow x={-18} y={-14} radius={48} color={PALETTE.gold} opacity={0.6} />}
      <path d="M-38 0Q-22-20-18-46-14-20 2 0Z" fill={isLit ? '#FFEBA8' : darkenColor(color, 0.7)} />
      <path d="M-18-46Q-24-18-38 0L-40-14ZM-18-46Q-12-18 2 0L4-14Z" fill={lightenColor(color, 0.35)} />
      <path d="M-18-63v-7M30-60v-6" stroke={PALETTE.cream} strokeWidth={2.4} />
    </Group>
  );
}
