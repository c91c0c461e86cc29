import type { ReactElement, ReactNode } from 'react';
import type { Point } from '../core/geometry';
import { Group, type TransformProps } from '../core/Group';
import { Clip, Gradient } from '../core/paint';
import { PALETTE } from '../core/palette';
import { ShadedShape } from '../scenery/ShadedShape';
import { Head, type HeadProps } from './Head';
import { getLimbJoints, Limb, type LimbAngles } from './Limb';
import { PERSON_POSES, type Skeleton } from './person-poses';

const POSES = {
  stand: PERSON_POSES.stand,
  wave: PERSON_POSES.wave,
  jump: PERSON_POSES.jump,
  float: { leftArm: [160, 196], rightArm: [14, -30], leftLeg: [98, 138], rightLeg: [58, 104], headTilt: -6 },
} satisfies Record<string, Skeleton>;

type AstronautProps = TransformProps &
  Pick<HeadProps, 'skinTone' | 'hairStyle' | 'hairColor' | 'expression'> & {
    pose?: keyof typeof POSES;
    visor?: 'gold' | 'clear';
    stripeColor?: string;
  };

type SuitLimbProps = { start: Point; angles: LimbAngles; width: number; stripeColor: string; children: ReactNode };

/** `children` is the glove or boot, drawn as if the limb pointed down. */
function SuitLimb({ start, angles, width, stripeColor, children }: SuitLimbProps): ReactElement {
  const { middle, end } = getLimbJoints(start, angles, 33);
  return (
    <g>
      <Limb points={[start, middle, end]} color={PALETTE.metal} width={width} />
      <Group x={-1.2} y={-1}>
        <Limb points={[start, middle, end]} color={PALETTE.white} width={width - 4} />
      </Group>
      <Group {...end} rotation={angles[1] - 90}>
        <rect x={-width / 2} y={-10} width={width} height={3.6} fill={stripeColor} />
        {children}
      </Group>
    </g>
  );
}

const GLOVE = (
  <>
    <rect x={-7} y={-2} width={14} height={15} rx={6.5} fill={PALETTE.midMetal} />
    <path d="M-4 3-8.5 6" stroke={PALETTE.midMetal} strokeWidth={5} />
    <rect x={-8} y={-3} width={16} height={4.5} rx={2} fill={PALETTE.darkMetal} />
  </>
);
const BOOT = (
  <>
    <path d="M-9 9V-3H8Q15 0 15 9Z" fill={PALETTE.midMetal} />
    <path d="M-8 9H14" stroke="#6A71B5" strokeWidth={4} />
  </>
);

function Helmet({ visor = 'gold', ...head }: AstronautProps): ReactElement {
  const visorShape = <rect x={-19} y={-17} width={40} height={35} rx={17} />;
  return (
    <g>
      <rect x={-29} y={-7} width={58} height={15} rx={5} fill={PALETTE.darkMetal} />
      <circle r={26} fill={PALETTE.metal} />
      <circle cx={-1.4} cy={-1.4} r={24} fill={PALETTE.white} />
      <Clip shape={visorShape}>
        <Gradient
          colors={visor === 'gold' ? ['#FFE483', PALETTE.gold, '#E8782F'] : [PALETTE.indigo, PALETTE.blue]}
          direction="diagonal"
        >
          {visorShape}
        </Gradient>
        {visor === 'gold' ? (
          <ellipse cx={6} cy={22} rx={30} ry={15} fill="#B5502F" opacity={0.4} />
        ) : (
          <Group x={1} y={1} scale={0.8}>
            <Head {...head} />
          </Group>
        )}
      </Clip>
      <path d="M-14-4q2-7 9-9" fill="none" stroke={PALETTE.white} strokeWidth={2.6} opacity={0.7} />
    </g>
  );
}

function ChestPanel(): ReactElement {
  return (
    <g>
      <path d="M-7-58Q-10-45-20-50" fill="none" stroke={PALETTE.sky} strokeWidth={3} />
      <rect x={-11} y={-72} width={22} height={16} rx={4} fill={PALETTE.indigo} />
      <rect x={-7.5} y={-69} width={15} height={4} rx={2} fill={PALETTE.cyan} />
      {[PALETTE.coral, PALETTE.gold, PALETTE.green].map((color, index) => (
        <circle key={color} cx={index * 5.5 - 5.5} cy={-60.5} r={1.9} fill={color} />
      ))}
    </g>
  );
}

/** 130 high. The origin is at the soles of the standing pose, and the chest is at y = -64 in every pose. */
export function Astronaut(props: AstronautProps): ReactElement {
  const { pose = 'stand', stripeColor = PALETTE.coral } = props;
  const skeleton: Skeleton = POSES[pose];
  return (
    <Group {...props}>
      <rect x={-28} y={-94} width={53} height={50} rx={10} fill={PALETTE.darkMetal} />
      <SuitLimb start={{ x: 9.5, y: -44 }} angles={skeleton.rightLeg} width={17.5} stripeColor={stripeColor}>
        {BOOT}
      </SuitLimb>
      <SuitLimb start={{ x: -9.5, y: -44 }} angles={skeleton.leftLeg} width={17.5} stripeColor={stripeColor}>
        <Group isMirrored={pose === 'stand' || pose === 'wave'}>{BOOT}</Group>
      </SuitLimb>
      <SuitLimb start={{ x: 18, y: -73 }} angles={skeleton.rightArm} width={15} stripeColor={stripeColor}>
        {GLOVE}
      </SuitLimb>
      <SuitLimb start={{ x: -18, y: -73 }} angles={skeleton.leftArm} width={15} stripeColor={stripeColor}>
        <Group isMirrored>{GLOVE}</Group>
      </SuitLimb>
      <ShadedShape path="M-19-70Q-19-84-5-84H5Q19-84 19-70V-48Q19-36 0-36T-19-48Z" color={PALETTE.white} depth={3}>
        <path d="M-20-47Q0-42 20-47" fill="none" stroke={PALETTE.midMetal} strokeWidth={4} />
      </ShadedShape>
      <ChestPanel />
      <rect x={-16} y={-85} width={32} height={9} rx={4.5} fill={stripeColor} />
      <Group y={-104} rotation={skeleton.headTilt}>
        <Helmet {...props} />
      </Group>
    </Group>
  );
}
