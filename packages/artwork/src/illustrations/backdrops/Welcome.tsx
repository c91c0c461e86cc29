import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Jupiter } from '../../parts/bodies/Jupiter';
import { Mars } from '../../parts/bodies/Mars';
import { Moon } from '../../parts/bodies/Moon';
import { Neptune } from '../../parts/bodies/Neptune';
import { Saturn } from '../../parts/bodies/Saturn';
import { Tycho } from '../../parts/characters/Tycho';
import { SceneFrame } from '../../parts/core/frames';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space, Sparkle } from '../../parts/core/sky';
import { OrbitPath } from '../../parts/diagram/OrbitPath';
import { Cloud } from '../../parts/scenery/Cloud';
import { ToyRocket } from '../../parts/scenery/vehicles';

function RocketWithTrail(): ReactElement {
  return (
    <g>
      <Gradient colors={['#FFFFFFCC', '#FF7EC866', '#9B7BFF11']}>
        <path d="M330 283Q312 336 248 372H290Q326 334 335 285Z" />
      </Gradient>
      <ToyRocket x={347} y={240} scale={0.56} rotation={18} />
    </g>
  );
}

export function Welcome(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={12} />
      <Glow x={196} y={205} radius={180} color={PALETTE.violet} opacity={0.65} />
      {[320, 400, 482].map((radius) => (
        <OrbitPath key={radius} x={200} y={570} radius={radius} opacity={0.2} isDashed />
      ))}
      <Saturn x={76} y={112} radius={27} />
      <Jupiter x={352} y={152} radius={26} />
      <Neptune x={262} y={62} radius={9} />
      <Mars x={36} y={204} radius={13} />
      <Moon x={66} y={298} radius={19} />
      <Glow x={180} y={400} radius={220} color={PALETTE.sky} opacity={0.6} />
      <RocketWithTrail />
      <Earth x={200} y={566} radius={250} longitude={2} latitude={-13} shading="none" hasClouds={false} />
      <Cloud x={92} y={358} scale={0.46} />
      <Cloud x={232} y={338} scale={0.32} isMirrored />
      <Tycho x={192} y={204} scale={0.98} rotation={-7} />
      <Sparkle x={142} y={62} radius={7} color={PALETTE.gold} />
      <Sparkle x={278} y={262} radius={8} color={PALETTE.gold} />
      <Gradient colors={[`${PALETTE.night}00`, `${PALETTE.night}55`, `${PALETTE.night}DD`, PALETTE.night]}>
        <rect y={356} width={400} height={78} />
      </Gradient>
      <rect y={433} width={400} height={7} fill={PALETTE.night} />
    </SceneFrame>
  );
}
