import type { ReactElement } from 'react';
import { Group } from '../core/Group';
import { PALETTE } from '../core/palette';
import { Sparkle } from '../core/sky';
import { darkenColor } from '../scenery/colors';
import { ShadedShape } from '../scenery/ShadedShape';

/** `hemRatio` is the share of the legs that is covered. `flare` widens each side of the hem. */
const OUTFIT_CUTS = {
  't-shirt': { hemRatio: 0.04, flare: 0 },
  dress: { hemRatio: 0.4, flare: 9 },
  'winter-coat': { hemRatio: 0.2, flare: 4 },
  'lab-coat': { hemRatio: 0.4, flare: 4 },
  robe: { hemRatio: 0.86, flare: 9 },
};

export type Outfit = keyof typeof OUTFIT_CUTS;

type TorsoProps = {
  outfit: Outfit;
  color: string;
  accessoryColor: string;
  skinColor: string;
  height: number;
  halfWidth: number;
  /** Distance from the hips to the ground. */
  hipHeight: number;
  isFromBehind?: boolean;
};

export function getFabricColor(outfit: Outfit, color: string): string {
  return outfit === 'lab-coat' ? PALETTE.white : color;
}

/** The origin is the base of the neck. */
function OutfitDetails({ outfit, color, accessoryColor, height }: TorsoProps): ReactElement {
  switch (outfit) {
    case 't-shirt':
      return <Sparkle x={1} y={height * 0.48} radius={6.5} color={PALETTE.cream} />;
    case 'dress':
      return (
        <>
          <rect x={-25} y={height * 0.6} width={50} height={3.5} fill={accessoryColor} />
          {[-12, -4, 4, 12].map((x, index) => (
            <circle key={x} cx={x} cy={height + (index % 2) * 5} r={1.7} fill={PALETTE.cream} />
          ))}
        </>
      );
    case 'winter-coat':
      return (
        <>
          <path
            d="M1 0V70M-22 15q22 4 44 0M-22 25q22 4 44 0M-22 35q22 4 44 0M-22 45q22 4 44 0"
            fill="none"
            stroke={darkenColor(color)}
            strokeWidth={1.3}
          />
          <path d="M-11 3Q0 9 11 3M6 7 7 19" fill="none" stroke={accessoryColor} strokeWidth={6.5} />
        </>
      );
    case 'lab-coat':
      return (
        <>
          <path d="M-6 4Q0 8 6 4L0 22Z" fill={color} />
          <path
            d="M-7 2-9 11 0 23 9 11 7 2M0 23V80M-13 42h7M6 42h7"
            fill="none"
            stroke={PALETTE.midMetal}
            strokeWidth={1.3}
          />
        </>
      );
    case 'robe':
      return (
        <>
          <path d="M-3 4-9 110H9L3 4Z" fill={darkenColor(color, 0.45)} stroke={accessoryColor} strokeWidth={1.8} />
          <path d="M0 4-8 13-13 1ZM0 4 8 13 13 1Z" fill={PALETTE.cream} />
        </>
      );
  }
}

/** The clothed upper body. The origin is between the hips. */
export function Torso(props: TorsoProps): ReactElement {
  const { outfit, color, skinColor, height, halfWidth, hipHeight, isFromBehind } = props;
  const { hemRatio, flare } = OUTFIT_CUTS[outfit];
  const hemY = height + hipHeight * hemRatio;
  const hemX = halfWidth + flare;
  const path = `M-4 0Q${-halfWidth} 0 ${-halfWidth} 11L${-hemX} ${hemY}Q0 ${hemY + 5} ${hemX} ${hemY}L${halfWidth} 11Q${halfWidth} 0 4 0Z`;
  return (
    <Group y={-height}>
      <ShadedShape path={path} color={getFabricColor(outfit, color)} depth={3}>
        {!isFromBehind && <OutfitDetails {...props} />}
      </ShadedShape>
      <rect x={-4.5} y={-7} width={9} height={11.5} rx={4.5} fill={darkenColor(skinColor, 0.14)} />
    </Group>
  );
}
