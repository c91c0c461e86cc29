import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { getPolarPoint } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';
import { VeneraLander } from '../../parts/landers/VeneraLander';
import { Hills } from '../../parts/scenery/terrain';
import { CloudLayer } from './parts/CloudLayer';
import { RockyPlain } from './parts/RockyPlain';

const PRESSURE_ANGLES = [180, 215, 325, 360];

export function Venera(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#8F4A26', '#E09A2F', '#FFD470', '#FFD470']} />
      <CloudLayer y={92} color="#C47A2C" isOverhead />
      <CloudLayer y={48} color="#A35C2B" isOverhead />
      <Hills y={300} height={50} seed={7} color="#D98A3A" />
      <RockyPlain y={312} />
      <ellipse cx={204} cy={380} rx={112} ry={14} fill={PALETTE.shadow} opacity={0.35} />
      <VeneraLander x={200} y={378} scale={2.05} />
      <Group x={200} y={278}>
        {PRESSURE_ANGLES.map((angle) => (
          <Arrow
            key={angle}
            from={getPolarPoint(184, angle)}
            to={getPolarPoint(138, angle)}
            color="#B5382F"
            width={8}
          />
        ))}
      </Group>
    </SceneFrame>
  );
}
