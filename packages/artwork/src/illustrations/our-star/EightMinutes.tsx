import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Sun } from '../../parts/bodies/Sun';
import { SceneFrame } from '../../parts/core/frames';
import { createRange, getPolarPoint } from '../../parts/core/geometry';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';
import { Airplane } from '../../parts/scenery/vehicles';

const MINUTE_HAND_TIP = getPolarPoint(56, 8 * 6 - 90);

function Stopwatch(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M0-70V-88M-11-90H11M52-54l8-8" fill="none" stroke={PALETTE.lightMetal} strokeWidth={11} />
      <circle r={76} fill={PALETTE.coral} />
      <circle r={64} fill={PALETTE.cream} />
      <path d={`M0 0V-56A56 56 0 0 1 ${MINUTE_HAND_TIP.x} ${MINUTE_HAND_TIP.y}Z`} fill={PALETTE.gold} />
      {createRange(12).map((index) => (
        <Group key={index} rotation={index * 30}>
          <path d="M0-57v7" fill="none" stroke={PALETTE.indigo} strokeWidth={3} />
        </Group>
      ))}
      <path d={`M0 0L${MINUTE_HAND_TIP.x} ${MINUTE_HAND_TIP.y}`} fill="none" stroke={PALETTE.purple} strokeWidth={5} />
      <circle r={7} fill={PALETTE.purple} />
    </Group>
  );
}

export function EightMinutes(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={46} tone="blue" />
      <Gradient colors={['#FFD84DD0', '#FFD84D30']} direction="horizontal">
        <path d="M50 150 348 164V240L50 254Z" />
      </Gradient>
      <Sun x={-6} y={202} radius={94} />
      <path d={`M96 202${'q8-22 16 0t16 0'.repeat(5)}h14`} fill="none" stroke={PALETTE.white} strokeWidth={5} />
      <Arrow from={{ x: 262, y: 202 }} to={{ x: 290, y: 202 }} width={5.5} />
      <Earth x={348} y={202} radius={38} lightAngle={180} />
      <path d="M22 316Q30 346 48 350" fill="none" stroke="#FFFFFF90" strokeWidth={3} strokeDasharray="1 8" />
      <Airplane x={96} y={350} scale={0.55} rotation={-4} />
      <Glow x={252} y={346} radius={130} color={PALETTE.pink} opacity={0.4} />
      <Stopwatch x={252} y={346} rotation={8} scale={0.92} />
    </SceneFrame>
  );
}
