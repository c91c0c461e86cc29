import type { ReactElement } from 'react';
import { Astronaut } from '../../parts/characters/Astronaut';
import { SceneFrame } from '../../parts/core/frames';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { Sphere } from '../../parts/core/Sphere';
import { Star } from '../../parts/deep-sky/Star';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { CrateredGround, Mountains } from '../../parts/scenery/terrain';

function TwinShadows(): ReactElement {
  return (
    <g>
      <g fill={PALETTE.deepShadow} opacity={0.4}>
        <path d="M208 398 128 440H176L228 398Z" />
        <path d="M210 398 242 440H286L230 398Z" />
      </g>
    </g>
  );
}

export function DoubleSunset(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#1F1266', '#5A2490', '#B83F8F', '#FF8A5C', '#FFD98A']} />
      <Starfield seed={45} height={140} starCount={36} />
      <Sphere x={84} y={174} radius={66} color="#8F8BEA" shading="none" tilt={-20}>
        {[-70, -34, 4, 44].map((y) => (
          <path fill="none" key={y} d={`M-100 ${y}q50 18 100 10t100 4`} stroke="#D5C4FF" strokeWidth={14 + y / 10} />
        ))}
        <circle cx={-18} cy={-34} r={106} fill={PALETTE.deepShadow} opacity={0.55} />
      </Sphere>
      <Star x={156} y={296} radius={44} color="#FFAE2E" />
      <Star x={296} y={272} radius={19} color="#F0352F" />
      <Mountains y={346} height={46} peakCount={7} color="#C25A8F" />
      <CrateredGround y={340} depth={100} color="#A85AA8" craterCount={5} />
      <ShadedShape path="M340 440 352 320 366 290 378 330 388 270 400 290V440Z" color="#57298C" depth={8} />
      <ShadedShape path="M0 440V320L16 300 30 370 44 350 66 440Z" color="#57298C" depth={8} />
      <TwinShadows />
      <Astronaut x={219} y={400} scale={0.78} pose="wave" />
    </SceneFrame>
  );
}
