import type { ReactElement } from 'react';
import { Asteroid } from '../../parts/bodies/Asteroid';
import { Mars } from '../../parts/bodies/Mars';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

function RustyNailInset(): ReactElement {
  return (
    <Group x={70} y={366}>
      <circle r={50} fill={PALETTE.white} />
      <circle r={46} fill={PALETTE.cream} />
      <Group rotation={36}>
        <ShadedShape path="M-15-36H15V-28H6V24L0 39-6 24V-28H-15Z" color={PALETTE.darkMetal} depth={3}>
          <path d="M-16-37H4L7-22-7-15ZM-7-6 7-11V16L-7 22Z" fill="#D9602F" />
        </ShadedShape>
      </Group>
      <path d="M16 20h.1M26 12h.1M8 30h.1M24 26h.1" fill="none" stroke="#D9602F" strokeWidth={5} />
    </Group>
  );
}

export function RustyPlanet(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={81} />
      <Glow x={196} y={272} radius={210} color={PALETTE.coral} opacity={0.45} />
      <Mars x={196} y={272} radius={122} />
      <RustyNailInset />
      <Asteroid x={46} y={170} radius={23} seed={4} color="#B39A9A" />
      <Asteroid x={356} y={364} radius={14} seed={9} color="#CDB5A5" />
    </SceneFrame>
  );
}
