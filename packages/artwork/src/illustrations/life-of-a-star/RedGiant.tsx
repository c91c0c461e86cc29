import type { ReactElement } from 'react';
import { Mottling } from '../../parts/bodies/surface';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { Inset } from '../../parts/diagram/Inset';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { CrateredGround, Mountains, Rock } from '../../parts/scenery/terrain';

export function RedGiant(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#2A0F4A', '#8C1F52', '#FF7A3D']} />
      <Starfield seed={25} height={170} starCount={40} />
      <Glow x={250} y={290} radius={290} color="#FF4A3D" />
      <circle cx={250} cy={290} r={178} fill="#FF5A3D" opacity={0.25} />
      <Gradient colors={['#FFB060', '#FF7440', '#EE3A3F']} direction="radial">
        <circle cx={250} cy={290} r={164} />
      </Gradient>
      <Group x={250} y={290} scale={1.45}>
        <Mottling seed={3} count={40} maxRadius={14} color="#D92B45" opacity={0.2} />
      </Group>
      <Mountains y={372} height={66} color="#8C2A55" hasSnow={false} peakCount={5} />
      <CrateredGround y={366} color="#6A2458" depth={80} craterCount={4} />
      <Gradient colors={[PALETTE.gold, '#FF5A3D']}>
        <path d="M244 368Q196 384 236 396 270 410 150 440H262Q322 406 262 392 226 382 254 368Z" />
      </Gradient>
      <ShadedShape path="M0 440V290L20 280 36 300 42 360 62 372 84 440Z" color="#4A1A55" depth={10} />
      <Rock x={360} y={436} scale={1.6} color="#4A1A55" />
      <Inset x={62} y={142} radius={22}>
        <Glow radius={8} color={PALETTE.gold} />
        <circle r={1.6} fill={PALETTE.cream} />
      </Inset>
    </SceneFrame>
  );
}
