import type { ReactElement } from 'react';
import { Sun } from '../../parts/bodies/Sun';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Gradient } from '../../parts/core/paint';
import { Space } from '../../parts/core/sky';
import { ParkerSolarProbe } from '../../parts/spacecraft/ParkerSolarProbe';

const STREAMER_ANGLES = [-78, -58, -40, -22, -6, 12, 30, 48, 70];

export function ParkerProbe(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={45} tone="magenta" />
      <Group x={-10} y={300}>
        {STREAMER_ANGLES.map((rotation, index) => (
          <Group key={rotation} rotation={rotation} scale={index % 2 === 0 ? 1 : 0.8}>
            <Gradient colors={['#FFF3D6E0', '#FFD0C070', '#FFB0E008']} direction="horizontal">
              <path d="M80-46Q190-50 250-20T440 0Q310 6 250 24T80 46Z" />
            </Gradient>
          </Group>
        ))}
        <Sun radius={122} hasProminences />
      </Group>
      <Group x={268} y={262} rotation={-8}>
        <Gradient colors={['#1B0F55D0', '#1B0F5520']} direction="horizontal">
          <path d="M-72-70 150-44V44L-72 70Z" />
        </Gradient>
        <ParkerSolarProbe scale={1.3} />
      </Group>
    </SceneFrame>
  );
}
