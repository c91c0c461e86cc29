import type { ReactElement, ReactNode } from 'react';
import { Group, type TransformProps } from '../core/Group';
import { PALETTE } from '../core/palette';
import { darkenColor } from '../scenery/colors';
import { Hair } from './Hair';
import { DEFAULT_HAIR_COLOR, Head, SKIN_COLORS, type HeadProps } from './Head';
import { getLimbJoints, Limb, type LimbJoints } from './Limb';
import { PERSON_POSES, type Skeleton } from './person-poses';
import { getFabricColor, Torso, type Outfit } from './Torso';

const PROPORTIONS = {
  child: { legLength: 28, legWidth: 10, armLength: 26, armWidth: 6.4, torsoHeight: 30, halfWidth: 12, headScale: 0.94 },
  adult: {
    legLength: 54,
    legWidth: 12.5,
    armLength: 42,
    armWidth: 7.6,
    torsoHeight: 46,
    halfWidth: 15,
    headScale: 0.9,
  },
};
const SHOE_HEIGHT = 5;
const LEATHER_COLOR = '#8A5240';

type PersonProps = TransformProps &
  HeadProps & {
    age?: keyof typeof PROPORTIONS;
    pose?: keyof typeof PERSON_POSES;
    outfit?: Outfit;
    clothingColor?: string;
    pantsColor?: string;
    /** A held object, drawn around the hand on the viewer's right. */
    children?: ReactNode;
  };

type ArmProps = {
  joints: LimbJoints;
  handAngle: number;
  width: number;
  skinColor: string;
  sleeveColor: string;
  hasLongSleeve: boolean;
  isPointing?: boolean;
};

function Arm({ joints, handAngle, width, skinColor, sleeveColor, hasLongSleeve, isPointing }: ArmProps): ReactElement {
  const { start, middle, end } = joints;
  const shortSleeveEnd = { x: (start.x + middle.x) / 2, y: (start.y + middle.y) / 2 };
  return (
    <g>
      <Limb points={[start, middle, end]} color={skinColor} width={width} />
      <Limb
        points={hasLongSleeve ? [start, middle, end] : [start, shortSleeveEnd]}
        color={sleeveColor}
        width={width + 2.8}
      />
      <Group {...end} rotation={handAngle}>
        <ellipse cx={2.6} rx={4.8} ry={4.2} fill={skinColor} />
        <path d={isPointing ? 'M3-1.5h8.5' : 'M1-2 3-5.2'} stroke={skinColor} strokeWidth={3} />
      </Group>
    </g>
  );
}

type LegProps = {
  joints: LimbJoints;
  shinAngle: number;
  width: number;
  color: string;
  hasSneaker: boolean;
  isMirrored?: boolean;
};

function Leg({
  joints: { start, middle, end },
  shinAngle,
  width,
  color,
  hasSneaker,
  isMirrored,
}: LegProps): ReactElement {
  return (
    <g>
      <Limb points={[start, middle, end]} color={color} width={width} />
      <Group {...end} rotation={shinAngle - 90} isMirrored={isMirrored} scale={Math.max(1, width / 10.5)}>
        <path d="M-5.5 4V-2H4Q10.5-1.5 10.5 4Z" fill={hasSneaker ? PALETTE.coral : LEATHER_COLOR} />
        <path d="M-4.6 4.2H9.6" stroke={hasSneaker ? PALETTE.white : darkenColor(LEATHER_COLOR)} strokeWidth={2.4} />
      </Group>
    </g>
  );
}

/** Faces the viewer's right. The origin is on the ground under the hips. A child is 100 high and an adult 142. */
export function Person(props: PersonProps): ReactElement {
  const { age = 'child', pose = 'stand', outfit = 't-shirt', skinTone = 'tan', hairColor = DEFAULT_HAIR_COLOR } = props;
  const { clothingColor = PALETTE.orange, pantsColor = '#4658C9', accessoryColor = PALETTE.gold } = props;
  const { legLength, legWidth, armLength, armWidth, torsoHeight, halfWidth, headScale } = PROPORTIONS[age];
  const skeleton: Skeleton = PERSON_POSES[pose];
  const skinColor = SKIN_COLORS[skinTone];

  const shoulder = { x: halfWidth - 3, y: 6.5 - torsoHeight };
  const hipX = halfWidth - legWidth / 2 - 0.8;
  const leftArm = getLimbJoints({ ...shoulder, x: -shoulder.x }, skeleton.leftArm, armLength);
  const rightArm = getLimbJoints(shoulder, skeleton.rightArm, armLength);
  const leftLeg = getLimbJoints({ x: -hipX, y: 0 }, skeleton.leftLeg, legLength);
  const rightLeg = getLimbJoints({ x: hipX, y: 0 }, skeleton.rightLeg, legLength);
  const hipHeight = Math.max(leftLeg.end.y, rightLeg.end.y) + SHOE_HEIGHT;

  const headTransform = { y: -torsoHeight - 19 * headScale, scale: headScale, rotation: skeleton.headTilt };
  const legStyle =
    outfit === 'dress' ? { color: skinColor, width: legWidth - 2.5 } : { color: pantsColor, width: legWidth };
  const armStyle = {
    width: armWidth,
    skinColor,
    sleeveColor: darkenColor(getFabricColor(outfit, clothingColor), 0.09),
    hasLongSleeve: outfit !== 't-shirt' && outfit !== 'dress',
  };
  const backHair = (
    <Group {...headTransform}>
      <Hair {...props} hairColor={hairColor} layer="back" />
    </Group>
  );
  const head = (
    <Group {...headTransform}>
      <Head {...props} />
    </Group>
  );

  return (
    <Group {...props}>
      <Group y={-hipHeight}>
        {backHair}
        <Leg
          {...legStyle}
          hasSneaker={outfit !== 'robe'}
          color={darkenColor(legStyle.color, 0.14)}
          joints={rightLeg}
          shinAngle={skeleton.rightLeg[1]}
        />
        <Leg
          {...legStyle}
          hasSneaker={outfit !== 'robe'}
          joints={leftLeg}
          shinAngle={skeleton.leftLeg[1]}
          isMirrored={!['walk', 'sit', 'jump'].includes(pose)}
        />
        <Torso
          outfit={outfit}
          color={clothingColor}
          accessoryColor={accessoryColor}
          skinColor={skinColor}
          height={torsoHeight}
          halfWidth={halfWidth}
          hipHeight={hipHeight}
          isFromBehind={props.isFromBehind}
        />
        {!props.isFromBehind && head}
        <Group {...rightArm.end}>{props.children}</Group>
        <Arm {...armStyle} joints={leftArm} handAngle={skeleton.leftArm[1]} />
        <Arm {...armStyle} joints={rightArm} handAngle={skeleton.rightArm[1]} isPointing={pose === 'point'} />
        {props.isFromBehind && (
          <>
            {backHair}
            {head}
          </>
        )}
      </Group>
    </Group>
  );
}
