import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Jupiter } from '../../parts/bodies/Jupiter';
import { Mars } from '../../parts/bodies/Mars';
import { Neptune } from '../../parts/bodies/Neptune';
import { Venus } from '../../parts/bodies/Venus';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sparkle } from '../../parts/core/sky';
import { GoldStar } from '../../parts/scenery/symbols';
import { Badge } from './parts/Badge';
import { Bolt, StarCard } from './parts/emblems';

export function PoweredUp(): ReactElement {
  return (
    <Badge theme="collection" tier="bronze">
      <Bolt y={2} />
    </Badge>
  );
}

export function FullyCharged(): ReactElement {
  return (
    <Badge theme="collection" tier="gold">
      <rect x={44} y={-12} width={11} height={24} rx={4} fill={PALETTE.white} />
      <rect x={-48} y={-27} width={90} height={54} rx={11} fill={PALETTE.navy} stroke={PALETTE.white} strokeWidth={6} />
      <rect x={-41} y={-20} width={76} height={40} rx={6} fill={PALETTE.green} />
      <Bolt x={-3} scale={0.82} />
    </Badge>
  );
}

export function Supernova(): ReactElement {
  return (
    <Badge theme="collection" tier="cosmic">
      <Glow radius={76} color={PALETTE.pink} opacity={1} />
      <circle r={40} fill="none" stroke={PALETTE.cyan} strokeWidth={4} />
      <Group rotation={45}>
        <Sparkle x={0} y={0} radius={54} color={PALETTE.gold} />
      </Group>
      <Sparkle x={0} y={0} radius={60} />
    </Badge>
  );
}

export function CardCollector(): ReactElement {
  return (
    <Badge theme="collection" tier="bronze">
      <StarCard rotation={-8}>
        <Mars radius={21} />
      </StarCard>
    </Badge>
  );
}

export function DeckBuilder(): ReactElement {
  return (
    <Badge theme="collection" tier="silver">
      <StarCard x={-21} rotation={-14} scale={0.88} color={PALETTE.pink}>
        <Neptune radius={20} />
      </StarCard>
      <StarCard x={19} rotation={12} scale={0.88}>
        <Jupiter radius={22} />
      </StarCard>
    </Badge>
  );
}

export function FullAlbum(): ReactElement {
  return (
    <Badge theme="collection" tier="cosmic">
      <StarCard x={-32} rotation={-18} scale={0.72} color={PALETTE.pink}>
        <Venus radius={20} />
      </StarCard>
      <StarCard x={32} rotation={18} scale={0.72}>
        <Earth radius={20} />
      </StarCard>
      <StarCard y={-3} color={PALETTE.gold}>
        <GoldStar scale={0.5} />
      </StarCard>
    </Badge>
  );
}
