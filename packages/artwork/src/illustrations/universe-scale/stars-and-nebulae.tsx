import type { ReactElement } from 'react';
import { NEBULA_CARDS } from '../../parts/cards/nebula-cards';
import { Group } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sparkle } from '../../parts/core/sky';
import { Nebula } from '../../parts/deep-sky/Nebula';
import { Star } from '../../parts/deep-sky/Star';
import { StarCluster } from '../../parts/deep-sky/StarCluster';
import { CardSubject } from './parts/CardSubject';
import { CenteredFrame } from './parts/CenteredFrame';
import { GlowFrame } from './parts/GlowFrame';
import { RadialCopies } from './parts/RadialCopies';

export function NeutronStar(): ReactElement {
  return (
    <CenteredFrame>
      <Group rotation={24}>
        <RadialCopies count={2}>
          <g fill="none" stroke={PALETTE.violet} strokeWidth={2.4}>
            <ellipse cx={42} rx={38} ry={42} />
            <ellipse cx={48} rx={46} ry={58} />
          </g>
          <Gradient colors={['#7CF3FF00', PALETTE.cyan, PALETTE.white]}>
            <path d="M-16-98H16L4-46H-4Z" />
          </Gradient>
        </RadialCopies>
      </Group>
      <Star radius={55} color="#8FD8FF" glowScale={1.2} />
    </CenteredFrame>
  );
}

export function CatsEyeNebula(): ReactElement {
  return (
    <CenteredFrame>
      <RadialCopies count={2}>
        <path d="M-90 14Q-50-78 30-52 66-40 90-14 40-44-10-30Z" fill={PALETTE.coral} fillOpacity={0.8} />
      </RadialCopies>
      <path d="M-84 12Q-10-96 84-12 10 96-84 12Z" fill={PALETTE.purple} />
      {[-38, 24].map((rotation) => (
        <Group key={rotation} rotation={rotation}>
          <ellipse rx={54} ry={32} fill="#2FC9C0" fillOpacity={0.5} stroke="#FFB3CF" strokeWidth={2.6} />
        </Group>
      ))}
      <ellipse rx={28} ry={19} fill={PALETTE.sky} stroke={PALETTE.cyan} strokeWidth={2} />
      <Glow radius={30} color={PALETTE.white} />
      <Sparkle x={0} y={0} radius={12} />
    </CenteredFrame>
  );
}

export function RingNebula(): ReactElement {
  return (
    <GlowFrame axisRatio={0.84}>
      <CardSubject scale={0.85} rotation={62}>
        {NEBULA_CARDS.ringNebula.subject}
      </CardSubject>
    </GlowFrame>
  );
}

export function CrabNebula(): ReactElement {
  return (
    <GlowFrame axisRatio={0.82}>
      <CardSubject scale={0.85} rotation={58}>
        {NEBULA_CARDS.crabNebula.subject}
      </CardSubject>
    </GlowFrame>
  );
}

export function OmegaCentauri(): ReactElement {
  return (
    <GlowFrame>
      <Glow radius={110} color={PALETTE.violet} opacity={1} />
      <Glow radius={60} color={PALETTE.cream} opacity={1} />
      <StarCluster radius={90} starCount={520} maxStarRadius={2.3} />
    </GlowFrame>
  );
}

export function TarantulaNebula(): ReactElement {
  return (
    <GlowFrame>
      <Nebula radius={92} seed={6} colors={['#C23C6F', PALETTE.orange, '#FFE0A0']} />
      <RadialCopies count={8}>
        <path d="M14 0Q44-26 66 4" fill="none" stroke={PALETTE.cream} strokeOpacity={0.4} strokeWidth={3.5} />
      </RadialCopies>
    </GlowFrame>
  );
}
