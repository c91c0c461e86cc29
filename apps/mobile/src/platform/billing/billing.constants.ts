import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import publisher from '../../../publisher.json';
import type { Plan } from '../billing.types';

export const PLANS: readonly Plan[] = ['monthly', 'yearly', 'lifetime'];
export const PRODUCT_IDS: Record<Plan, string> = publisher.productIds;

export const TRIAL_DAYS = 7;
export const TRIAL_DURATION_MS = TRIAL_DAYS * millisecondsInDay;
export const OFFLINE_GRACE_MS = 72 * millisecondsInHour;

/** Records under this prefix survive "Delete all data". */
export const BILLING_KEY_PREFIX = 'billing/';
