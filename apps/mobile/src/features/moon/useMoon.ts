import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { getKeyframeSpan } from '../../components/scene/keyframes.rules';
import { addLocalDays, type LocalDate } from '../../platform/local-date.rules';
import { useNow } from '../../platform/useNow';
import type { ObserverLocation } from '../observer-location/observer-location.types';
import { toObserverDate } from '../observer-location/observer-time.rules';
import { useObserverLocation } from '../observer-location/useObserverLocation';
import { getMoonDay } from './moon-days.rules';
import type { MoonDay } from './moon.types';

const REFRESH_INTERVAL_MS = 5 * millisecondsInMinute;
/** The scrubber spans one cycle of phases, with this many days on each side of its center. */
const CENTER_INDEX = 15;

type MoonModel = {
  now: Date;
  today: LocalDate;
  location: ObserverLocation;
  days: MoonDay[];
  /** The index into `days` under the thumb, on the UI thread. */
  scrubbedIndex: SharedValue<number>;
  settledIndex: number;
  settledDay: MoonDay;
  isScrubbing: boolean;
  onScrubStart: () => void;
  onScrubEnd: (index: number) => void;
  /** Centers the scrubber on `date`. */
  onChooseDate: (date: LocalDate) => void;
};

export function useMoon(): MoonModel {
  const location = useObserverLocation();
  const now = useNow(REFRESH_INTERVAL_MS);
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const [settledIndex, setSettledIndex] = useState(CENTER_INDEX);
  const [isScrubbing, setIsScrubbing] = useState(false);
  const scrubbedIndex = useSharedValue(CENTER_INDEX);

  const today = toObserverDate(now, location);
  const firstDate = addLocalDays(chosenDate ?? today, -CENTER_INDEX);
  const days = useMemo(
    () =>
      Array.from({ length: 2 * CENTER_INDEX + 1 }, (_, index) =>
        getMoonDay(addLocalDays(firstDate, index), now, location),
      ),
    [firstDate, location, now],
  );

  return {
    now,
    today,
    location,
    days,
    scrubbedIndex,
    settledIndex,
    settledDay: getKeyframeSpan(days, settledIndex).start,
    isScrubbing,
    onScrubStart: () => setIsScrubbing(true),
    onScrubEnd: (index) => {
      setSettledIndex(index);
      setIsScrubbing(false);
    },
    onChooseDate: (date) => {
      setChosenDate(date === today ? null : date);
      setSettledIndex(CENTER_INDEX);
      scrubbedIndex.set(CENTER_INDEX);
    },
  };
}
