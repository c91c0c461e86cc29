import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { Frame } from '../../parts/core/frames';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Tent } from '../../parts/scenery/buildings';
import { Pine } from '../../parts/scenery/plants';
import { Hills, Mountains } from '../../parts/scenery/terrain';

const WIDTH = 1100;
const PINE_POSITIONS = [20, 52, 120, 178, 204, 262, 318, 344, 368, 384, 722, 742, 790, 818, 880, 912, 990, 1060];
const PINE_COLOR = '#123E5C';

/** The foreground of the meteor shower scene. The horizon is at y = 64, and a phone shows the middle 320 units. */
export function Campsite(): ReactElement {
  return (
    <Frame width={WIDTH} height={200}>
      <Mountains y={72} width={WIDTH} height={26} depth={40} peakCount={19} color="#28327F" hasSnow={false} />
      <Hills y={80} width={WIDTH} height={14} depth={40} peakCount={6} color="#1A4670" />
      {PINE_POSITIONS.map((x, index) => (
        <Pine key={x} x={x} y={88} scale={0.42 + (index % 3) * 0.12} color={PINE_COLOR} trunkColor={PINE_COLOR} />
      ))}
      <Gradient colors={['#12335A', '#0D1238', '#0D1033']}>
        <path d="M0 86Q200 76 380 82T720 81T1100 84V200H0Z" />
      </Gradient>
      <Glow x={680} y={70} radius={52} color={PALETTE.orange} opacity={0.4} />
      <Tent x={680} y={84} scale={0.46} isLit />
      <Person
        x={408}
        y={85}
        scale={0.5}
        age="adult"
        outfit="winter-coat"
        hairStyle="long"
        clothingColor={PALETTE.violet}
      />
      <Person x={434} y={86} scale={0.5} pose="point" outfit="winter-coat" hairStyle="beanie" expression="wonder" />
    </Frame>
  );
}
