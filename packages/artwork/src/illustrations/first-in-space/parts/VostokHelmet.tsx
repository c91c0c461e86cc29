import type { ReactElement } from 'react';
import { Head, type HeadProps } from '../../../parts/characters/Head';
import { Group, type TransformProps } from '../../../parts/core/Group';
import { Clip } from '../../../parts/core/paint';
import { PALETTE } from '../../../parts/core/palette';

/** A helmet of radius 28 around the origin. */
export function VostokHelmet({ hairStyle, ...transform }: TransformProps & Pick<HeadProps, 'hairStyle'>): ReactElement {
  return (
    <Group {...transform}>
      <rect x={-19} y={20} width={38} height={11} rx={5} fill={PALETTE.metal} />
      <circle r={28} fill={PALETTE.white} />
      <Clip shape={<ellipse cy={3} rx={21} ry={19} />}>
        <circle r={28} fill={PALETTE.indigo} />
        <Group y={3} scale={0.9}>
          <Head skinTone="light" hairStyle={hairStyle} hairColor="#8A5A3A" />
        </Group>
      </Clip>
      <path d="M-10-20Q0-24 10-20" fill="none" stroke={PALETTE.coral} strokeWidth={3.5} />
    </Group>
  );
}
