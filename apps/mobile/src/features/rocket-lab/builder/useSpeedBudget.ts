import { useMemo } from 'react';
import { useAnimatedReaction, useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Mission } from '../mission.types';
import type { Design } from '../rocket-lab.schema';
import { getSpeedBudget } from './gauge.rules';

type SpeedBudget = { savedSpeed: number; liveSpeed: DerivedValue<number> };

/** The simulator cannot run on the UI thread, so `liveSpeed` is computed on the JavaScript thread at each slider step. */
export function useSpeedBudget(mission: Mission, design: Design, liveDesign: DerivedValue<Design>): SpeedBudget {
  const savedSpeed = useMemo(() => getSpeedBudget(mission, design), [design, mission]);
  const liveSpeed = useSharedValue(savedSpeed);

  function updateLiveSpeed(currentDesign: Design): void {
    liveSpeed.set(getSpeedBudget(mission, currentDesign));
  }

  useAnimatedReaction(
    () => liveDesign.get(),
    (currentDesign) => scheduleOnRN(updateLiveSpeed, currentDesign),
  );
  return { savedSpeed, liveSpeed };
}
