import { useEffect, useState } from 'react';
import { useRecord } from '../../platform/records/useRecords';
import { getCacheRecord } from '../feeds/feeds.repository';
import { useRecordDiscovery } from '../progress/useRecordActivity';
import { LAUNCHES_FEED } from './launches.client';
import { BUNDLED_SCHEDULE } from './launches.repository';
import type { Rocket } from './launches.types';
import { filterByRocket, getRocket } from './rockets.rules';
import { selectNewerSchedule } from './schedule.rules';

const DEFAULT_ROCKET_ID = 'starship';
const CACHE_RECORD = getCacheRecord(LAUNCHES_FEED);

type RocketGalleryViewModel = { rocket: Rocket; launchCount: number; onSelect: (rocketId: string) => void };

/** Reads the cached schedule and requests nothing. */
export function useRocketGallery(initialRocketId: string = DEFAULT_ROCKET_ID): RocketGalleryViewModel {
  const [rocketId, setRocketId] = useState(initialRocketId);
  const { launches } = selectNewerSchedule(useRecord(CACHE_RECORD)?.payload ?? null, BUNDLED_SCHEDULE);
  const recordRocket = useRecordDiscovery('launch-vehicles');
  useEffect(() => recordRocket(rocketId), [recordRocket, rocketId]);

  const rocket = getRocket(rocketId);
  return { rocket, launchCount: filterByRocket(launches, rocket).length, onSelect: setRocketId };
}
