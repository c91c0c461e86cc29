import type { ReactElement } from 'react';
import { createRandom, createRange } from '../../../parts/core/geometry';
import { Group } from '../../../parts/core/Group';
import { Hills } from '../../../parts/scenery/terrain';

/** Flat slabs of basalt from the horizon at `y` to the bottom of a scene. */
export function RockyPlain({ y }: { y: number }): ReactElement {
  const random = createRandom(y);
  return (
    <g>
      <Hills y={y} height={8} seed={4} color="#9C4A35" />
      {createRange(30).map((index) => {
        const proximity = Math.floor(index / 6) / 4;
        return (
          <Group
            key={index}
            x={((index % 6) + random() * 0.8) * 70}
            y={y + 10 + proximity ** 1.4 * (420 - y)}
            scale={0.4 + proximity * 0.6}
            isMirrored={random() > 0.5}
          >
            <path d="M-36 0V5L-14 13 26 10 36 2V-3Z" fill="#5E2A42" />
            <path d="M-36 0-20-8 16-9 36-3 26 5-14 8Z" fill={index % 2 === 0 ? '#D1803F' : '#BC683B'} />
          </Group>
        );
      })}
    </g>
  );
}
