import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { Tycho } from '../../parts/characters/Tycho';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { darkenColor } from '../../parts/scenery/colors';
import { Confetti } from '../../parts/scenery/Confetti';
import { Telescope } from '../../parts/scenery/instruments';
import { CheckDisc, GoldStar, Heart, Phone, WirelessSignal } from '../../parts/scenery/symbols';
import { StateFrame } from './parts/StateFrame';

function Ground({ color }: { color: string }): ReactElement {
  return (
    <Gradient colors={[color, darkenColor(color, 0.45)]}>
      <ellipse cx={140} cy={184} rx={118} ry={13} />
    </Gradient>
  );
}

export function GrownUps(): ReactElement {
  return (
    <StateFrame color={PALETTE.pink}>
      <Ground color={PALETTE.purple} />
      <Tycho x={72} y={88} scale={0.52} rotation={-6} />
      <Person
        age="adult"
        x={206}
        y={186}
        scale={1.14}
        pose="wave"
        hairStyle="bun"
        skinTone="brown"
        clothingColor={PALETTE.green}
        hasGlasses
      />
      <Person x={154} y={187} scale={1.1} hairStyle="curly" skinTone="brown" clothingColor={PALETTE.gold} />
      <Heart x={158} y={48} scale={0.24} rotation={-12} />
    </StateFrame>
  );
}

export function PlayTogether(): ReactElement {
  return (
    <StateFrame>
      <Ground color={PALETTE.purple} />
      <Confetti x={140} y={84} radius={76} />
      <Tycho pose="cheer" x={140} y={62} scale={0.46} />
      <WirelessSignal x={140} y={140} scale={0.3} />
      <Person
        x={58}
        y={186}
        scale={1.3}
        pose="hold"
        hairStyle="puffs"
        skinTone="dark"
        clothingColor={PALETTE.pink}
        outfit="dress"
      >
        <Phone x={5} y={-11} scale={0.3} rotation={10} color={PALETTE.gold}>
          <CheckDisc scale={0.42} />
        </Phone>
      </Person>
      <Person
        x={222}
        y={186}
        scale={1.3}
        pose="hold"
        hairStyle="spiky"
        hairColor="#E0702F"
        skinTone="light"
        clothingColor={PALETTE.green}
        isMirrored
      >
        <Phone x={5} y={-11} scale={0.3} rotation={10}>
          <GoldStar scale={0.42} />
        </Phone>
      </Person>
    </StateFrame>
  );
}

export function Family(): ReactElement {
  return (
    <StateFrame color={PALETTE.sky}>
      <Ground color="#1FA67F" />
      <Tycho x={196} y={46} scale={0.38} rotation={8} />
      <Person
        age="adult"
        x={62}
        y={184}
        scale={1.14}
        pose="point"
        hairStyle="long"
        hairColor="#7A4030"
        clothingColor={PALETTE.coral}
      />
      <Telescope x={176} y={186} scale={1.02} elevation={32} />
      <Person
        x={112}
        y={189}
        pose="hold"
        hairStyle="ponytail"
        hairColor="#7A4030"
        expression="wonder"
        outfit="dress"
        clothingColor={PALETTE.gold}
        accessoryColor={PALETTE.pink}
      />
      <Person
        x={226}
        y={188}
        scale={0.78}
        pose="cheer"
        hairStyle="curly"
        skinTone="brown"
        clothingColor={PALETTE.sky}
        isMirrored
      />
    </StateFrame>
  );
}
