import type { ReactElement } from 'react';
import { Astronaut } from '../../parts/characters/Astronaut';
import { PALETTE } from '../../parts/core/palette';
import { Sparkle } from '../../parts/core/sky';
import { Phone, WirelessSignal } from '../../parts/scenery/symbols';
import { Badge } from './parts/Badge';
import { Crown } from './parts/emblems';

export function MissionControl(): ReactElement {
  return (
    <Badge theme="multiplayer" tier="silver">
      <Phone rotation={-8} color={PALETTE.white}>
        <WirelessSignal scale={0.38} />
      </Phone>
      <Sparkle x={44} y={-36} radius={11} color={PALETTE.gold} />
    </Badge>
  );
}

export function CrewMember(): ReactElement {
  return (
    <Badge theme="multiplayer" tier="bronze">
      <Astronaut
        x={-28}
        y={92}
        scale={1.04}
        visor="clear"
        skinTone="dark"
        hairStyle="curly"
        stripeColor={PALETTE.sky}
      />
      <Astronaut
        x={28}
        y={104}
        scale={1.04}
        visor="clear"
        skinTone="light"
        hairStyle="bob"
        hairColor="#E0702F"
        isMirrored
      />
    </Badge>
  );
}

export function GameChampion(): ReactElement {
  return (
    <Badge theme="multiplayer" tier="gold">
      <Crown y={-2} />
    </Badge>
  );
}
