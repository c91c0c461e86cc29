import type { ReactElement } from 'react';
import { Group } from '../core/Group';
import { PALETTE } from '../core/palette';

function Eye({ x, y = -5, height = 20 }: { x: number; y?: number; height?: number }): ReactElement {
  return (
    <Group x={x} y={y}>
      <rect x={-7} y={-height / 2} width={14} height={height} rx={7} fill={PALETTE.cyan} />
      <circle cx={-2} cy={6 - height / 2} r={2.8} fill={PALETTE.white} />
    </Group>
  );
}

function Line({ path, width = 4 }: { path: string; width?: number }): ReactElement {
  return <path d={path} fill="none" stroke={PALETTE.cyan} strokeWidth={width} />;
}

const OPEN_MOUTH = <path d="M-9 10h18q-1 11-9 11t-9-11" fill={PALETTE.cyan} />;

const FEATURES = {
  wave: (
    <>
      <Eye x={-19} />
      <Eye x={19} />
      {OPEN_MOUTH}
    </>
  ),
  cheer: (
    <>
      <Line path="M-27-1q8-15 16 0M11-1q8-15 16 0" width={5.5} />
      <Group y={-5} scale={1.3}>
        {OPEN_MOUTH}
      </Group>
    </>
  ),
  think: (
    <>
      <Eye x={-13} y={-8} height={17} />
      <Eye x={23} y={-9} height={17} />
      <Line path="M0 15l11-2" />
      <Line path="M-21-22q6-5 14-3" width={3} />
    </>
  ),
  sleep: (
    <>
      <Line path="M-28-3q9 10 18 0M10-3q9 10 18 0" width={5} />
      <ellipse cy={17} rx={4} ry={4.6} fill={PALETTE.cyan} />
    </>
  ),
  puzzled: (
    <>
      <Eye x={-19} y={-6} height={23} />
      <Eye x={19} y={-3} height={14} />
      <Line path="M-11 18q4-6 8-2t7 0 7-1M12-18l14 2" width={3.4} />
    </>
  ),
  read: (
    <>
      <Eye x={-18} y={-2} height={16} />
      <Eye x={18} y={-2} height={16} />
      <Line path="M-6 17q6 5 12 0" width={3.4} />
      <g fill="none" stroke={PALETTE.gold} strokeWidth={3}>
        <circle cx={-19} cy={-5} r={15} />
        <circle cx={19} cy={-5} r={15} />
        <path d="M-4-7q4-3 8 0" />
      </g>
    </>
  ),
};

export type TychoPose = keyof typeof FEATURES;

/** The screen on Tycho's hull, 92 × 64 around the origin. */
export function TychoFace({ pose }: { pose: TychoPose }): ReactElement {
  return (
    <g>
      <rect x={-46} y={-33} width={92} height={64} rx={31} fill={PALETTE.navy} />
      <path d="M-38-14q4-10 13-13" fill="none" stroke={PALETTE.white} strokeWidth={3.5} opacity={0.25} />
      {[-31, 31].map((x) => (
        <ellipse key={x} cx={x} cy={13} rx={6} ry={4} fill={PALETTE.pink} opacity={0.8} />
      ))}
      {FEATURES[pose]}
    </g>
  );
}
