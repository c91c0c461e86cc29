import type { ReactElement } from 'react';
import { createRange } from '../core/geometry';
import { Group, type TransformProps } from '../core/Group';
import { darkenColor, lightenColor } from './colors';
import { ShadedShape } from './ShadedShape';

type PlantProps = TransformProps & { color?: string };
type TreeProps = PlantProps & { trunkColor?: string };

const TRUNK_COLOR = '#96593F';

/** 100 high, with the origin at the base of the trunk. */
export function Tree({ color = '#3DCB85', trunkColor = TRUNK_COLOR, ...transform }: TreeProps): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape
        path="M-20-32a21 21 0 0 1-9-39 29 29 0 0 1 58 0 21 21 0 0 1-9 39Q0-24-20-32Z"
        color={color}
        depth={8}
      >
        <path
          d="M-17-78q3-9 11-11M-32-54q0-6 5-9M8-72q4 4 8 0"
          fill="none"
          stroke={lightenColor(color)}
          strokeWidth={3.5}
        />
      </ShadedShape>
      <path d="M-7 0Q-3-18-3.5-36L-16-51-13-53-2-44-1-62H2L3.5-39 14-48 16-45 4-30Q4-14 7 0Z" fill={trunkColor} />
    </Group>
  );
}

/** 110 high, with the origin at the base of the trunk. */
export function Pine({ color = '#1FA67F', trunkColor = TRUNK_COLOR, ...transform }: TreeProps): ReactElement {
  return (
    <Group {...transform}>
      <rect x={-4.5} y={-20} width={9} height={20} rx={2} fill={trunkColor} />
      {createRange(3).map((index) => (
        <Group key={index} y={-16 - index * 27} scale={1 - index * 0.19}>
          <path
            d="M-3-60Q0-65 3-60 16-26 33-6 36 0 28 1 0 7-28 1-36 0-33-6-16-26-3-60Z"
            fill={lightenColor(color, index * 0.06)}
          />
          <path d="M3-60Q16-26 33-6 36 0 28 1 18 3 8 4Z" fill={darkenColor(color)} />
        </Group>
      ))}
    </Group>
  );
}

/** 120 high, with the origin at the base of the trunk. */
export function Palm({ color = '#2FBF80', trunkColor = '#C0834F', ...transform }: TreeProps): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape path="M-7 0Q-7-52 9-90L15-88Q3-48 7 0Z" color={trunkColor} depth={3}>
        <path d="M-8-14h18M-8-30l18 2M-6-46l18 3M-3-62l18 4" stroke={darkenColor(trunkColor)} strokeWidth={1.6} />
      </ShadedShape>
      {[false, true].map((isMirrored) => (
        <Group key={String(isMirrored)} x={12} y={-89} isMirrored={isMirrored}>
          {[30, -8, -48].map((rotation, index) => (
            <Group key={rotation} rotation={rotation}>
              <path d="M0 0Q24-22 50 8L38 3 35-2 32 2 22 0 19-4 16 0Z" fill={darkenColor(color, 0.28 - index * 0.14)} />
            </Group>
          ))}
        </Group>
      ))}
      {[8, 16].map((x) => (
        <circle key={x} cx={x} cy={-86} r={4.5} fill={darkenColor(trunkColor, 0.35)} />
      ))}
    </Group>
  );
}

/** 64 wide and 34 high, with the origin at the center of its base. */
export function Bush({ color = '#2FB47C', ...transform }: PlantProps): ReactElement {
  return (
    <Group {...transform}>
      <ShadedShape path="M-29 0a13 13 0 0 1 11-20 17 17 0 0 1 33-2Q36-22 31 0Z" color={color} depth={5}>
        <path
          d="M-11-21q2-6 8-7M-23-9q1-4 4-5M6-12q3 3 6 0"
          fill="none"
          stroke={lightenColor(color)}
          strokeWidth={2.4}
        />
      </ShadedShape>
    </Group>
  );
}
