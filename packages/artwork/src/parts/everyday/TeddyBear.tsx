import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { ShadedShape } from '../scenery/ShadedShape';

const FUR = { light: '#FFDDB0', base: '#DE9A5B', dark: '#C47C45' };

/** 150 × 175 units around the origin. */
export function TeddyBear(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      {[false, true].map((isMirrored) => (
        <Group key={String(isMirrored)} isMirrored={isMirrored}>
          <path d="M26 18 58-2" stroke={FUR.dark} strokeWidth={26} strokeLinecap="round" />
          <circle cx={34} cy={66} r={21} fill={FUR.dark} />
          <circle cx={38} cy={70} r={10} fill={FUR.light} />
          <circle cx={34} cy={-66} r={18} fill={FUR.dark} />
          <circle cx={34} cy={-66} r={9} fill={FUR.light} />
        </Group>
      ))}
      <ellipse cy={36} rx={36} ry={40} fill={FUR.base} />
      <ellipse cy={42} rx={21} ry={24} fill={FUR.light} />
      <ShadedShape path="M-46-34a46 41 0 1 0 92 0 46 41 0 1 0-92 0Z" color={FUR.base} />
      <ellipse cy={-20} rx={19} ry={15} fill={FUR.light} />
      <path d="M-19-42v3M19-42v3M-2-26h4" stroke={PALETTE.deepShadow} strokeWidth={9} strokeLinecap="round" />
      <path d="M-8-16q8 7 16 0" fill="none" stroke={PALETTE.deepShadow} strokeWidth={3} strokeLinecap="round" />
      <path d="M0 10-22 0v22L22 0v22Z" fill={PALETTE.coral} />
    </Group>
  );
}
