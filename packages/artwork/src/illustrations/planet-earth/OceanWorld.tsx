import type { ReactElement } from 'react';
import { BlueWhale } from '../../parts/animals/BlueWhale';
import { Fish } from '../../parts/animals/Fish';
import { SceneFrame } from '../../parts/core/frames';
import { Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Cloud } from '../../parts/scenery/Cloud';
import { BirdFlock, DAY_SKY_COLORS, DaytimeSun } from '../../parts/scenery/daylight';
import { Palm } from '../../parts/scenery/plants';
import { Sailboat } from '../../parts/scenery/Sailboat';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

const FISH_POSITIONS = [
  { x: 296, y: 372 },
  { x: 326, y: 356 },
  { x: 332, y: 386 },
  { x: 360, y: 368 },
  { x: 366, y: 340 },
];
const WATER_PATH = `M0 200${'q12.5 8 25 0t25 0'.repeat(8)}`;

function Seabed(): ReactElement {
  return (
    <g>
      <path
        d="M22 440q-14-24 0-44t-2-46M44 440q12-18 0-34t4-28M384 440q-10-16 0-34"
        fill="none"
        stroke="#2FD0A0"
        strokeWidth={8}
      />
      <path d="M0 420Q70 404 150 426T400 418V440H0Z" fill="#232A8C" />
      <path
        d="M92 428V394M92 416Q76 414 76 400M92 410Q108 408 108 392M250 434V414M250 426Q238 424 238 416M250 424Q262 422 262 410"
        fill="none"
        stroke={PALETTE.pink}
        strokeWidth={7}
      />
    </g>
  );
}

export function OceanWorld(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={DAY_SKY_COLORS} height={260} />
      <DaytimeSun x={52} y={124} scale={0.7} />
      <Cloud x={232} y={112} scale={0.7} />
      <Cloud x={370} y={76} scale={0.6} opacity={0.7} />
      <BirdFlock x={196} y={150} scale={0.7} />
      <Palm x={322} y={190} scale={0.6} />
      <Palm x={356} y={192} scale={0.42} isMirrored />
      <ShadedShape path="M280 210Q302 180 336 182T392 210Z" color="#FFD98A" />
      <Sailboat x={136} y={200} scale={0.72} rotation={-3} />
      <Gradient colors={['#4FDAF2', '#27A5EE', '#2260D4']}>
        <path d={`${WATER_PATH}V440H0Z`} />
      </Gradient>
      <Gradient colors={['#FFD98AC0', '#3C8FD080', '#2260D400']}>
        <path d="M286 202H386L400 218V330H226Q262 250 286 202Z" />
      </Gradient>
      <Gradient colors={['#FFFFFF45', '#FFFFFF00']}>
        <path d="M30 204H62L150 420H80ZM96 204H112L236 420H196ZM180 204H210L380 420H310Z" />
      </Gradient>
      <path d={WATER_PATH} fill="none" stroke="#E4FBFF" strokeWidth={4} />
      <Seabed />
      <BlueWhale x={186} y={304} scale={1.02} rotation={3} />
      {FISH_POSITIONS.map((position) => (
        <Fish key={position.y} {...position} color={PALETTE.gold} scale={0.6} isMirrored />
      ))}
      {[3, 5, 7].map((radius) => (
        <circle
          key={radius}
          cx={radius * 6 + 6}
          cy={306 - radius * 11}
          r={radius}
          fill={PALETTE.white}
          opacity={0.45}
        />
      ))}
    </SceneFrame>
  );
}
