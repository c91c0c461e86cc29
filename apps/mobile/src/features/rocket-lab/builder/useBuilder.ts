import { useEffect } from 'react';
import { useDerivedValue, useSharedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { useAppNavigation } from '../../../platform/useAppNavigation';
import { getPayloadSteps } from '../mission.rules';
import type { Mission } from '../mission.types';
import type { Design, RocketLabOptions } from '../rocket-lab.schema';
import { useRocketLab } from '../useRocketLab';

export type BuilderModel = {
  /** The saved design. */
  design: Design;
  /** The design that the sliders show, also during a drag. */
  liveDesign: DerivedValue<Design>;
  options: RocketLabOptions;
  isFirstVisit: boolean;
  fuelPercent: SharedValue<number>;
  payloadIndex: SharedValue<number>;
  payloadStepsKg: number[];
  onChangeDesign: (changes: Partial<Design>) => void;
  onChangeOptions: (changes: Partial<RocketLabOptions>) => void;
  onLaunch: () => void;
};

export function useBuilder(mission: Mission): BuilderModel {
  const navigation = useAppNavigation();
  const { lab, getDesign, saveDesign, saveOptions } = useRocketLab();
  const design = getDesign(mission);
  const payloadStepsKg = getPayloadSteps(mission);
  const savedPayloadIndex = payloadStepsKg.indexOf(design.payloadKg);
  const fuelPercent = useSharedValue(design.fuelPercent);
  const payloadIndex = useSharedValue(savedPayloadIndex);
  const liveDesign = useDerivedValue(() => ({
    ...design,
    fuelPercent: fuelPercent.get(),
    payloadKg: payloadStepsKg[payloadIndex.get()] ?? design.payloadKg,
  }));

  // A hint on the result screen also changes the saved design.
  useEffect(() => fuelPercent.set(design.fuelPercent), [design.fuelPercent, fuelPercent]);
  useEffect(() => payloadIndex.set(savedPayloadIndex), [payloadIndex, savedPayloadIndex]);

  return {
    design,
    liveDesign,
    options: lab,
    isFirstVisit: !(mission.id in lab.designs),
    fuelPercent,
    payloadIndex,
    payloadStepsKg,
    onChangeDesign: (changes) => saveDesign(mission, { ...design, ...changes }),
    onChangeOptions: saveOptions,
    onLaunch: () => {
      saveDesign(mission, design);
      navigation.navigate('RocketFlight', { missionId: mission.id });
    },
  };
}
