import type { ReactElement } from 'react';
import { createRange } from '../../parts/core/geometry';
import { PALETTE } from '../../parts/core/palette';
import { Cloud } from '../../parts/scenery/Cloud';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { ReferenceFrame } from './parts/ReferenceFrame';

function HorizontalLines({ gap, color }: { gap: number; color: string }): ReactElement {
  const path = createRange(Math.floor(200 / gap)).map((index) => `M-100 ${-index * gap}H100`);
  return <path d={path.join('')} stroke={color} strokeWidth={1.2} />;
}

export function GreatPyramid(): ReactElement {
  return (
    <ReferenceFrame>
      <ShadedShape path="M-100 0 0-122 100 0Z" color="#FFCF7A" depth={0}>
        <HorizontalLines gap={11} color="#E5A655" />
        <path d="M0-122 100 0H36Z" fill={PALETTE.shadow} fillOpacity={0.3} />
      </ShadedShape>
    </ReferenceFrame>
  );
}

export function EiffelTower(): ReactElement {
  const lattice = createRange(28).map((index) => `M-40 ${40 - index * 9}l80-80M40 ${40 - index * 9}l-80-80`);
  return (
    <ReferenceFrame>
      <path d="M0-199V-178" stroke="#FFD9A0" strokeWidth={2} />
      <ShadedShape
        path="M-40 0Q-8-56-3-182H3Q8-56 40 0H25Q18-25 0-25-18-25-25 0ZM-11-40H11L6-66H-6Z"
        color="#F0B070"
        depth={2}
      >
        <path d={lattice.join('')} stroke="#A8683F" strokeWidth={0.9} />
      </ShadedShape>
      <path d="M-25-36H25M-16-70H16M-5-172H5" stroke="#FFD9A0" strokeWidth={5} />
    </ReferenceFrame>
  );
}

export function BurjKhalifa(): ReactElement {
  return (
    <ReferenceFrame>
      <Cloud x={26} y={-104} scale={0.42} />
      <ShadedShape
        path="M-24 0V-22H-18V-56H-13V-96H-8V-136H-4V-164H-1.5L0-200 1.5-172H4V-150H8V-118H12V-78H17V-40H23V0Z"
        color="#CFE8FF"
        depth={3}
      >
        <HorizontalLines gap={7} color="#8FB4E8" />
        <path d="M-4-136V0M5-118V0" stroke={PALETTE.white} strokeWidth={1.4} />
      </ShadedShape>
      <Cloud x={-30} y={-62} scale={0.34} />
    </ReferenceFrame>
  );
}

export function GoldenGateBridge(): ReactElement {
  const hangers = createRange(9).map((index) => {
    const x = (index - 4) * 10;
    return `M${x}-18V${-22 - 28 * (x / 48) ** 2}`;
  });
  return (
    <ReferenceFrame>
      <g fill="none" stroke={PALETTE.coral}>
        <path d={hangers.join('')} />
        <path d="M-99-18Q-66-24-48-50 0 6 48-50 66-24 99-18" strokeWidth={2} />
        <path d="M-48-52V-6M48-52V-6M-98-17H98" strokeWidth={4} />
      </g>
      <rect x={-100} y={-8} width={200} height={8} rx={4} fill={PALETTE.sky} />
    </ReferenceFrame>
  );
}

export function MountEverest(): ReactElement {
  return (
    <ReferenceFrame>
      <ShadedShape path="M-100 0-58-104-44-96 0-200 44-112 56-120 100 0Z" color={PALETTE.violet} depth={0}>
        <path d="M-40-122 0-210 40-126 20-138 8-116-8-140-22-118Z" fill={PALETTE.white} />
        <path d="M0-200 56-130 100 0H24L4-62 16-100-4-150Z" fill={PALETTE.shadow} fillOpacity={0.3} />
      </ShadedShape>
      <Cloud x={-52} y={-52} scale={0.6} />
    </ReferenceFrame>
  );
}
