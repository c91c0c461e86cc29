import { addLearner, type Scenario } from './learner-builder';

export const SURFACE_WALK_SCENARIOS: Record<string, Scenario> = {
  /** Mia has walked on three worlds, and found everything on the Moon and one thing on Io. */
  'world-walker': (records, now) =>
    addLearner(records, now, { id: 'mia', name: 'Mia' }).overrideProgress({
      discoveries: {
        'worlds-walked': ['moon', 'mars', 'io'],
        'surface-objects': ['eagle', 'moon-buggy', 'flag', 'pele'],
      },
    }),
};
