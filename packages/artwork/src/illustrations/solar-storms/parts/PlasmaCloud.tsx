import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../../../parts/core/Group';
import { Gradient } from '../../../parts/core/paint';
import { ParticleSpray } from '../../../parts/space-weather/ParticleSpray';

const SHELLS = [
  { scale: 1, color: '#FF5E8A' },
  { scale: 0.84, color: '#FF7A3D' },
  { scale: 0.62, color: '#FFC83D' },
];

/** A coronal mass ejection that reaches 230 along the positive x axis from the origin. */
export function PlasmaCloud(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      {SHELLS.map(({ scale, color }) => (
        <Group key={scale} scale={scale}>
          <Gradient colors={[`${color}20`, `${color}60`, `${color}E0`]} direction="horizontal">
            <path d="M0-16C50-24 60-92 130-94Q166-102 186-72 220-62 220-26 240 0 222 28 220 64 186 72 166 102 128 92C60 92 50 24 0 16Z" />
          </Gradient>
        </Group>
      ))}
      <ParticleSpray innerRadius={50} outerRadius={216} spreadDegrees={56} count={90} />
    </Group>
  );
}
