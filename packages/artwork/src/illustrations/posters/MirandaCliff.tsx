import type { ReactElement } from 'react';
import { Uranus } from '../../parts/bodies/Uranus';
import { Astronaut } from '../../parts/characters/Astronaut';
import { SceneFrame } from '../../parts/core/frames';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Mountains, Rock } from '../../parts/scenery/terrain';
import { Halo } from './parts/Halo';

function Cliff(): ReactElement {
  return (
    <>
      <Gradient colors={['#A9C4F0', '#3A2F9A']}>
        <path d="M0 250H168L158 300 170 332 150 386 160 440H0Z" />
      </Gradient>
      <path
        d="M168 250 158 300 170 332 150 386 160 440H112L126 350 116 256ZM70 258 82 340 64 440H44L56 340Z"
        fill={PALETTE.shadow}
        opacity={0.3}
      />
      <path d="M0 232Q90 226 168 250L120 264 66 260 0 270Z" fill={PALETTE.lightMetal} />
    </>
  );
}

export function MirandaCliff(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={48} tone="teal" />
      <Halo x={268} y={180} radius={120} color={PALETTE.cyan} />
      <Uranus x={268} y={180} radius={98} ringOpening={0.08} />
      <Mountains y={420} seed={7} height={84} peakCount={6} color="#5A63BE" hasSnow={false} />
      <Mountains y={452} seed={2} height={62} peakCount={5} color="#37348F" hasSnow={false} />
      <Cliff />
      <Rock x={30} y={250} scale={0.7} />
      <Astronaut x={108} y={252} scale={0.72} pose="wave" />
    </SceneFrame>
  );
}
