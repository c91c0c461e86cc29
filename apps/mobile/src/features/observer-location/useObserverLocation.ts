import { useMemo } from 'react';
import { useRecord } from '../../platform/records/useRecords';
import { useServices } from '../../platform/useServices';
import { getDefaultLocation } from './cities.rules';
import { CHOSEN_LOCATION_RECORD } from './observer-location.repository';
import type { ObserverLocation } from './observer-location.types';

/** The chosen city, or else the city of the device's time zone. The object is stable between renders. */
export function useObserverLocation(): ObserverLocation {
  const { clock } = useServices();
  const chosenLocation = useRecord(CHOSEN_LOCATION_RECORD);
  return useMemo(() => chosenLocation ?? getDefaultLocation(clock.getTimeZone()), [chosenLocation, clock]);
}
