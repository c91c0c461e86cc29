import { millisecondsInHour } from 'date-fns/constants';
import { useEffect, useMemo, useState } from 'react';
import { useNow } from '../../platform/useNow';
import type { ObserverLocation } from '../observer-location/observer-location.types';
import { useObserverLocation } from '../observer-location/useObserverLocation';
import { useRecordDiscovery } from '../progress/useRecordActivity';
import type { ShowerForecast } from './meteor-showers.types';
import { getShowerForecast } from './shower-forecast.rules';
import { getUpcomingPeaks } from './shower-peaks.rules';

type MeteorShowers = {
  now: Date;
  location: ObserverLocation;
  /** Soonest first. */
  forecasts: ShowerForecast[];
  selectedForecast: ShowerForecast;
  onSelectShower: (showerId: string) => void;
  /** Wraps around at the ends of `forecasts`. */
  onStep: (direction: -1 | 1) => void;
};

export function useMeteorShowers(): MeteorShowers {
  const location = useObserverLocation();
  const now = useNow();
  const currentHour = useNow(millisecondsInHour);
  const recordDiscovery = useRecordDiscovery('meteor-showers');
  const [chosenId, setChosenId] = useState<string | null>(null);
  const forecasts = useMemo(
    () => getUpcomingPeaks(currentHour).map((peak) => getShowerForecast(peak, currentHour, location)),
    [currentHour, location],
  );

  function getForecast(index: number): ShowerForecast {
    const forecast = forecasts.at(index % forecasts.length);
    if (!forecast) throw new Error('forecasts is empty');
    return forecast;
  }

  const selectedIndex = chosenId === null ? 0 : forecasts.findIndex(({ shower }) => shower.id === chosenId);
  const selectedForecast = getForecast(selectedIndex);
  const selectedId = selectedForecast.shower.id;
  useEffect(() => recordDiscovery(selectedId), [recordDiscovery, selectedId]);

  return {
    now,
    location,
    forecasts,
    selectedForecast,
    onSelectShower: setChosenId,
    onStep: (direction) => setChosenId(getForecast(selectedIndex + direction).shower.id),
  };
}
