import type { ReactElement } from 'react';
import { Astronaut } from '../../parts/characters/Astronaut';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { MarsDesert, Mesa } from '../../parts/landers/sites/MarsDesert';
import { SolarWing } from '../../parts/spacecraft/hardware';

function TomatoPlant(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M0 0V-52" fill="none" stroke="#1C9A65" strokeWidth={3} />
      <path d="M0-12Q-22-12-22-30-2-30 0-12ZM0-24Q22-24 22-42 2-42 0-24ZM0-42Q-16-46-12-64 4-58 0-42Z" fill="#25B574" />
      <path d="M9-14h.1M-9-37h.1" fill="none" stroke="#F0443F" strokeWidth={9} />
    </Group>
  );
}

const DOME_PATH = 'M-112 0a112 118 0 0 1 224 0Z';

function Greenhouse(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Glow y={-40} radius={170} color={PALETTE.cream} opacity={0.6} />
      <Gradient colors={['#BDF3FFDD', '#F3FFD6']}>
        <path d={DOME_PATH} />
      </Gradient>
      {[-78, -42, 0, 42, 78].map((x) => (
        <TomatoPlant key={x} x={x} scale={1.45 - Math.abs(x) / 130} />
      ))}
      <path
        d={`${DOME_PATH}M-60 0Q-58-90 0-118 58-90 60 0M-98-56Q0-76 98-56`}
        fill="none"
        stroke={PALETTE.white}
        strokeWidth={3.5}
      />
      <rect x={-120} y={-4} width={240} height={22} rx={8} fill={PALETTE.lightMetal} />
      <path d="M-100 7H-40M40 7H100" fill="none" stroke={PALETTE.orange} strokeWidth={5} />
    </Group>
  );
}

export function FutureHome(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#2F2070', '#8F4A85', '#F5A070', '#F5A070']} />
      <Starfield seed={87} starCount={36} height={170} />
      <Glow x={70} y={150} radius={18} color={PALETTE.sky} />
      <circle cx={70} cy={150} r={3} fill={PALETTE.cyan} />
      <Mesa x={50} y={310} scale={0.9} color="#B55C60" />
      <MarsDesert y={308} seed={7} />
      <Greenhouse x={256} y={322} scale={1.1} />
      <path d="M280 396v18M346 396v18" fill="none" stroke={PALETTE.lightMetal} strokeWidth={4} />
      <SolarWing x={256} y={388} length={106} width={28} panelCount={4} />
      <ellipse cx={98} cy={410} rx={38} ry={7} fill={PALETTE.shadow} opacity={0.3} />
      <Astronaut
        x={92}
        y={410}
        scale={1.3}
        pose="wave"
        visor="clear"
        skinTone="brown"
        hairStyle="curly"
        stripeColor={PALETTE.sky}
      />
    </SceneFrame>
  );
}
