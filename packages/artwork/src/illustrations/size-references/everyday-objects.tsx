import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { createRange } from '../../parts/core/geometry';
import { PALETTE } from '../../parts/core/palette';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Airplane, Bus, Car as CarPart } from '../../parts/scenery/vehicles';
import { ReferenceFrame } from './parts/ReferenceFrame';

export function Child(): ReactElement {
  return (
    <ReferenceFrame span={104}>
      <Person pose="wave" skinTone="brown" hairStyle="bob" clothingColor={PALETTE.gold} />
    </ReferenceFrame>
  );
}

export function Car(): ReactElement {
  return (
    <ReferenceFrame span={100}>
      <CarPart />
    </ReferenceFrame>
  );
}

export function SchoolBus(): ReactElement {
  return (
    <ReferenceFrame span={160}>
      <Bus />
    </ReferenceFrame>
  );
}

export function BlueWhale(): ReactElement {
  return (
    <ReferenceFrame>
      <path d="M-76-44Q-94-42-100-58-88-60-81-54-82-68-70-74-66-58-72-44ZM-36-48-42-59-22-53Z" fill="#4C9BEA" />
      <ShadedShape path="M-80-52Q-62-38-40-48 10-68 62-60 100-54 100-34 96-10 40-9-50-6-80-52Z" color="#62B6FA">
        <path d="M102-33Q60-24 36-27-10-26-44-14L40 0 102-10Z" fill="#D6EEFF" />
        <path d="M92-25Q56-17 16-21M82-18Q52-12 20-15" fill="none" stroke="#9CCBF2" strokeWidth={1.6} />
        <path d="M-6-50h5M8-54h7M12-46h4M-20-42h5" stroke="#A9DAFF" strokeWidth={2.4} />
      </ShadedShape>
      <path d="M36-26Q28-4 6 0 10-16 20-27Z" fill="#3C7FD9" />
      <circle cx={58} cy={-36} r={3} fill={PALETTE.navy} />
      <circle cx={57} cy={-37} r={1} fill={PALETTE.white} />
    </ReferenceFrame>
  );
}

export function Airliner(): ReactElement {
  return (
    <ReferenceFrame span={154}>
      <Airplane x={1.5} y={-35} />
    </ReferenceFrame>
  );
}

export function SoccerField(): ReactElement {
  return (
    <ReferenceFrame>
      <rect x={-100} y={-130} width={200} height={130} rx={8} fill="#2FB878" />
      {createRange(4).map((index) => (
        <rect key={index} x={-77 + index * 44} y={-130} width={22} height={130} fill={PALETTE.green} />
      ))}
      <g fill="none" stroke={PALETTE.white} strokeWidth={2.6}>
        <path d="M-94-124H94V-6H-94ZM0-124V-6M-94-100H-64V-30H-94M94-100H64V-30H94M-94-81H-83V-49H-94M94-81H83V-49H94" />
        <circle cy={-65} r={18} />
      </g>
    </ReferenceFrame>
  );
}
