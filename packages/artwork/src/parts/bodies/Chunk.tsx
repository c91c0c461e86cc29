import type { ReactElement } from 'react';
import { createRandom, createRange, getPolarPoint, type Point } from '../core/geometry';
import { Group } from '../core/Group';
import { PALETTE } from '../core/palette';
import { ShadedShape } from '../scenery/ShadedShape';

type ChunkProps = Point & { radius: number; seed: number; color?: string };

/** A faceted lump of ice or stone. */
export function Chunk({ x, y, radius, seed, color = '#DDF1FF' }: ChunkProps): ReactElement {
  const random = createRandom(seed);
  const corners = createRange(8).map((index) => getPolarPoint(8 + random() * 3, index * 45 + random() * 26));
  const outline = `M${corners.map((corner) => `${corner.x} ${corner.y}`).join('L')}Z`;
  return (
    <Group x={x} y={y} scale={radius / 10}>
      <ShadedShape path={outline} color={color} depth={3.4}>
        <path d="M-12-12H5L0-3-6 1-12 0Z" fill={PALETTE.white} fillOpacity={0.35} />
        <path d="M0-3 12 2V12H-3Z" fill={PALETTE.purple} fillOpacity={0.12} />
      </ShadedShape>
    </Group>
  );
}
