import { formatCount, formatNumber } from '../../../platform/number-format.rules';

export const builderMessages = {
  scene: (stageCount: number, paint: string, cargo: string) =>
    `${paint} rocket with ${formatCount(stageCount, 'stage')} in the hangar. Cargo: ${cargo}.`,
  stages: 'Stages',
  stageCount: (stageCount: number) => formatCount(stageCount, 'stage'),
  fuel: 'Fuel',
  payload: 'Cargo weight',
  paint: 'Paint',
  paints: { red: 'Red', orange: 'Orange', green: 'Green', blue: 'Blue', violet: 'Purple', pink: 'Pink' },
  cargo: 'Cargo',
  cargoNames: {
    teddy: 'Teddy',
    astronaut: 'Astronaut',
    satellite: 'Satellite',
    telescope: 'Telescope',
    rover: 'Rover',
    tycho: 'Tycho',
  },
  manualStaging: 'Drop stages myself',
  manualStagingDetail: 'Tap the button when a tank runs dry',
  stepByStep: 'Fly step by step',
  stepByStepDetail: 'The flight waits for you at every event',
  launch: 'Launch',
  lift: 'Lift',
  liftReading: (ratio: number) =>
    `Lift: ${ratio > 1 ? 'strong enough' : 'too heavy'}. The push is ${formatNumber(ratio, 2)} times the weight.`,
  speed: 'Speed',
  speedReadings: {
    low: 'Speed: probably too little for this goal',
    good: 'Speed: about right for this goal',
    high: 'Speed: too much for this goal',
  },
  startBuilding: 'Build my rocket',
  goal: 'Your goal',
  starsHeading: 'Carry more cargo to earn more stars',
};
