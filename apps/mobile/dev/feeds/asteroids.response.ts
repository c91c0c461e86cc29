import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { FakeRequest } from './fake-request.types';

const SIGNATURE = { source: 'NASA/JPL SBDB Close Approach Data API', version: '1.5' };
const FIELDS = ['des', 'jd', 'dist', 'v_rel', 'h', 'diameter', 'fullname'];
const UNIX_EPOCH_JULIAN_DATE = 2_440_587.5;

/** Invented objects. The keys after `hoursAhead` are the provider's columns. */
const APPROACHES = [
  { code: 'AB3', hoursAhead: 5, dist: '0.0081', v_rel: '8.42', h: '25.9', diameter: null },
  { code: 'AK', hoursAhead: 21, dist: '0.0016', v_rel: '11.07', h: '29.7', diameter: null },
  { code: 'AC12', hoursAhead: 40, dist: '0.0312', v_rel: '14.9', h: '22.6', diameter: null },
  { code: 'AF1', hoursAhead: 62, dist: '0.0139', v_rel: '6.31', h: '27.3', diameter: null },
  { code: 'AQ7', hoursAhead: 85, dist: '0.0468', v_rel: '19.55', h: '20.1', diameter: '0.34' },
  { code: 'AM2', hoursAhead: 109, dist: '0.0054', v_rel: '9.8', h: '23.9', diameter: null },
  { code: 'AT5', hoursAhead: 150, dist: '0.0227', v_rel: '12.64', h: null, diameter: null },
];

/** The shape of JPL's close-approach API: every cell is a string or null, and an empty result has no `data`. */
export function createAsteroidsResponse({ now, options }: FakeRequest): unknown {
  if (options.feed === 'empty') return { signature: SIGNATURE, count: 0 };
  const data = APPROACHES.map(({ code, hoursAhead, dist, v_rel, h, diameter }) => {
    const designation = `${now.getUTCFullYear()} ${code}`;
    const julianDate = UNIX_EPOCH_JULIAN_DATE + (now.getTime() + hoursAhead * millisecondsInHour) / millisecondsInDay;
    return [designation, julianDate.toFixed(9), dist, v_rel, h, diameter, `       (${designation})`];
  });
  return { signature: SIGNATURE, count: data.length, fields: FIELDS, data };
}
