export const PROVIDER_ORIGIN = 'https://ll.thespacedevs.com/';

export const FIRST_PAGE_URL = `${PROVIDER_ORIGIN}2.3.0/launches/upcoming/?format=json&limit=100&mode=normal`;

/** The provider allows one address 15 requests an hour. */
export const MAX_PAGE_COUNT = 15;

/** From the most to the least exact. `time` is known to the hour or better. */
export const PRECISIONS = ['time', 'day', 'month', 'quarter', 'half-year', 'year', 'decade'] as const;

export const STATUSES = ['planned', 'confirmed', 'on-hold', 'launched', 'failed'] as const;

export const DESTINATIONS = [
  'low-orbit',
  'polar-orbit',
  'high-orbit',
  'suborbital',
  'moon',
  'mars',
  'venus',
  'asteroid',
  'deep-space',
] as const;
