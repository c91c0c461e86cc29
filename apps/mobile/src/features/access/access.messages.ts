import type { Entitlement, Plan } from '../../platform/billing.types';
import { TRIAL_DAYS } from '../../platform/billing/billing.constants';
import { findPlan } from '../../platform/billing/purchases.rules';
import { formatLocalDate, toLocalDate } from '../../platform/local-date.rules';
import { formatCount } from '../../platform/number-format.rules';
import { STORE } from './access.constants';

export const PLAN_TITLES: Record<Plan, string> = { monthly: 'Monthly', yearly: 'Yearly', lifetime: 'Lifetime' };

export const accessMessages = {
  lockedTitle: 'Tycho is taking a rest',
  lockedText: 'Your progress is safe, and your certificates are yours to keep.',
  seePlans: 'Plans for grown-ups',
  trialEnded: 'The free trial has ended',
  planEnded: 'Your plan has ended',
  certificates: 'Certificates',
  certificateOwnerTitle: 'Whose certificates?',
  certificateCount: (count: number): string => formatCount(count, 'certificate'),
  switchProfile: 'Switch profile',
  restore: 'Restore purchases',
  manageSubscription: 'Manage subscription',
  stillSubscribed: `Your subscription is still renewing. Cancel it in ${STORE.name} so that you aren't charged again.`,
  privacy: 'Privacy',
  terms: 'Terms of use',
  cancel: 'Cancel',
  acknowledge: 'OK',
};

export const STORE_REQUEST_MESSAGES = {
  waiting: { title: 'Contacting the store', description: 'This can take a moment.' },
  pending: {
    title: 'Waiting for approval',
    description: 'The store is waiting for approval or payment. Orbitling unlocks by itself once that arrives.',
  },
  restored: { title: 'Purchases restored', description: 'Everything is open on this device.' },
  'nothing-owned': {
    title: 'No purchases found',
    description: `Check that this device is signed in to ${STORE.name} with the account that bought Orbitling.`,
  },
  unreachable: { title: "Can't reach the store", description: 'Check your internet connection, then try again.' },
  'not-allowed': {
    title: "The store didn't allow that",
    description: "This account can't make purchases. Check its parental controls and payment method.",
  },
  'product-unavailable': {
    title: "That plan isn't available",
    description: "The store isn't selling it in your region right now.",
  },
  unverified: {
    title: "We couldn't confirm the purchase",
    description: "Check this device's date and time, then choose Restore purchases.",
  },
  failed: { title: 'The store had a problem', description: 'Nothing has changed. Try again in a few minutes.' },
};

function formatDate(timeMs: number): string {
  return formatLocalDate(toLocalDate(new Date(timeMs)));
}

function describeRenewal(expiresAtMs: number, isRenewing: boolean, now: Date): string {
  if (expiresAtMs <= now.getTime()) return 'Go online so we can check it';
  return `${isRenewing ? 'Renews' : 'Ends'} on ${formatDate(expiresAtMs)}`;
}

export function describeEntitlement(entitlement: Entitlement, now: Date): { title: string; detail: string } {
  const { status, productId, trialEndsAtMs, expiresAtMs, hasRenewingSubscription } = entitlement;
  const plan = findPlan(productId);
  if (plan && expiresAtMs !== null) {
    return { title: `${PLAN_TITLES[plan]} plan`, detail: describeRenewal(expiresAtMs, hasRenewingSubscription, now) };
  }
  if (status === 'lifetime') return { title: 'Lifetime plan', detail: 'Everything is open, for good' };
  if (status === 'lapsed') return { title: accessMessages.planEnded, detail: 'All progress is saved' };
  return {
    title: `${TRIAL_DAYS}-day free trial`,
    detail: `${status === 'trial' ? 'Ends' : 'Ended'} on ${formatDate(trialEndsAtMs)}`,
  };
}
