import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Mars } from '../../parts/bodies/Mars';
import { Moon } from '../../parts/bodies/Moon';
import { Saturn } from '../../parts/bodies/Saturn';
import { Frame } from '../../parts/core/frames';
import { getPolarPoint } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Sparkle, Starfield } from '../../parts/core/sky';

const SIZE = { width: 210, height: 300 };
const CORNERS = [24, 186].flatMap((x) => [24, 276].map((y) => ({ x, y })));

function Emblem(): ReactElement {
  return (
    <Group x={105} y={150}>
      <Glow radius={104} color={PALETTE.pink} opacity={0.7} />
      {[58, 80].map((radius) => (
        <circle key={radius} r={radius} fill="none" stroke={PALETTE.cream} strokeOpacity={0.55} strokeDasharray="1 4" />
      ))}
      <circle r={38} fill={PALETTE.deepShadow} stroke={PALETTE.gold} strokeWidth={2} />
      <Group rotation={45}>
        <Sparkle x={0} y={0} radius={32} color={PALETTE.orange} />
      </Group>
      <Sparkle x={0} y={0} radius={52} color={PALETTE.gold} />
      <Sparkle x={0} y={0} radius={22} color={PALETTE.cream} />
      <Saturn {...getPolarPoint(80, -62)} radius={11} />
      <Earth {...getPolarPoint(80, 122)} radius={12} />
      <Mars {...getPolarPoint(58, 40)} radius={7} />
      <Moon {...getPolarPoint(58, 222)} radius={6} />
    </Group>
  );
}

export function CardBack(): ReactElement {
  return (
    <Frame {...SIZE} density={4}>
      <Sky {...SIZE} colors={[PALETTE.shadow, PALETTE.purple, PALETTE.shadow]} />
      <Starfield {...SIZE} seed={31} starCount={46} />
      <Emblem />
      <rect x={2} y={2} width={206} height={296} rx={18} fill="none" stroke={PALETTE.gold} strokeWidth={7} />
      <rect x={11} y={11} width={188} height={278} rx={10} fill="none" stroke={PALETTE.gold} strokeOpacity={0.6} />
      {CORNERS.map((corner, index) => (
        <Sparkle key={index} {...corner} radius={7} color={PALETTE.gold} />
      ))}
    </Frame>
  );
}
