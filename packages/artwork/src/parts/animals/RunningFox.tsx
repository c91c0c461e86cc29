import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { ShadedShape } from '../scenery/ShadedShape';

const FUR_COLOR = '#FF8A3D';

/** Faces right, 215 long. The origin is on the ground under its body, and its tail ends at (-108, -134). */
export function RunningFox(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-26-36-34-14-54-6M36-40 54-22 50-6" fill="none" stroke="#C8542F" strokeWidth={9} />
      <ShadedShape path="M-36-42C-84-30-128-70-108-134C-90-104-40-110-36-42Z" color={FUR_COLOR} depth={5}>
        <path d="M-130-140H-70L-76-106-88-104-86-92-100-94-102-80-130-88Z" fill={PALETTE.cream} />
      </ShadedShape>
      <path d="M-34-40-52-22-76-22M38-42 66-32 84-18" fill="none" stroke={FUR_COLOR} strokeWidth={11} />
      <path d="M-68-22H-78M78-23 86-16M-48-8-56-5M51-11 50-4" fill="none" stroke="#5A2A4A" strokeWidth={11} />
      <ShadedShape path="M-44-52C-20-70 20-58 40-70L58-46C42-18 0-30-22-26C-44-22-54-40-44-52Z" color={FUR_COLOR}>
        <ellipse cx={52} cy={-42} rx={18} ry={20} fill={PALETTE.cream} />
      </ShadedShape>
      <path d="M36-76 34-112 58-90ZM56-88 68-114 78-80Z" fill={FUR_COLOR} />
      <path d="M40-84 38-103 51-90ZM63-89 68-104 73-86Z" fill="#5A2A4A" />
      <ShadedShape path="M28-62Q34-94 60-92 78-90 84-76L104-72Q92-48 60-48 40-48 28-62Z" color={FUR_COLOR} depth={2}>
        <path d="M26-62Q54-74 70-64L106-72 90-44H36Z" fill={PALETTE.cream} />
      </ShadedShape>
      <circle cx={103} cy={-72} r={4.2} fill={PALETTE.night} />
      <circle cx={68} cy={-75} r={3.6} fill={PALETTE.night} />
      <circle cx={67} cy={-76.4} r={1.2} fill={PALETTE.white} />
      <path d="M76-60q7 3 13-2" fill="none" stroke="#5A2A4A" strokeWidth={1.6} />
    </Group>
  );
}
