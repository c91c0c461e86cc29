import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Ariane6 } from '../../parts/rockets/Ariane6';
import { CloudBank } from '../../parts/rockets/CloudBank';
import { ExhaustFlame } from '../../parts/rockets/ExhaustFlame';
import { LIVERY } from '../../parts/rockets/livery';
import { SmokeCloud } from '../../parts/rockets/SmokeCloud';
import { Cloud } from '../../parts/scenery/Cloud';
import { Palm } from '../../parts/scenery/plants';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

function Toucan(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-14-10-22 26-6 24 0-6Z" fill={PALETTE.navy} />
      <path d="M-2-6V3M7-6V3" stroke={PALETTE.sky} strokeWidth={3} />
      <path d="M-18-14Q-22-40-12-56 0-70 14-58 26-30 12-8-4 2-18-14Z" fill={PALETTE.navy} />
      <path d="M2-58Q14-62 17-48 22-34 15-26-4-30 2-58Z" fill={PALETTE.cream} />
      <ShadedShape path="M13-62Q48-74 60-50 36-50 16-45Z" color={PALETTE.orange} depth={2}>
        <path d="M12-64Q40-76 56-60L14-54Z" fill={PALETTE.gold} />
        <circle cx={60} cy={-56} r={10} fill={PALETTE.navy} />
      </ShadedShape>
      <circle cx={7} cy={-53} r={3} fill={PALETTE.night} stroke={PALETTE.sky} strokeWidth={2} />
      <path d="M-12-40Q2-30-8-12" fill="none" stroke={LIVERY.carbon} strokeWidth={3} />
    </Group>
  );
}

function JungleLeaf(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape path="M0 0C-36-30-26-80 0-110 26-80 36-30 0 0Z" color="#1FAE7A" depth={10} />
      <path d="M0 0V-92M0-24-15-42M0-24 15-42M0-52-13-68M0-52 13-68" stroke="#8AF0B8" strokeWidth={2} />
    </Group>
  );
}

export function ArianeRainforest(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#1F8FD0', '#62D0DE', '#F4F9C8']} />
      <Cloud x={120} y={170} scale={0.8} />
      <Cloud x={366} y={250} scale={0.6} />
      <CloudBank y={338} seed={8} colors={['#7AD9B0', '#3AA890']} />
      <Group x={246} y={296} rotation={5} scale={3}>
        <ExhaustFlame x={-3.6} width={4.4} length={30} />
        <ExhaustFlame x={3.6} width={4.4} length={30} />
        <Ariane6 />
      </Group>
      <SmokeCloud x={238} y={396} scale={0.95} />
      <Palm x={356} y={410} scale={1.05} />
      <CloudBank y={384} seed={4} colors={['#2FB57E', '#136A66']} />
      <path d="M-6 338Q60 318 140 326M96 323 122 306" fill="none" stroke="#7A4A3A" strokeWidth={9} />
      <Toucan x={68} y={320} scale={1.4} />
      <JungleLeaf x={6} y={456} rotation={18} />
      <JungleLeaf x={24} y={460} rotation={58} />
      <JungleLeaf x={400} y={460} rotation={-36} />
      <JungleLeaf x={-14} y={150} rotation={124} scale={0.8} />
    </SceneFrame>
  );
}
