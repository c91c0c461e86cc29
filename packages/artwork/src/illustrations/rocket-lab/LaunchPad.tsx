import type { ReactElement } from 'react';
import { Frame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { LaunchTower } from '../../parts/rockets/LaunchTower';
import { RadioDish } from '../../parts/scenery/instruments';
import { Bush, Palm } from '../../parts/scenery/plants';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

function FuelTank({ x, scale }: { x: number; scale: number }): ReactElement {
  return (
    <Group x={x} y={528} scale={scale}>
      <path d="M-22 0-18-36M22 0 18-36M-21-4 18-26M21-4-18-26" stroke={PALETTE.darkMetal} strokeWidth={3} />
      <ShadedShape path="M-27-44a27 27 0 1 0 54 0 27 27 0 1 0-54 0Z" color={PALETTE.white} depth={6}>
        <rect x={-28} y={-48} width={56} height={8} fill={PALETTE.sky} />
      </ShadedShape>
    </Group>
  );
}

/** The rocket's nozzles end at (400, 500). */
export function LaunchPad(): ReactElement {
  return (
    <Frame width={800} height={640} density={2}>
      <FuelTank x={516} scale={1} />
      <FuelTank x={566} scale={0.7} />
      <RadioDish x={690} y={528} scale={0.6} />
      <Palm x={232} y={530} scale={0.75} />
      <Palm x={170} y={530} scale={0.95} isMirrored />
      <Palm x={70} y={532} scale={0.7} />
      <Palm x={622} y={530} scale={0.8} isMirrored />
      <Gradient colors={['#4FD68F', '#1E9E7C', '#17706F']}>
        <path d="M0 528Q400 512 800 528V640H0Z" />
      </Gradient>
      <path d="M364 540H436L500 640H300Z" fill="#5B60A8" />
      <path d="M400 552v88" stroke={PALETTE.cream} strokeWidth={4} strokeDasharray="14 12" />
      <LaunchTower x={314} y={516} scale={1.9} levelCount={8} color="#F0564F" armLength={17} />
      <path d="M354 516l10-34h9v34ZM446 516l-10-34h-9v34Z" fill={PALETTE.indigo} />
      <path d="M272 512H490L522 546H240Z" fill={PALETTE.midMetal} />
      <rect x={266} y={507} width={230} height={10} rx={5} fill={PALETTE.lightMetal} />
      <path d="M280 512H486" stroke={PALETTE.gold} strokeWidth={5} strokeDasharray="12 12" />
      <path d="M366 546v-8a16 16 0 0 1 16-16h36a16 16 0 0 1 16 16v8Z" fill={PALETTE.indigo} />
      <Bush x={222} y={566} scale={1.1} />
      <Bush x={574} y={562} />
      <Bush x={110} y={600} scale={1.5} />
      <Bush x={690} y={606} scale={1.6} />
    </Frame>
  );
}
