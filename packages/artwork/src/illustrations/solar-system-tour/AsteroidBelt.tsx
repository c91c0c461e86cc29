import type { ReactElement } from 'react';
import { Asteroid } from '../../parts/bodies/Asteroid';
import { Sun } from '../../parts/bodies/Sun';
import { Person } from '../../parts/characters/Person';
import { AMARA } from '../../parts/characters/person-presets';
import { Tycho } from '../../parts/characters/Tycho';
import { SceneFrame } from '../../parts/core/frames';
import { Clip } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Space } from '../../parts/core/sky';
import { OrbitPath } from '../../parts/diagram/OrbitPath';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

const WINDOW_PATH = 'M22 330V230C22 60 378 60 378 230V330Q200 304 22 330Z';
const BUTTON_COLORS = [PALETTE.coral, PALETTE.gold, PALETTE.green];

function ControlPanel(): ReactElement {
  return (
    <g>
      <ShadedShape path="M0 396Q200 360 400 396V440H0Z" color="#4A48B0" />
      <path d="M0 396Q200 360 400 396" fill="none" stroke={PALETTE.lightMetal} strokeWidth={7} />
      <circle cx={200} cy={400} r={34} fill={PALETTE.night} stroke={PALETTE.lightMetal} strokeWidth={5} />
      <path d="M200 400V370a30 30 0 0 1 26 15Z" fill={PALETTE.green} opacity={0.4} />
      {[11, 22].map((radius) => (
        <OrbitPath key={radius} x={200} y={400} radius={radius} color={PALETTE.green} />
      ))}
      <circle cx={210} cy={383} r={3.5} fill={PALETTE.white} />
      {BUTTON_COLORS.map((color, index) => (
        <g key={color}>
          <circle cx={62 + index * 32} cy={416 - index * 3} r={9} fill={color} />
          <path d={`M${274 + index * 32} 402v26`} fill="none" stroke={PALETTE.night} strokeWidth={4} />
          <path d={`M${268 + index * 32} ${420 - index * 6}h12`} fill="none" stroke={color} strokeWidth={7} />
        </g>
      ))}
    </g>
  );
}

export function AsteroidBelt(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#3A3496', '#6A68CC', '#8C94E0']} />
      <path d="M0 60 70 150M400 60 330 150M200 0V100" fill="none" stroke="#2A167030" strokeWidth={10} />
      <Clip shape={<path d={WINDOW_PATH} />}>
        <Space seed={34} tone="teal" />
        <Sun x={92} y={196} radius={10} coronaScale={6} />
        <Asteroid x={232} y={214} radius={60} seed={4} tilt={-20} lightAngle={190} />
      </Clip>
      <path d={WINDOW_PATH} fill="none" stroke={PALETTE.lightMetal} strokeWidth={13} />
      <path d={WINDOW_PATH} fill="none" stroke={PALETTE.darkMetal} strokeWidth={4} strokeDasharray="0.1 34" />
      <Person {...AMARA} x={96} y={420} pose="point" scale={1.5} />
      <Tycho x={314} y={318} scale={0.52} rotation={-10} pose="cheer" />
      <ControlPanel />
    </SceneFrame>
  );
}
