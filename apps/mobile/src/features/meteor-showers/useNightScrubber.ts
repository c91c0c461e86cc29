import { useEffect, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { ShowerForecast } from './meteor-showers.types';

type NightScrubber = { scrubbedIndex: SharedValue<number>; settledIndex: number; onScrubEnd: (index: number) => void };

/** An index into `forecast.samples`, which returns to the best time whenever `forecast` changes. */
export function useNightScrubber(forecast: ShowerForecast): NightScrubber {
  const bestIndex = forecast.samples.indexOf(forecast.bestSample);
  const scrubbedIndex = useSharedValue(bestIndex);
  const [choice, setChoice] = useState({ forecast, index: bestIndex });
  if (choice.forecast !== forecast) setChoice({ forecast, index: bestIndex });
  useEffect(() => scrubbedIndex.set(choice.index), [choice, scrubbedIndex]);
  return { scrubbedIndex, settledIndex: choice.index, onScrubEnd: (index) => setChoice({ forecast, index }) };
}
