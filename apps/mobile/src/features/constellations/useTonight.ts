import { useMemo } from 'react';
import { useNow } from '../../platform/useNow';
import type { ObserverLocation } from '../observer-location/observer-location.types';
import { useObserverLocation } from '../observer-location/useObserverLocation';
import { formatSighting } from './constellations.messages';
import type { Night } from './constellations.types';
import { createNight, formatNightTime, TIME_STEP_MS } from './night.rules';
import type { TargetEntry } from './sighting.rules';

const DAYLIGHT_TARGET_IDS = ['sun', 'moon'];

export type Tonight = { night: Night; location: ObserverLocation; describeEntry: (entry: TargetEntry) => string };

export function useTonight(): Tonight {
  const location = useObserverLocation();
  const now = useNow(TIME_STEP_MS);
  const night = useMemo(() => createNight(now, location), [location, now]);

  function describeEntry({ target, sighting }: TargetEntry): string {
    const isHiddenByDaylight = !night.isDark && !DAYLIGHT_TARGET_IDS.includes(target.id);
    return formatSighting(
      sighting,
      formatNightTime(night, sighting.minute, location),
      location.cityName,
      isHiddenByDaylight,
    );
  }

  return { night, location, describeEntry };
}
