import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';

const BINDER_COLORS = [PALETTE.blue, PALETTE.indigo, PALETTE.coral];

function Chalkboard(): ReactElement {
  return (
    <Group x={96} y={124}>
      <rect x={-7} y={-7} width={194} height={134} rx={8} fill="#B9744A" />
      <rect width={180} height={120} rx={3} fill="#1D5C63" />
      <circle cx={44} cy={58} r={19} fill={PALETTE.sky} />
      <path d="M34 48l12-3 2 10 8 6-6 10-6-12Z" fill={PALETTE.green} />
      <circle cx={146} cy={42} r={8} fill={PALETTE.cream} />
      <path
        d="M44 28C4 30 6 92 48 88S118 26 146 25C170 26 170 60 146 59S84 26 44 28Z"
        fill="none"
        stroke={PALETTE.white}
        strokeWidth={2}
        strokeDasharray="5 5"
      />
      <path d="M96 106h44V80ZM112 106q0-5-3-8M16 106h52" fill="none" stroke={PALETTE.gold} strokeWidth={1.6} />
    </Group>
  );
}

function CodeStack(): ReactElement {
  return (
    <Group x={356} y={408}>
      {createRange(15).map((index) => (
        <Group key={index} x={Math.sin(index * 2.1) * 3} y={-13.6 * (index + 1)}>
          <rect x={-27} width={54} height={13.6} rx={2} fill={BINDER_COLORS[index % BINDER_COLORS.length]} />
          <rect x={-23} y={2.4} width={50} height={8.8} fill={PALETTE.white} />
          <path d="M-18 7H24" fill="none" stroke={PALETTE.metal} strokeWidth={1} />
        </Group>
      ))}
    </Group>
  );
}

function CeilingLamp({ x }: { x: number }): ReactElement {
  return (
    <Group x={x} y={70}>
      <Glow radius={90} color={PALETTE.white} opacity={0.6} />
      <path d="M0-70V-20" fill="none" stroke={PALETTE.indigo} strokeWidth={2} />
      <circle r={8} fill={PALETTE.white} />
      <path d="M-26 0a26 22 0 0 1 52 0Z" fill="#1D7C83" />
    </Group>
  );
}

export function ApolloTeam(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#C9704F', '#FFC98A', '#FFE0AE']} />
      <CeilingLamp x={70} />
      <CeilingLamp x={330} />
      <rect y={296} width={400} height={80} fill="#5FB3AE" />
      <rect y={292} width={400} height={7} fill={PALETTE.cream} />
      <rect y={372} width={400} height={68} fill="#7C4A6B" />
      <Chalkboard />
      <path d="M40 411H104M262 411H380" fill="none" stroke={PALETTE.shadow} strokeWidth={12} opacity={0.25} />
      <Person
        x={70}
        y={410}
        scale={1.48}
        age="adult"
        pose="point"
        skinTone="brown"
        hairStyle="curly"
        hasGlasses
        outfit="dress"
        clothingColor={PALETTE.pink}
      />
      <CodeStack />
      <Person
        x={284}
        y={410}
        scale={1.44}
        age="adult"
        pose="wave"
        skinTone="light"
        hairStyle="long"
        hairColor="#7A452E"
        hasGlasses
        outfit="dress"
        clothingColor={PALETTE.purple}
      />
    </SceneFrame>
  );
}
