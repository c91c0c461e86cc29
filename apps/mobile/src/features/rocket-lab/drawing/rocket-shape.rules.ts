// Drawing units, not to scale. The origin is where the nose meets the top stage, and y grows toward the engines.

export type StageShape = {
  top: number;
  bottom: number;
  width: number;
  /** The width of the part above it. */
  topWidth: number;
  nozzleOffsets: readonly number[];
};

/** What changes in a drawn rocket. The arrays are indexed by stage, in firing order. */
export type RocketPose = {
  payloadKg: number;
  fuelFractions: number[];
  /** Seconds since each stage separated; 0 or missing while it is attached. */
  separationAges: number[];
  /** 0 while the nose is closed, and 1 once the cargo is out. */
  releaseFraction: number;
};

export const NOSE_HEIGHT = 78;
export const NOZZLE_HEIGHT = 12;

const STAGE_SHAPES: readonly StageShape[] = [
  { top: 176, bottom: 300, width: 60, topWidth: 49, nozzleOffsets: [-18, 18, 0] },
  { top: 76, bottom: 176, width: 49, topWidth: 40, nozzleOffsets: [-11, 11] },
  { top: 0, bottom: 76, width: 40, topWidth: 40, nozzleOffsets: [0] },
];

export function getStageShape(stageCount: number, stageIndex: number): StageShape {
  'worklet';
  const shape = STAGE_SHAPES[STAGE_SHAPES.length - stageCount + stageIndex];
  if (!shape) throw new Error(`stageIndex ${stageIndex} is out of range for stageCount ${stageCount}`);
  return shape;
}

/** The nose grows with the payload: 0.9 at 100 kg and about 1.3 at 30,000 kg. */
export function getNoseScale(payloadKg: number): number {
  'worklet';
  return 0.9 + 0.16 * Math.log10(payloadKg / 100);
}

/** The scale at which a whole rocket stands in `availableHeight`. Fewer stages are drawn larger, yet stand shorter. */
export function getStandingScale(stageCount: number, availableHeight: number): number {
  'worklet';
  const length = getStageShape(stageCount, 0).bottom + NOZZLE_HEIGHT + NOSE_HEIGHT;
  return (availableHeight * (0.58 + 0.14 * stageCount)) / length;
}
