import { differenceInDays } from 'date-fns/differenceInDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';
import { formatQuantity } from '../settings/units.rules';
import { asteroidsMessages as messages } from './asteroids.messages';
import { compareSize, toLunarDistances } from './asteroids.rules';
import type { CloseApproach } from './asteroids.types';

const DAYS_PER_RESPONSE = 7;

/** A list whose seven days are over is no longer "this week". */
export function formatVisitorCount(count: number, fetchedAt: string, now: Date): string {
  const isOver = differenceInDays(now, parseISO(fetchedAt)) >= DAYS_PER_RESPONSE;
  return isOver ? messages.pastVisitorCount(count) : messages.visitorCount(count);
}

export function formatApproachDay({ approachAt }: CloseApproach, now: Date): string {
  const date = parseISO(approachAt);
  return isSameDay(date, now) ? messages.today : format(date, 'd MMM');
}

export function describeDate({ approachAt }: CloseApproach, now: Date): string {
  const date = parseISO(approachAt);
  const text = format(date, 'EEEE, d MMMM');
  return date < now ? messages.passed(text) : messages.passes(text);
}

export function describeDistance({ distanceKm }: CloseApproach): string {
  const lunarDistances = toLunarDistances(distanceKm);
  if (lunarDistances < 0.9) return messages.closerThanMoon;
  return lunarDistances < 1.1 ? messages.asFarAsMoon : messages.fartherThanMoon(formatQuantity(lunarDistances));
}

export function describeSize({ diameterMeters }: CloseApproach): string {
  if (diameterMeters === null) return messages.unknownSize;
  const { relation, reference } = compareSize(diameterMeters);
  return `${messages.sizeRelations[relation]} ${reference.name}`;
}
