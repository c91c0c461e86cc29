import type { ReactElement } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { Glow, Gradient } from '../core/paint';
import { PALETTE } from '../core/palette';
import { AntennaDish, FOIL_SHADE, FoilBox, SolarWing } from './hardware';

/** The cruise stack, 195 × 135 units around the origin: transfer module, planetary orbiter, and Mio in its sunshield. */
export function BepiColombo(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Glow y={48} radius={26} color={PALETTE.sky} />
      <Gradient colors={[PALETTE.cyan, '#4CC3FF00']}>
        <path d="M-11 36H-4L-1 74H-15ZM4 36H11L15 74H1Z" />
      </Gradient>
      <SolarWing x={17} y={22} length={80} width={19} panelCount={5} />
      <SolarWing x={-17} y={22} rotation={180} length={80} width={19} panelCount={5} />
      <SolarWing x={15} y={-10} rotation={-24} length={46} width={12} />
      <path d="M-16-8-32-14" stroke={PALETTE.metal} strokeWidth={2} />
      <AntennaDish x={-32} y={-14} rotation={-60} scale={0.26} />
      <FoilBox y={23} width={38} height={29} colors={[PALETTE.lightMetal, PALETTE.darkMetal]} />
      <FoilBox y={-7} width={34} height={29} colors={[PALETTE.white, PALETTE.metal]} />
      <FoilBox y={-48} width={24} height={14} colors={[PALETTE.sky, PALETTE.blue]} />
      <path d="M0-55V-61M-6-61H6" stroke={PALETTE.white} strokeWidth={2.4} />
      <Gradient colors={[PALETTE.gold, FOIL_SHADE]} direction="horizontal">
        <path d="M-13-22-23-50 22-42 13-22Z" />
      </Gradient>
    </Group>
  );
}
