import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { Star } from '../../parts/deep-sky/Star';
import { CitySkyline } from '../../parts/scenery/buildings';

const VANISHING_POINT = { x: 392, y: 322 };
const LAMP_SCALES = [0.16, 0.26, 0.4, 0.62, 1];

function StreetLamp(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <ellipse rx={60} ry={11} fill={PALETTE.gold} opacity={0.3} />
      <Glow y={-186} radius={84} color={PALETTE.gold} opacity={0.9} />
      <path d="M-11 0-5-40-3-166H3L5-40 11 0Z" fill={PALETTE.night} />
      <path d="M-11-166-18-202H18L11-166Z" fill="#FFF3C0" />
      <path d="M-23-201 0-220 23-201ZM-13-168H13V-162H-13Z" fill={PALETTE.night} />
      <path d="M-16-148H16" stroke={PALETTE.night} strokeWidth={4} />
    </Group>
  );
}

export function StandardCandles(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#0F1650', '#27409C', '#7C6AD0', '#7C6AD0']} />
      <Starfield seed={34} height={260} starCount={40} />
      <CitySkyline y={324} height={74} color="#36388F" seed={4} isLit={false} />
      <Gradient colors={['#4A429E', '#262266']}>
        <rect y={322} width={400} height={118} />
      </Gradient>
      <path d="M392 322 90 440H400V322Z" fill="#5F58B8" />
      <path d="M392 322 90 440" stroke="#9B92E0" strokeWidth={3} />
      {LAMP_SCALES.map((scale) => {
        const x = VANISHING_POINT.x - 336 * scale;
        return (
          <g key={scale} opacity={0.5 + scale / 2}>
            <StreetLamp x={x} y={VANISHING_POINT.y + 106 * scale} scale={scale} />
            <Star x={x + 10} y={190 - 40 * scale} radius={15 * scale} color={PALETTE.cream} hasSpikes glowScale={2.6} />
          </g>
        );
      })}
      <Person
        x={128}
        y={428}
        age="adult"
        outfit="robe"
        hairStyle="bun"
        skinTone="light"
        hairColor="#6B3D2E"
        clothingColor="#C9477A"
        accessoryColor={PALETTE.cream}
        pose="point"
      />
    </SceneFrame>
  );
}
