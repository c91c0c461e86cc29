import type { ReactElement } from 'react';
import { createRandom, createRange } from '../core/geometry';
import { Group, type TransformProps } from '../core/Group';
import { Gradient } from '../core/paint';
import { PALETTE } from '../core/palette';
import { darkenColor, lightenColor } from './colors';

/** A band that starts at x = 0. Its origin is the left end of its baseline, and it is filled `depth` below that. */
type BandProps = TransformProps & { seed?: number; color?: string; width?: number; depth?: number };

type RidgeProps = BandProps & { height?: number; peakCount?: number };

/** Rolling hills that rise up to `height` above the baseline. */
export function Hills({
  seed = 1,
  color = '#3DBE84',
  width = 400,
  depth = 240,
  height = 40,
  peakCount = 2,
  ...transform
}: RidgeProps): ReactElement {
  const random = createRandom(seed);
  const segmentCount = peakCount * 2 - 1;
  const step = width / segmentCount;
  const elevations = createRange(segmentCount + 1).map(
    (index) => -height * (((index + seed) % 2) * 0.6 + random() * 0.4),
  );
  const outline = elevations
    .map((y, index) => (index === 0 ? `M0 ${y}` : `S${(index - 0.5) * step} ${y} ${index * step} ${y}`))
    .join('');
  const shape = <path d={`${outline}V${depth}H0Z`} />;
  return (
    <Group {...transform}>
      <Gradient colors={[color, darkenColor(color, 0.4)]}>{shape}</Gradient>
      <path d={outline} fill="none" stroke={lightenColor(color, 0.14)} strokeWidth={2.5} />
    </Group>
  );
}

/** 200 wide and 100 high, with the origin at the center of its base. */
function Peak({ color, hasSnow }: { color: string; hasSnow: boolean }): ReactElement {
  return (
    <g>
      <path d="M-100 0-52-52-42-50-6-96Q0-103 6-96L44-46 54-47 100 0Z" fill={color} />
      {hasSnow && (
        <path d="M-28-68-6-96Q0-103 6-96L29-66 15-72 7-60-5-73-16-63-18-72Z" fill={lightenColor(color, 0.88)} />
      )}
      <Gradient colors={[`${PALETTE.shadow}50`, `${PALETTE.shadow}48`, `${PALETTE.shadow}00`]}>
        <path d="M1-99.5Q4-99 6-96L44-46 54-47 100 0H22L4-30 12-48-3-74Z" />
      </Gradient>
    </g>
  );
}

/** Peaks that rise up to `height` above the baseline. */
export function Mountains({
  seed = 1,
  color = '#7A6BD6',
  width = 400,
  depth = 240,
  height = 100,
  peakCount = 4,
  hasSnow = true,
  ...transform
}: RidgeProps & { hasSnow?: boolean }): ReactElement {
  const random = createRandom(seed);
  const peaks = createRange(peakCount).map((index) => ({
    x: ((index + 0.2 + random() * 0.6) * width) / peakCount,
    scale: (height / 100) * (0.6 + random() * 0.4),
  }));
  return (
    <Group {...transform}>
      <rect y={-0.5} width={width} height={depth} fill={color} />
      {peaks
        .sort((first, second) => second.scale - first.scale)
        .map((peak) => (
          <Group key={peak.x} {...peak}>
            <Peak color={color} hasSnow={hasSnow} />
          </Group>
        ))}
    </Group>
  );
}

/** Water whose horizon is the baseline. */
export function Sea({ seed = 1, color = '#2F9BEA', width = 400, depth = 160, ...transform }: BandProps): ReactElement {
  const random = createRandom(seed);
  return (
    <Group {...transform}>
      <Gradient colors={[lightenColor(color, 0.2), color, darkenColor(color, 0.5)]}>
        <rect width={width} height={depth} />
      </Gradient>
      {createRange(30).map((index) => {
        const proximity = (index + 1) / 31;
        const span = 5 + proximity * 11;
        const trough = `q${span / 2} ${proximity * 6} ${span} 0`;
        return (
          <path
            key={index}
            d={`M${random() * (width - span * 2)} ${3 + proximity ** 1.6 * (depth - 6)}${trough}${trough}`}
            fill="none"
            stroke={lightenColor(color, 0.65)}
            strokeWidth={1 + proximity * 1.4}
            strokeOpacity={0.5}
          />
        );
      })}
    </Group>
  );
}

/** 48 wide and 28 high, with the origin at the center of its base. */
export function Rock({ color = PALETTE.darkMetal, ...transform }: TransformProps & { color?: string }): ReactElement {
  return (
    <Group {...transform}>
      <ellipse cx={5} rx={28} ry={3.5} fill={PALETTE.shadow} fillOpacity={0.25} />
      <path d="M-24 0-19-16-6-28 11-25 21-13 24 0Z" fill={color} />
      <path d="M11-25 21-13 24 0H-1L4-16Z" fill={darkenColor(color, 0.3)} />
      <path d="M-19-16-6-28 11-25 4-16Z" fill={lightenColor(color, 0.22)} />
    </Group>
  );
}

function GroundCrater({ color, ...transform }: TransformProps & { color: string }): ReactElement {
  return (
    <Group {...transform}>
      <ellipse cx={1} cy={2.5} rx={34} ry={10} fill={darkenColor(color, 0.24)} />
      <ellipse rx={31} ry={9} fill={lightenColor(color, 0.22)} />
      <ellipse rx={25} ry={6.4} fill={darkenColor(color, 0.45)} />
      <ellipse cx={4} cy={2} rx={19} ry={4.2} fill={darkenColor(color, 0.22)} />
    </Group>
  );
}

/** Airless ground whose curved horizon touches the baseline at its center and drops 12 at each end. */
export function CrateredGround({
  seed = 1,
  color = PALETTE.metal,
  width = 400,
  depth = 160,
  craterCount = 8,
  ...transform
}: BandProps & { craterCount?: number }): ReactElement {
  const random = createRandom(seed);
  const phase = random();
  return (
    <Group {...transform}>
      <Gradient colors={[color, darkenColor(color, 0.34)]}>
        <path d={`M0 12Q${width / 2}-12 ${width} 12V${depth}H0Z`} />
      </Gradient>
      {createRange(14).map((index) => (
        <Rock
          key={index}
          x={random() * width}
          y={18 + random() * (depth - 20)}
          scale={0.08 + random() * 0.16}
          color={darkenColor(color, 0.16)}
        />
      ))}
      {createRange(craterCount).map((index) => {
        const proximity = index / craterCount;
        // Steps of the golden ratio keep consecutive craters apart.
        const x = ((phase + index * 0.618) % 1) * width;
        return (
          <GroundCrater
            key={index}
            x={x}
            y={20 + proximity ** 1.3 * (depth - 24)}
            scale={0.35 + proximity * 0.7 + random() * 0.2}
            color={color}
          />
        );
      })}
    </Group>
  );
}
