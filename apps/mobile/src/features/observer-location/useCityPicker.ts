import { useDeferredValue, useMemo, useState } from 'react';
import { useRecord, useRecords } from '../../platform/records/useRecords';
import { useAppNavigation } from '../../platform/useAppNavigation';
import { useServices } from '../../platform/useServices';
import { getDefaultLocation, searchCities } from './cities.rules';
import { CHOSEN_LOCATION_RECORD } from './observer-location.repository';
import type { City, ObserverLocation } from './observer-location.types';

type CityPicker = {
  query: string;
  setQuery: (query: string) => void;
  cities: City[];
  defaultLocation: ObserverLocation;
  chosenLocation: ObserverLocation | null;
  /** Saves `location` and closes the screen. `null` follows the device's time zone. */
  chooseLocation: (location: ObserverLocation | null) => void;
};

export function useCityPicker(): CityPicker {
  const navigation = useAppNavigation();
  const records = useRecords();
  const { clock } = useServices();
  const chosenLocation = useRecord(CHOSEN_LOCATION_RECORD);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const defaultLocation = useMemo(() => getDefaultLocation(clock.getTimeZone()), [clock]);
  const cities = useMemo(() => searchCities(deferredQuery, defaultLocation.timeZone), [defaultLocation, deferredQuery]);

  function chooseLocation(location: ObserverLocation | null): void {
    records.write(CHOSEN_LOCATION_RECORD, location);
    navigation.goBack();
  }

  return { query, setQuery, cities, defaultLocation, chosenLocation, chooseLocation };
}
