import type { LimbAngles } from './Limb';

/** Left and right are the viewer's. */
export type Skeleton = {
  leftArm: LimbAngles;
  rightArm: LimbAngles;
  leftLeg: LimbAngles;
  rightLeg: LimbAngles;
  headTilt: number;
};

const STANDING: Skeleton = {
  leftArm: [114, 98],
  rightArm: [66, 82],
  leftLeg: [93, 90],
  rightLeg: [87, 90],
  headTilt: 0,
};

export const PERSON_POSES = {
  stand: STANDING,
  point: { ...STANDING, leftArm: [132, 62], rightArm: [-26, -46], headTilt: -10 },
  wave: { ...STANDING, rightArm: [-2, -62], headTilt: -5 },
  cheer: { ...STANDING, leftArm: [208, 238], rightArm: [-28, -58], leftLeg: [100, 94], rightLeg: [80, 86] },
  jump: { leftArm: [200, 228], rightArm: [-24, -52], leftLeg: [112, 168], rightLeg: [32, 104], headTilt: 5 },
  sit: { leftArm: [128, 114], rightArm: [66, 60], leftLeg: [0, 2], rightLeg: [-20, 4], headTilt: -7 },
  hold: { ...STANDING, leftArm: [104, 2], rightArm: [52, -12], headTilt: 4 },
  walk: { leftArm: [130, 104], rightArm: [62, 28], leftLeg: [102, 126], rightLeg: [62, 84], headTilt: 2 },
} satisfies Record<string, Skeleton>;
