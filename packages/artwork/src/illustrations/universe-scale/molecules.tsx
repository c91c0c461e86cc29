import type { ReactElement } from 'react';
import { scatterPoints } from '../../parts/bodies/shapes';
import { createRange, getPolarPoint } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { darkenColor } from '../../parts/scenery/colors';
import { Ball } from './parts/Ball';
import { CenteredFrame } from './parts/CenteredFrame';
import { MirroredPair } from '../../parts/core/MirroredPair';
import { RadialCopies } from './parts/RadialCopies';

export function WaterMolecule(): ReactElement {
  return (
    <CenteredFrame>
      <Ball x={52} y={36} radius={38} color={PALETTE.lightMetal} />
      <Ball y={-12} radius={62} color={PALETTE.coral} />
      <Ball x={-52} y={36} radius={38} color={PALETTE.lightMetal} />
    </CenteredFrame>
  );
}

export function SugarMolecule(): ReactElement {
  return (
    <CenteredFrame>
      <RadialCopies count={6}>
        <path d="M36 0 18 31" stroke={PALETTE.metal} strokeWidth={6} />
      </RadialCopies>
      <Ball x={6} y={-80} radius={8} color={PALETTE.white} />
      <Ball x={-11} y={-73} radius={13} color={PALETTE.coral} />
      <Ball x={-50} y={-54} radius={8} color={PALETTE.white} />
      {[0, 60, 120, 180, 240].map((angle) => (
        <g key={angle}>
          <path d="M36 0H66" transform={`rotate(${angle})`} stroke={PALETTE.metal} strokeWidth={6} />
          <Ball {...getPolarPoint(82, angle + 5)} radius={8} color={PALETTE.white} />
          <Ball {...getPolarPoint(47, angle - 21)} radius={8} color={PALETTE.white} />
          <Ball {...getPolarPoint(66, angle)} radius={13} color={angle === 240 ? PALETTE.darkMetal : PALETTE.coral} />
          <Ball {...getPolarPoint(36, angle)} radius={14} color={PALETTE.darkMetal} />
        </g>
      ))}
      <Ball {...getPolarPoint(36, 300)} radius={13} color={PALETTE.coral} />
    </CenteredFrame>
  );
}

const BASE_COLORS = [PALETTE.gold, PALETTE.coral, PALETTE.green, PALETTE.violet];

export function Dna(): ReactElement {
  const getStrandX = (y: number): number => 32 * Math.cos((y * Math.PI) / 66);
  return (
    <CenteredFrame>
      {createRange(14).map((index) => {
        const y = index * 13 - 84;
        return (
          <g key={index} strokeWidth={6}>
            <path d={`M0 ${y}H${getStrandX(y)}`} stroke={BASE_COLORS[index % 4]} />
            <path d={`M0 ${y}H${-getStrandX(y)}`} stroke={BASE_COLORS[(index + 2) % 4]} />
          </g>
        );
      })}
      {[PALETTE.pink, PALETTE.sky].map((color, strandIndex) =>
        createRange(35).map((index) => (
          <Ball
            key={index}
            x={getStrandX(index * 5 - 85 + strandIndex * 66)}
            y={index * 5 - 85}
            radius={7}
            color={color}
          />
        )),
      )}
    </CenteredFrame>
  );
}

function ProteinLobe({ x, y, radius, color }: { x: number; y: number; radius: number; color: string }): ReactElement {
  return (
    <Group x={x} y={y}>
      <circle r={radius * 0.75} fill={darkenColor(color, 0.4)} />
      {scatterPoints(x + y, 20, radius * 0.75)
        .reverse()
        .map((point) => (
          <Ball key={point.x} x={point.x} y={point.y} radius={radius * 0.29} color={color} />
        ))}
    </Group>
  );
}

export function Hemoglobin(): ReactElement {
  return (
    <CenteredFrame>
      {[45, 135, 225, 315].map((angle, index) => (
        <g key={angle}>
          <ProteinLobe
            {...getPolarPoint(54, angle)}
            radius={53}
            color={index % 2 === 0 ? PALETTE.coral : PALETTE.pink}
          />
          <Ball {...getPolarPoint(56, angle)} radius={11} color={PALETTE.gold} />
        </g>
      ))}
    </CenteredFrame>
  );
}

export function Antibody(): ReactElement {
  return (
    <CenteredFrame>
      <MirroredPair>
        <path d="M8 30V0L50-50" fill="none" stroke={PALETTE.violet} strokeWidth={8} />
        <ProteinLobe x={14} y={64} radius={21} color={PALETTE.violet} />
        <ProteinLobe x={15} y={30} radius={21} color={PALETTE.violet} />
        <ProteinLobe x={48} y={-16} radius={19} color={PALETTE.cyan} />
        <ProteinLobe x={71} y={-40} radius={19} color={PALETTE.gold} />
        <ProteinLobe x={27} y={-34} radius={21} color={PALETTE.violet} />
        <ProteinLobe x={50} y={-61} radius={21} color={PALETTE.violet} />
      </MirroredPair>
    </CenteredFrame>
  );
}
