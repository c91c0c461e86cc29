import type { ReactElement } from 'react';
import { Group } from '../core/Group';
import { Clip } from '../core/paint';
import { PALETTE } from '../core/palette';
import { darkenColor, mixColors } from '../scenery/colors';
import { Hair, type HairStyle } from './Hair';

export const SKIN_COLORS = { light: '#FFD9BD', tan: '#F0B588', brown: '#C98555', dark: '#A06240' };
export const DEFAULT_HAIR_COLOR = '#55302E';

const EYE_COLOR = '#241540';
const MOUTH_COLOR = '#6E1F3F';

export type HeadProps = {
  skinTone?: keyof typeof SKIN_COLORS;
  hairStyle?: HairStyle;
  hairColor?: string;
  /** Color of the head covering, hair tie and scarf. */
  accessoryColor?: string;
  expression?: 'smile' | 'wonder';
  hasBeard?: boolean;
  hasGlasses?: boolean;
  isFromBehind?: boolean;
};

function Mouth({ expression }: Pick<HeadProps, 'expression'>): ReactElement {
  const shape =
    expression === 'wonder' ? (
      <ellipse cy={11.5} rx={2.8} ry={3.4} />
    ) : (
      <path d="M-5 8.6Q0 9.8 5 8.6 4.4 14.5 0 14.5T-5 8.6Z" />
    );
  return (
    <Clip shape={shape}>
      <rect x={-6} y={7} width={12} height={9} fill={MOUTH_COLOR} />
      <circle cy={16} r={3.8} fill="#FF8A96" />
    </Clip>
  );
}

function Face({ skinTone = 'tan', hairColor = DEFAULT_HAIR_COLOR, expression, hasGlasses }: HeadProps): ReactElement {
  const browY = expression === 'wonder' ? -4.6 : -3.4;
  return (
    <Group x={1.5}>
      {[-7.5, 7.5].map((x) => (
        <g key={x}>
          <ellipse cx={x * 1.6} cy={8} rx={3.6} ry={2.5} fill={PALETTE.coral} opacity={0.4} />
          <ellipse cx={x} cy={2} rx={2.5} ry={3.1} fill={EYE_COLOR} />
          <circle cx={x - 0.7} cy={0.8} r={1} fill={PALETTE.white} />
          <path d={`M${x - 2.5} ${browY}q2.5-1.6 5 0`} fill="none" stroke={darkenColor(hairColor)} strokeWidth={1.2} />
          {hasGlasses && <circle cx={x} cy={2} r={5.8} fill="#FFFFFF30" stroke={PALETTE.purple} strokeWidth={1.4} />}
        </g>
      ))}
      {hasGlasses && <path d="M-1.5 1.5h3" stroke={PALETTE.purple} strokeWidth={1.4} />}
      <ellipse cy={5.8} rx={2} ry={1.3} fill={mixColors(SKIN_COLORS[skinTone], MOUTH_COLOR, 0.25)} />
      <Mouth expression={expression} />
    </Group>
  );
}

/** A head of radius 20 around the origin, without the back layer of its hair. */
export function Head(props: HeadProps): ReactElement {
  const {
    skinTone = 'tan',
    hairStyle,
    hairColor = DEFAULT_HAIR_COLOR,
    accessoryColor = PALETTE.gold,
    hasBeard,
    isFromBehind,
  } = props;
  const skinColor = SKIN_COLORS[skinTone];
  const coverColor = hairStyle === 'hijab' ? accessoryColor : hairColor;
  return (
    <g>
      {[-20, 20].map((x) => (
        <circle key={x} cx={x} cy={4} r={3.8} fill={darkenColor(skinColor, 0.08)} />
      ))}
      <rect
        x={-20}
        y={-20}
        width={40}
        height={39.5}
        rx={18.5}
        fill={isFromBehind && hairStyle !== 'bald' ? coverColor : skinColor}
      />
      {hasBeard && !isFromBehind && (
        <path d="M-20 2Q-16 11-8 8 1 4 10 8 17 11 20 2 23 26 1 30-23 26-20 2Z" fill={hairColor} />
      )}
      {!isFromBehind && <Face {...props} />}
      <Hair layer="front" hairStyle={hairStyle} hairColor={hairColor} accessoryColor={accessoryColor} />
    </g>
  );
}
