import type { ReactElement } from 'react';
import { createRandom, createRange } from '../core/geometry';
import { Clip, Gradient } from '../core/paint';

type CloudBankProps = { y: number; seed: number; colors: string[] };

/** A layer of cloud tops across a scene, filled with a gradient from about `y` to the bottom edge. */
export function CloudBank({ y, seed, colors }: CloudBankProps): ReactElement {
  const random = createRandom(seed);
  const puffs = createRange(11).map((index) => (
    <circle key={index} cx={index * 40} cy={y + 22 + random() * 14} r={23 + random() * 17} />
  ));
  return (
    <Clip
      shape={
        <>
          {puffs}
          <rect y={y + 28} width={400} height={440} />
        </>
      }
    >
      <Gradient colors={colors}>
        <rect y={y - 20} width={400} height={460 - y} />
      </Gradient>
    </Clip>
  );
}
