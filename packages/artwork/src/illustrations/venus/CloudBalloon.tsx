import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Sphere } from '../../parts/core/Sphere';
import { Cloud } from '../../parts/scenery/Cloud';
import { FoilBox } from '../../parts/spacecraft/hardware';
import { CloudLayer } from './parts/CloudLayer';

function VegaBalloon(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-34 52L0 96 34 52M0 96V176" fill="none" stroke="#7C4A6B" strokeWidth={2} />
      <Sphere radius={64} color={PALETTE.white}>
        <ellipse rx={34} ry={100} fill="none" stroke={PALETTE.metal} strokeWidth={2.5} />
        <ellipse rx={72} ry={100} fill="none" stroke={PALETTE.metal} strokeWidth={2.5} />
      </Sphere>
      <path d="M0 126L10 150H-10Z" fill={PALETTE.coral} />
      <FoilBox y={164} width={18} height={18} colors={[PALETTE.white, PALETTE.darkMetal]} />
      <FoilBox y={184} width={18} height={14} colors={[PALETTE.white, PALETTE.darkMetal]} />
      <path d="M9 162H28M28 156v12" fill="none" stroke="#7C4A6B" strokeWidth={2} />
    </Group>
  );
}

export function CloudBalloon(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#C9683F', '#E8924A', '#FFC46E', '#FFC65C']} />
      <Glow x={50} y={150} radius={150} color={PALETTE.cream} opacity={1} />
      <CloudLayer y={92} color="#F7BE6A" isOverhead />
      <CloudLayer y={44} color="#E39A52" isOverhead />
      <CloudLayer y={304} color="#FFF0C2" />
      <CloudLayer y={346} color="#FFD680" />
      <CloudLayer y={392} color="#F5AE55" />
      <CloudLayer y={434} color="#DB8348" />
      <Cloud x={350} y={240} scale={0.8} color={PALETTE.cream} />
      <Cloud x={44} y={270} scale={0.6} color={PALETTE.cream} />
      <path
        d="M276 168h70a10 10 0 1 0-10-10M290 186h84M250 262h44"
        fill="none"
        stroke={PALETTE.white}
        strokeWidth={4}
        opacity={0.8}
      />
      <VegaBalloon x={180} y={190} rotation={-9} />
    </SceneFrame>
  );
}
