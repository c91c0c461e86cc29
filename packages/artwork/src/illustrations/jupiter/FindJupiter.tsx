import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Sparkle, Starfield } from '../../parts/core/sky';
import { House } from '../../parts/scenery/buildings';
import { Cloud } from '../../parts/scenery/Cloud';
import { Bush, Pine } from '../../parts/scenery/plants';
import { Hills, Mountains } from '../../parts/scenery/terrain';

function Binoculars(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      {[-5, 5].map((y) => (
        <Group key={y} y={y}>
          <path d="M-8-3 14-5V5L-8 3Z" fill={PALETTE.metal} />
          <ellipse cx={14} rx={2.6} ry={5} fill={PALETTE.cyan} />
        </Group>
      ))}
      <rect x={-1} y={-8} width={4} height={16} rx={1} fill={PALETTE.purple} />
    </Group>
  );
}

export function FindJupiter(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#101650', '#27449E', '#6F7FD6', '#FFB48A']} />
      <Starfield seed={507} height={260} starCount={45} />
      <Glow x={300} y={170} radius={66} color={PALETTE.cream} />
      <Sparkle x={300} y={170} radius={20} color={PALETTE.cream} />
      <circle cx={300} cy={170} r={7} fill={PALETTE.white} />
      <Cloud x={340} y={296} scale={0.8} color="#B79BDD" />
      <Mountains y={380} height={70} color="#6A5CB8" hasSnow={false} />
      <Hills y={396} color="#25708A" seed={4} />
      <House x={330} y={392} scale={0.55} isLit color="#B6A8E0" />
      <Pine x={378} y={400} scale={0.8} color="#16606F" />
      <path d="M0 384Q130 350 270 404T400 424V440H0Z" fill="#1B8A7C" />
      <Person
        x={84}
        y={400}
        scale={1.55}
        pose="hold"
        outfit="winter-coat"
        hairStyle="beanie"
        clothingColor={PALETTE.coral}
        expression="wonder"
      >
        <Binoculars x={6} y={-6} rotation={-36} />
      </Person>
      <Person
        x={196}
        y={408}
        scale={1.55}
        pose="point"
        hairStyle="puffs"
        skinTone="dark"
        outfit="winter-coat"
        clothingColor={PALETTE.gold}
        accessoryColor={PALETTE.pink}
      />
      <Bush x={20} y={444} scale={1.2} color="#13606A" />
      <Bush x={300} y={446} color="#13606A" />
    </SceneFrame>
  );
}
