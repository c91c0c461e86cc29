import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { SpiralGalaxy } from '../../parts/deep-sky/SpiralGalaxy';
import { Observatory } from '../../parts/scenery/instruments';
import { Hills } from '../../parts/scenery/terrain';

const WAVE_COLORS = [PALETTE.sky, PALETTE.cyan, PALETTE.green, PALETTE.gold, PALETTE.orange, '#FF5252'];

function getWavePoint(progress: number): string {
  return `${92 + progress * 236},${188 + 22 * Math.sin(Math.log(1 + progress * 4) * 21.5)}`;
}

function LightWave(): ReactElement {
  return (
    <g>
      {WAVE_COLORS.map((color, colorIndex) => (
        <polyline
          key={color}
          points={createRange(31)
            .map((step) => getWavePoint((colorIndex + step / 30) / WAVE_COLORS.length))
            .join(' ')}
          fill="none"
          stroke={color}
          strokeWidth={5}
        />
      ))}
    </g>
  );
}

function ToySpring(): ReactElement {
  return (
    <g>
      {createRange(18).map((index) => {
        const pitch = 5 + index * 0.8;
        const x = 94 + 4.6 * index + 0.4 * index ** 2;
        return (
          <path
            fill="none"
            key={index}
            d={`M${x} 372c${pitch + 8} 0 ${pitch + 8}-38 ${pitch / 2}-38s-8 38 ${pitch / 2} 38`}
            stroke={WAVE_COLORS[Math.floor(index / 3)]}
            strokeWidth={3}
          />
        );
      })}
    </g>
  );
}

export function StretchedLight(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={35} />
      <SpiralGalaxy x={54} y={186} radius={58} inclination={40} tilt={-50} color={PALETTE.sky} />
      <LightWave />
      <Earth x={358} y={236} radius={32} hasClouds={false} />
      <Observatory x={358} y={214} scale={0.42} isMirrored />
      <Hills y={404} height={20} color="#2A8F94" />
      <ToySpring />
      <Person x={52} y={420} scale={1.3} pose="hold" hairStyle="curly" skinTone="dark" clothingColor={PALETTE.sky} />
      <Person
        x={348}
        y={420}
        scale={1.3}
        pose="hold"
        isMirrored
        hairStyle="ponytail"
        skinTone="light"
        hairColor="#C9622E"
        clothingColor={PALETTE.coral}
      />
    </SceneFrame>
  );
}
