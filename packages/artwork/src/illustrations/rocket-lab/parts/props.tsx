import type { ReactElement } from 'react';
import { createRange } from '../../../parts/core/geometry';
import { Group, type TransformProps } from '../../../parts/core/Group';
import { Gradient } from '../../../parts/core/paint';
import { PALETTE } from '../../../parts/core/palette';
import { ShadedShape } from '../../../parts/scenery/ShadedShape';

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

/** 100 × 180 units around the origin. */
export function SoundingBalloon(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M0 20v52" stroke={PALETTE.lightMetal} strokeWidth={2} />
      <ShadedShape path="M0 26Q-48-2-48-42a48 48 0 0 1 96 0Q48-2 0 26Z" color={PALETTE.white} depth={9} />
      <rect x={-10} y={70} width={20} height={18} rx={4} fill={PALETTE.orange} />
    </Group>
  );
}

/** 400 wide and about 170 high. The origin is the left end of its lower edge. */
export function AuroraCurtain(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Gradient
        colors={[`${PALETTE.pink}00`, `${PALETTE.violet}66`, `${PALETTE.green}AA`, '#8CFFD0', `${PALETTE.green}00`]}
      >
        {createRange(78).map((index) => {
          const height = 130 + 24 * Math.sin(index * 1.3);
          const y = 22 * Math.sin(index / 7) - height;
          return (
            <rect
              key={index}
              x={index * 5}
              y={y}
              width={9}
              height={height}
              rx={4}
              opacity={0.6 * Math.sin((Math.PI * (index + 1)) / 79)}
            />
          );
        })}
      </Gradient>
    </Group>
  );
}
